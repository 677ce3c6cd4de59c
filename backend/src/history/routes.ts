import type { Api } from '../http/route';

export function historyApi(_api: Api): void {}
