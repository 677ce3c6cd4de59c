export { dashboardApi } from './routes';
