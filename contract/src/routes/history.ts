import type { RouteTable } from './define';

export const historyRoutes = {} as const satisfies RouteTable;
