import type { Api } from '../http/route';

export function importsApi(_api: Api): void {}
