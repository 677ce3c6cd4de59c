import type { Queries } from '../db/database';
import type { CompanyRow } from '../ledger/companyWrite';
import { notFound } from '../refusal';

export function findCompany(query: Queries, id: string): Promise<CompanyRow> {
  return query
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound(`Company "${id}"`));
}
