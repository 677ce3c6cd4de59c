import type { RouteTable } from './define';

export const clientRoutes = {} as const satisfies RouteTable;
