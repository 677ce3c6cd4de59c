import type { Client, IncomingClient } from '@sales-dashboard/contract/routes/clients';
import { noteChange } from '../db/changeFeed';
import type { CompanyWrite } from '../ledger/companyWrite';
import { conflict } from '../refusal';
import { findClient } from './readClients';
import { saveClients } from './saveClients';

const REFERRING_TABLES = ['receivables', 'documents', 'sales'] as const;

/** A save from the app, which the back office is to hear of. */
export async function editClient(write: CompanyWrite, client: IncomingClient): Promise<Client> {
  const { changes } = await saveClients(write, [client]);
  if (changes.length > 0) await noteChange(write, 'clients', client.id);
  return findClient(write.trx, write.company.id, client.id);
}

export async function deleteClient(write: CompanyWrite, id: string): Promise<void> {
  const { trx, company } = write;
  const { name } = await findClient(trx, company.id, id);
  for (const table of REFERRING_TABLES) {
    const reference = await trx
      .selectFrom(table)
      .select('seq')
      .where('company_id', '=', company.id)
      .where('client_id', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (reference) throw conflict(`${name} has ${table} on record, and cannot be deleted`);
  }
  await trx.deleteFrom('clients').where('company_id', '=', company.id).where('id', '=', id).execute();
  await noteChange(write, 'clients', id);
}
