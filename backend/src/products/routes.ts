import type { Api } from '../http/route';

export function productsApi(_api: Api): void {}
