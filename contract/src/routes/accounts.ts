import type { RouteTable } from './define';

export const accountRoutes = {} as const satisfies RouteTable;
