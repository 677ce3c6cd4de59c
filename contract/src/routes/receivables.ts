import type { RouteTable } from './define';

export const receivableRoutes = {} as const satisfies RouteTable;
