import { sql, type RawBuilder } from 'kysely';

/** The name of the record that a row points at: null while the company has none with that id. */
export function nameOf(
  table: 'clients' | 'accounts' | 'products',
  companyId: string,
  idColumn: string,
): RawBuilder<string | null> {
  return sql`(select name from ${sql.table(table)} as named
    where named.company_id = ${companyId} and named.id = ${sql.ref(idColumn)})`;
}
