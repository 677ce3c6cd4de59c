import type { SaleStatus } from '@sales-dashboard/contract/routes/history';
import type { SaleBucket } from '../ledger/buckets';

export function saleStatus(bucket: SaleBucket): SaleStatus {
  if (bucket === 'voided') return 'voided';
  return bucket.endsWith('_refund') ? 'refund' : 'paid';
}
