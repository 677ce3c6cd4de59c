import { accountsApi } from './accounts';
import { authApi } from './auth';
import { clientsApi } from './clients';
import { companiesApi } from './companies';
import { dashboardApi } from './dashboard';
import { documentsApi } from './documents';
import { eventsApi } from './events';
import { historyApi } from './history';
import { importsApi } from './imports';
import { notificationsApi } from './notifications';
import { productsApi } from './products';
import { profileApi } from './profile';
import { receivablesApi } from './receivables';
import { reportsApi } from './reports';
import { salesApi } from './sales';
import { teamApi } from './team';
import type { Api } from './http/route';
import { systemApi } from './http/systemRoutes';

/** Each adds its routes, and any background work, to the API. */
export const FEATURES: readonly ((api: Api) => void | Promise<void>)[] = [
  systemApi,
  accountsApi,
  authApi,
  clientsApi,
  companiesApi,
  dashboardApi,
  documentsApi,
  eventsApi,
  historyApi,
  importsApi,
  notificationsApi,
  productsApi,
  profileApi,
  receivablesApi,
  reportsApi,
  salesApi,
  teamApi,
];
