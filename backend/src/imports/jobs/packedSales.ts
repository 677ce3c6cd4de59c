import type { IncomingSale } from '@sales-dashboard/contract/routes/sales';

type Text = string | null;
type PackedSale = [string, number, string, IncomingSale['paymentMethod'], boolean, Text, Text, Text, Text];

/** A staged batch. Rows are quicker to write and read back than objects, which repeat their keys. */
export function pack(sales: readonly IncomingSale[]): string {
  return JSON.stringify(
    sales.map(({ id, paidAt, total, paymentMethod, voided = false, number, location, clientId, userId }) => [
      id,
      paidAt,
      total,
      paymentMethod,
      voided,
      number,
      location,
      clientId,
      userId,
    ]),
  );
}

export function unpack(packed: string): IncomingSale[] {
  const rows = JSON.parse(packed) as PackedSale[];
  // JSON has made null of what was left out, and null would clear a stored value.
  return rows.map(([id, paidAt, total, paymentMethod, voided, number, location, clientId, userId]) => ({
    id,
    paidAt,
    total,
    paymentMethod,
    voided,
    number: number ?? undefined,
    location: location ?? undefined,
    clientId: clientId ?? undefined,
    userId: userId ?? undefined,
  }));
}
