import type { PaymentMethod } from '@sales-dashboard/contract/paymentMethods';

export const HISTORY_IDS = {
  list: 'history-list',
  search: 'history-search',
  dates: 'history-dates',
  chosenDates: 'history-chosen-dates',
  allDates: 'history-all-dates',
  method: (method: PaymentMethod | 'all') => `history-method-${method}`,
  total: 'history-total',
  count: 'history-count',
  includes: 'history-includes',
  row: (id: string) => `history-row-${id}`,
  saleTotal: 'sale-total',
  saleLine: (position: number) => `sale-line-${position}`,
} as const;
