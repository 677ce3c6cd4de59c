import type { Api } from '../http/route';

export function teamApi(_api: Api): void {}
