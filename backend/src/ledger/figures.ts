import { toDecimal } from '@sales-dashboard/contract/money';
import {
  byPaymentMethod,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@sales-dashboard/contract/paymentMethods';
import type { Takings } from '@sales-dashboard/contract/percent';
import type { SalesSummary, Tally } from '@sales-dashboard/contract/routes/sales';
import { countPosition, refundBuckets, type Bucket, type Sums } from './buckets';

/** The records in these buckets, counted or added up. */
export interface Measure {
  part: 'count' | 'total';
  buckets: readonly Bucket[];
}

function measured(sums: Sums, { part, buckets }: Measure): bigint {
  let value = 0n;
  for (const bucket of buckets) value += sums[countPosition(bucket) + (part === 'count' ? 0 : 1)] ?? 0n;
  return value;
}

export function takingsIn(sums: Sums, ...buckets: Bucket[]): Takings {
  return {
    count: Number(measured(sums, { part: 'count', buckets })),
    total: measured(sums, { part: 'total', buckets }),
  };
}

export function refundsIn(sums: Sums, methods: readonly PaymentMethod[] = PAYMENT_METHODS): Takings {
  return takingsIn(sums, ...refundBuckets(methods));
}

/** A refund lowers the total and is not counted as a sale. */
export function receivedMeasures(
  methods: readonly PaymentMethod[] = PAYMENT_METHODS,
): [count: Measure, total: Measure] {
  return [
    { part: 'count', buckets: methods },
    { part: 'total', buckets: [...methods, ...refundBuckets(methods)] },
  ];
}

export function receivedIn(sums: Sums, methods?: readonly PaymentMethod[]): Takings {
  const [count, total] = receivedMeasures(methods);
  return { count: Number(measured(sums, count)), total: measured(sums, total) };
}

export function toTally({ count, total }: Takings, scale: number): Tally {
  return { count, total: toDecimal(total, scale) };
}

export function salesSummaryOf(sums: Sums, scale: number): SalesSummary {
  return {
    ...toTally(receivedIn(sums), scale),
    methods: byPaymentMethod((method) => toTally(receivedIn(sums, [method]), scale)),
    refunds: toTally(refundsIn(sums), scale),
    voided: toTally(takingsIn(sums, 'voided'), scale),
  };
}
