export { lastSalesBefore } from './lastSale';
export { salesApi } from './routes';
export { saleEntry, saveSales, type StoredSale } from './saveSales';
