import type { Api } from '../http/route';

export function profileApi(_api: Api): void {}
