export { profileApi } from './routes';
