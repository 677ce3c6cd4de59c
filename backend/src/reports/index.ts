export { reportsApi } from './routes';
