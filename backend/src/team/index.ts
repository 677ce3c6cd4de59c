export { teamApi } from './routes';
