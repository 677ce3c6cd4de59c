import type { BatchOutcome } from '@sales-dashboard/contract/fields';
import { sql, type Kysely, type Selectable } from 'kysely';
import type { Trx } from './database';
import { inChunks } from './expressions';
import type { Tables } from './tables';
import type { RecordColumns } from './tables/columns';

type RecordTable = {
  [Name in keyof Tables]: Tables[Name] extends RecordColumns ? Name : never;
}[keyof Tables];

/** A record without the columns that its table fills in. */
export type Stored<Table extends RecordTable> = Omit<Selectable<Tables[Table]>, 'seq' | 'company_id'>;

export interface Change<Row> {
  before: Row | undefined;
  after: Row;
}

export interface Merged<Row> {
  changes: Change<Row>[];
  outcome: BatchOutcome;
}

function sameValues<Row extends object>(before: Row, after: Row): boolean {
  return (Object.keys(after) as (keyof Row)[]).every((column) => before[column] === after[column]);
}

/**
 * The idempotent write behind every batch: a new id is added, a known one updated, and a re-send
 * writes nothing. `build` gives a row's columns, the same ones each time. An id that comes twice
 * is built on its earlier self. The company must be locked.
 */
export async function mergeRecords<Table extends RecordTable, Incoming extends { id: string }>(
  { trx, company }: { trx: Trx; company: { id: string } },
  table: Table,
  batch: readonly Incoming[],
  build: (incoming: Incoming, stored: Stored<Table> | undefined, index: number) => Stored<Table>,
): Promise<Merged<Stored<Table>>> {
  // Kysely cannot type a query over a table that is only known to have these columns.
  const records = trx as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const name: string = table;

  const stored = new Map<unknown, Stored<Table>>();
  for (const chunk of inChunks(batch)) {
    const ids = chunk.map(({ id }) => id);
    const rows = await records
      .selectFrom(name)
      .selectAll()
      .where('company_id', '=', company.id)
      .where('id', 'in', ids)
      .execute();
    for (const { seq: _seq, company_id: _company, ...row } of rows) stored.set(row.id, row as Stored<Table>);
  }

  const latest = new Map<string, Stored<Table>>();
  batch.forEach((incoming, index) => {
    latest.set(incoming.id, build(incoming, latest.get(incoming.id) ?? stored.get(incoming.id), index));
  });
  const changes = [...latest]
    .map(([id, after]) => ({ before: stored.get(id), after }))
    .filter(({ before, after }) => !before || !sameValues(before, after));

  for (const chunk of inChunks(changes)) {
    const columns = Object.keys(chunk[0]?.after ?? {}).filter((column) => column !== 'id');
    await records
      .insertInto(name)
      .values(chunk.map(({ after }) => ({ ...after, company_id: company.id })))
      .onConflict((conflict) =>
        conflict
          .columns(['company_id', 'id'])
          .doUpdateSet(Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]))),
      )
      .execute();
  }

  const updated = changes.filter(({ before }) => before).length;
  return {
    changes,
    outcome: { added: changes.length - updated, updated, unchanged: batch.length - changes.length },
  };
}
