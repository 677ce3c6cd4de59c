export { CatalogScreen } from './CatalogScreen';
export { ProductFormScreen } from './ProductFormScreen';
