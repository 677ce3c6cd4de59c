export { isOverdue, overdueSummary, stillOwed } from './overdue';
export { receivablesApi } from './routes';
