export { ReportsScreen } from './ReportsScreen';
export { ViewerScreen } from '../files';
