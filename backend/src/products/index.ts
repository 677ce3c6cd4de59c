export { productsApi } from './routes';
export { saveProducts, type StoredProduct } from './saveProducts';
