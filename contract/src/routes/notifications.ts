import type { RouteTable } from './define';

export const notificationRoutes = {} as const satisfies RouteTable;
