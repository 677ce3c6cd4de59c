export { HistoryScreen } from './HistoryScreen';
export { SaleScreen } from './SaleScreen';
