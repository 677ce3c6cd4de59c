import type { Api } from '../http/route';

export function documentsApi(_api: Api): void {}
