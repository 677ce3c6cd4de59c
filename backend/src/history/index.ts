export { historyApi } from './routes';
