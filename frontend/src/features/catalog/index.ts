export { ProductPicker } from './ProductPicker';
