export { productsApi } from './routes';
