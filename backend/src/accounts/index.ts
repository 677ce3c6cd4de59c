export { accountsApi } from './routes';
