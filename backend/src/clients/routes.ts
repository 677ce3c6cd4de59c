import type { Api } from '../http/route';

export function clientsApi(_api: Api): void {}
