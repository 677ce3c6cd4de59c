import type { RouteTable } from './define';

export const reportRoutes = {} as const satisfies RouteTable;
