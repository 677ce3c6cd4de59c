import type { IncomingProduct, Product } from '@sales-dashboard/contract/routes/products';
import { noteChange } from '../db/changeFeed';
import type { CompanyWrite } from '../ledger/companyWrite';
import { conflict } from '../refusal';
import { loadProduct } from './readProducts';
import { saveProducts } from './saveProducts';

const REFERRERS = [
  { table: 'document_lines', noun: 'a document' },
  { table: 'sale_lines', noun: 'a sale' },
] as const;

/** Saves a product from the app, where the back office will find it. */
export async function saveProduct(write: CompanyWrite, product: IncomingProduct): Promise<Product> {
  const { changes } = await saveProducts(write, [product], (_, field) => field);
  if (changes.length > 0) await noteChange(write, 'products', product.id);
  return loadProduct(write.trx, write.company, product.id);
}

export async function deleteProduct(write: CompanyWrite, id: string): Promise<void> {
  const { trx, company } = write;
  const product = await loadProduct(trx, company, id);

  for (const { table, noun } of REFERRERS) {
    const line = await trx
      .selectFrom(table)
      .select('product_id')
      .where('company_id', '=', company.id)
      .where('product_id', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (line) throw conflict(`"${product.name}" is on ${noun}, so it cannot be deleted`);
  }
  await trx.deleteFrom('products').where('company_id', '=', company.id).where('id', '=', id).execute();
  await noteChange(write, 'products', id);
}
