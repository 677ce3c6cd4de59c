import type { Api } from '../http/route';

export function accountsApi(_api: Api): void {}
