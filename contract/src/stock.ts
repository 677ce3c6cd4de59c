export const STOCK_FILTERS = ['in', 'low', 'out'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

/** The gravest filter that a product passes. The filters overlap: what is low can still be in stock. */
export function stockLevel(stock: number, minStock: number): StockFilter {
  if (stock <= 0) return 'out';
  return stock <= minStock ? 'low' : 'in';
}
