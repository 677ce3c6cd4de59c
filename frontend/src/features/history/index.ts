export type { HistoryKind } from '@sales-dashboard/contract/routes/history';
export { openHistory } from './openHistory';
