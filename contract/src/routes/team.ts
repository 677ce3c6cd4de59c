import type { RouteTable } from './define';

export const teamRoutes = {} as const satisfies RouteTable;
