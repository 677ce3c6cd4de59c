export { isOverdue, overdueClients, overdueSummary, stillOwed, type OverdueClientRow } from './overdue';
export { receivablesApi } from './routes';
export { savePayments } from './savePayments';
export { saveReceivables } from './saveReceivables';
