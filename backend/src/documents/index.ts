export { documentsApi } from './routes';
