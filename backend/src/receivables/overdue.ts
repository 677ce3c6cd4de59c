import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Queries } from '../db/database';
import { exactSum } from '../db/expressions';
import type { Tables } from '../db/tables';

export const isPending = sql<SqlBool>`receivables.paid < receivables.amount`;

/** An item due today is not overdue yet. */
export function isOverdue(today: CalendarDate): RawBuilder<SqlBool> {
  return sql`receivables.due_date < ${today} and ${isPending}`;
}

export const stillOwed = sql<number>`receivables.amount - receivables.paid`;

export async function overdueSummary(
  query: Queries,
  companyId: string,
  today: CalendarDate,
): Promise<{ total: bigint; clientCount: number }> {
  const { total, clientCount } = await query
    .selectFrom('receivables')
    .select(({ fn }) => [
      exactSum(stillOwed).as('total'),
      fn.count<number>('client_id').distinct().as('clientCount'),
    ])
    .where('company_id', '=', companyId)
    .where(isOverdue(today))
    .executeTakeFirstOrThrow();
  return { total: BigInt(total), clientCount };
}

export interface OverdueClientRow {
  client_id: string;
  /** Minor units. */
  owed: number;
  item_count: number;
  oldest_due_date: CalendarDate;
}

/** One row for each client with something overdue, unordered. Join `clients` for the names. */
export function overdueClients(
  query: Queries,
  companyId: string,
  today: CalendarDate,
): SelectQueryBuilder<Tables & { overdue: OverdueClientRow }, 'overdue', OverdueClientRow> {
  const byClient = query
    .selectFrom('receivables')
    .select(({ fn }) => [
      'client_id',
      sql<number>`cast(sum(${stillOwed}) as bigint)`.as('owed'),
      fn.countAll<number>().as('item_count'),
      fn.min('due_date').as('oldest_due_date'),
    ])
    .where('company_id', '=', companyId)
    .where(isOverdue(today))
    .groupBy('client_id');
  return query.selectFrom(byClient.as('overdue')).selectAll('overdue');
}
