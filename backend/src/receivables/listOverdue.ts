import { daysBetween } from '@sales-dashboard/contract/calendar';
import { toDecimal } from '@sales-dashboard/contract/money';
import type { CheckedInput, RouteReply } from '@sales-dashboard/contract/routes/index';
import { clientsOf } from '../clients';
import type { Trx } from '../db/database';
import { readPage, type PageOrder } from '../db/paging';
import type { CompanyRow } from '../ledger/companyWrite';
import { overdueClients, overdueSummary } from './overdue';

const LARGEST_FIRST: PageOrder = { by: { owed: 'integer', client_id: 'text' }, direction: 'desc' };

export async function listOverdue(
  trx: Trx,
  { id: companyId, scale }: CompanyRow,
  { today, cursor }: CheckedInput<'GET /receivables'>['query'],
): Promise<RouteReply<'GET /receivables'>> {
  const { total, clientCount } = await overdueSummary(trx, companyId, today);
  const { items, nextCursor } = await readPage(overdueClients(trx, companyId, today), LARGEST_FIRST, cursor);

  // Looked up for this page alone: a join would name every client before sorting.
  const ids = items.map((row) => row.client_id);
  const clients = ids.length > 0 ? await clientsOf(trx, companyId).where('id', 'in', ids).execute() : [];
  const names = new Map(clients.map(({ id, name }) => [id, name]));

  return {
    today,
    total: toDecimal(total, scale),
    clientCount,
    items: items.map((row) => ({
      id: row.client_id,
      name: names.get(row.client_id) ?? row.client_id,
      overdue: toDecimal(row.owed, scale),
      itemCount: row.item_count,
      daysOverdue: daysBetween(row.oldest_due_date, today),
    })),
    nextCursor,
  };
}
