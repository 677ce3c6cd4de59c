export { importsApi } from './routes';
