import { sql } from 'kysely';
import type { CompanyTransaction } from '../db/database';
import { integerAt } from '../db/expressions';

export interface SaleTimes {
  /** The company's earliest sale, the same for every instant. */
  first: number | null;
  last: number | null;
}

/** For each instant, the time of the latest sale before it. Voided sales and refunds are passed over. */
export async function saleTimesBefore(
  { database, trx, company }: CompanyTransaction,
  instants: readonly number[],
): Promise<SaleTimes[]> {
  const sales = sql`select paid_at from sales where company_id = ${company.id} and bucket = payment_method`;
  const { rows } = await sql<SaleTimes>`
    select (${sales} order by paid_at limit 1) as first,
      (${sales} and paid_at < ${integerAt(0)} order by paid_at desc limit 1) as last
    from ${database.jsonRows(instants.map((instant) => [instant]))} as item order by item.key`.execute(trx);
  return rows;
}
