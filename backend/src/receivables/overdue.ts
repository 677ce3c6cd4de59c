import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Queries } from '../db/database';
import { exactSum } from '../db/expressions';

/** An item due today is not overdue yet. */
export function isOverdue(today: CalendarDate): RawBuilder<SqlBool> {
  return sql`receivables.due_date < ${today} and receivables.paid < receivables.amount`;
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
