export { notificationsApi } from './routes';
