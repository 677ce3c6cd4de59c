export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Bank transfer',
  other: 'Other',
};

export function byPaymentMethod<T>(valueOf: (method: PaymentMethod) => T): Record<PaymentMethod, T> {
  return {
    cash: valueOf('cash'),
    card: valueOf('card'),
    transfer: valueOf('transfer'),
    other: valueOf('other'),
  };
}
