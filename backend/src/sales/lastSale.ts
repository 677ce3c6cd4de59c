import { sql } from 'kysely';
import type { CompanyTransaction } from '../db/database';
import { integerAt } from '../db/expressions';

/** For each instant, the time of the latest sale before it. Voided sales and refunds are passed over. */
export async function lastSalesBefore(
  { database, trx, company }: CompanyTransaction,
  instants: readonly number[],
): Promise<(number | null)[]> {
  const { rows } = await sql<{ paid_at: number | null }>`
    select (
      select paid_at from sales
      where company_id = ${company.id} and paid_at < ${integerAt(0)} and bucket = payment_method
      order by paid_at desc limit 1
    ) as paid_at
    from ${database.jsonRows(instants.map((instant) => [instant]))} as item order by item.key`.execute(trx);
  return rows.map((row) => row.paid_at);
}
