export { openHistory, type HistoryKind } from './openHistory';
