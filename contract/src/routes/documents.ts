import type { RouteTable } from './define';

export const documentRoutes = {} as const satisfies RouteTable;
