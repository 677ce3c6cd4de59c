import { toDecimal } from '@sales-dashboard/contract/money';
import {
  byPaymentMethod,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@sales-dashboard/contract/paymentMethods';
import type { Takings } from '@sales-dashboard/contract/percent';
import type { SalesSummary, Tally } from '@sales-dashboard/contract/routes/sales';
import { countPosition, type Bucket, type Sums } from './buckets';

export function takingsIn(sums: Sums, ...buckets: Bucket[]): Takings {
  return buckets.map(countPosition).reduce(
    ({ count, total }, position) => ({
      count: count + Number(sums[position]),
      total: total + (sums[position + 1] ?? 0n),
    }),
    { count: 0, total: 0n },
  );
}

export function refundsIn(sums: Sums, methods: readonly PaymentMethod[] = PAYMENT_METHODS): Takings {
  return takingsIn(sums, ...methods.map((method) => `${method}_refund` as const));
}

/** A refund lowers the total and is not counted as a sale. */
export function receivedIn(sums: Sums, methods: readonly PaymentMethod[] = PAYMENT_METHODS): Takings {
  const { count, total } = takingsIn(sums, ...methods);
  return { count, total: total + refundsIn(sums, methods).total };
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
