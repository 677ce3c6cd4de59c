export { eventsApi } from './routes';
