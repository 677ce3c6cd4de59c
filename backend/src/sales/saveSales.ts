import { QUANTITY_SCALE, type Minor } from '@sales-dashboard/contract/money';
import type { IncomingSale } from '@sales-dashboard/contract/routes/sales';
import { foldForSearch } from '@sales-dashboard/contract/searchText';
import { storedAmount } from '../checks';
import { isAmong } from '../db/expressions';
import { givenOrKept } from '../db/givenOrKept';
import { insertRows } from '../db/insertRows';
import { mergeRecords, type Merged, type Stored } from '../db/merge';
import type { Tables } from '../db/tables';
import { saleBucket, type SaleBucket } from '../ledger/buckets';
import type { CompanyWrite } from '../ledger/companyWrite';
import type { Entry } from '../ledger/postings';

export type StoredSale = Stored<'sales'>;

/** A till's total is still a decimal. An import has already read its own into minor units. */
export interface SaleToSave extends Omit<IncomingSale, 'total'> {
  total: string | Minor;
}

export function saleEntry(sale: Pick<StoredSale, 'bucket' | 'paid_at' | 'total'>): Entry {
  return { bucket: sale.bucket, at: sale.paid_at, amount: sale.total };
}

function bucketOf(sale: SaleToSave, total: number, stored: StoredSale | undefined): SaleBucket {
  // Voiding is final, so a late re-send cannot bring a sale back.
  return saleBucket(sale.paymentMethod, total, sale.voided || stored?.bucket === 'voided');
}

async function replaceLines(write: CompanyWrite, sales: readonly SaleToSave[]): Promise<void> {
  const { database, trx, company } = write;
  const rowsBySale = new Map<string, Omit<Tables['sale_lines'], 'company_id'>[]>();
  sales.forEach(({ id, lines }, index) => {
    const rows = lines?.map((line, position) => ({
      sale_id: id,
      position,
      product_id: line.productId,
      qty: storedAmount(line.qty, QUANTITY_SCALE, `sales.${index}.lines.${position}.qty`),
      unit_price: storedAmount(line.unitPrice, company.scale, `sales.${index}.lines.${position}.unitPrice`),
    }));
    if (rows) rowsBySale.set(id, rows);
  });
  if (rowsBySale.size === 0) return;

  await trx
    .deleteFrom('sale_lines')
    .where(isAmong(database, company.id, 'sale_id', [...rowsBySale.keys()]))
    .execute();
  await insertRows(write, 'sale_lines', [...rowsBySale.values()].flat());
}

/** Adds or updates sales, with their totals. Those that an import adds remember it. */
export async function saveSales(
  write: CompanyWrite,
  sales: readonly SaleToSave[],
  importId: string | null = null,
): Promise<Merged<StoredSale>> {
  const merged = await mergeRecords(write, 'sales', sales, (sale, stored, index) => {
    const total =
      typeof sale.total === 'string'
        ? storedAmount(sale.total, write.company.scale, `sales.${index}.total`)
        : Number(sale.total);
    const number = givenOrKept(sale.number, stored?.number);
    return {
      id: sale.id,
      paid_at: sale.paidAt,
      total,
      payment_method: sale.paymentMethod,
      bucket: bucketOf(sale, total, stored),
      number,
      client_id: givenOrKept(sale.clientId, stored?.client_id),
      user_id: givenOrKept(sale.userId, stored?.user_id),
      location: givenOrKept(sale.location, stored?.location),
      search: foldForSearch(number ?? sale.id),
      import_id: stored ? stored.import_id : importId,
    };
  });
  for (const { before, after } of merged.changes) {
    write.postings.replace(before && saleEntry(before), saleEntry(after));
  }
  await replaceLines(write, sales);
  return merged;
}
