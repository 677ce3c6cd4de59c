import type { RouteTable } from './define';

export const profileRoutes = {} as const satisfies RouteTable;
