import { startOfDay } from '@sales-dashboard/contract/calendar';
import { namedZone } from '@sales-dashboard/contract/namedZone';
import type { IncomingReceivable } from '@sales-dashboard/contract/routes/receivables';
import { storedAmount } from '../checks';
import { givenOrKept } from '../db/givenOrKept';
import { mergeRecords, type Merged, type Stored } from '../db/merge';
import { requireKnown } from '../db/references';
import type { CompanyWrite } from '../ledger/companyWrite';

/** Adds or updates receivables. One that changes client takes its payments along. */
export async function saveReceivables(
  write: CompanyWrite,
  receivables: readonly IncomingReceivable[],
): Promise<Merged<Stored<'receivables'>>> {
  const { trx, company } = write;
  const clientIds = receivables.map(({ clientId }) => clientId);
  await requireKnown(write, 'clients', clientIds, (index) => `receivables.${index}.clientId`);

  const zone = namedZone(company.timezone);
  const now = Date.now();
  const merged = await mergeRecords(write, 'receivables', receivables, (item, stored, index) => ({
    id: item.id,
    client_id: item.clientId,
    document_id: givenOrKept(item.documentId, stored?.document_id),
    amount: storedAmount(item.amount, company.scale, `receivables.${index}.amount`),
    paid: stored?.paid ?? 0,
    charged_at: item.chargedAt ?? stored?.charged_at ?? Math.min(now, startOfDay(item.dueDate, zone)),
    due_date: item.dueDate,
  }));

  for (const { before, after } of merged.changes) {
    if (!before || before.client_id === after.client_id) continue;
    await trx
      .updateTable('receivable_payments')
      .set({ client_id: after.client_id })
      .where('company_id', '=', company.id)
      .where('receivable_id', '=', after.id)
      .execute();
  }
  return merged;
}
