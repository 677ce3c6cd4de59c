import type { RouteTable } from './define';

export const productRoutes = {} as const satisfies RouteTable;
