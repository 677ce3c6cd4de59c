import type { Api } from '../http/route';

export function receivablesApi(_api: Api): void {}
