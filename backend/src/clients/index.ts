export { clientsApi } from './routes';
