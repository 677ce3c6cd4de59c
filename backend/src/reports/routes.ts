import type { Api } from '../http/route';

export function reportsApi(_api: Api): void {}
