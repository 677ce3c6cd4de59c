import type { RouteTable } from './define';

export const importRoutes = {} as const satisfies RouteTable;
