import type { BatchOutcome } from '@sales-dashboard/contract/fields';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { CompanyTransaction } from './database';
import { insertRows } from './insertRows';
import { rowsWithIds } from './rowsWithIds';
import { SEARCHED_TABLES, type SearchedTable } from './search/searchedTables';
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

async function readStored<Table extends RecordTable>(
  write: CompanyTransaction,
  table: Table,
  ids: string[],
): Promise<Map<string, Stored<Table>>> {
  const rows = await rowsWithIds<RecordTable>(write, table, ids);
  return new Map(
    rows.map(({ seq: _seq, company_id: _company, ...row }) => [row.id, row as unknown as Stored<Table>]),
  );
}

function replacing(row: object): RawBuilder<unknown> {
  const updates = Object.keys(row)
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = ${sql.ref(`excluded.${column}`)}`);
  return sql`on conflict (company_id, id) do update set ${sql.join(updates)}`;
}

async function store(
  write: CompanyTransaction,
  table: RecordTable,
  changes: readonly Change<Record<string, unknown>>[],
): Promise<void> {
  const rows = changes.map(({ after }) => after);
  // SQLite's search index takes rows four times as fast in order of time.
  if (table in SEARCHED_TABLES) {
    const { at } = SEARCHED_TABLES[table as SearchedTable];
    rows.sort((one, other) => Number(one[at]) - Number(other[at]));
  }
  const update = changes.find(({ before }) => before);
  await insertRows(write, table, rows, update && replacing(update.after));
}

/**
 * The idempotent write behind every batch: a new id is added, a known one updated, and a re-send
 * writes nothing. `build` gives a row's columns, the same ones each time. An id that comes twice
 * is built on its earlier self. The company must be locked.
 */
export async function mergeRecords<Table extends RecordTable, Incoming extends { id: string }>(
  write: CompanyTransaction,
  table: Table,
  batch: readonly Incoming[],
  build: (incoming: Incoming, stored: Stored<Table> | undefined, index: number) => Stored<Table>,
): Promise<Merged<Stored<Table>>> {
  const ids = batch.map(({ id }) => id);
  const stored = await readStored(write, table, ids);

  const latest = new Map<string, Change<Stored<Table>>>();
  batch.forEach((incoming, index) => {
    const before = stored.get(incoming.id);
    latest.set(incoming.id, {
      before,
      after: build(incoming, latest.get(incoming.id)?.after ?? before, index),
    });
  });
  const changes = [...latest.values()].filter(({ before, after }) => !before || !sameValues(before, after));
  await store(write, table, changes);

  const updated = changes.filter(({ before }) => before).length;
  return {
    changes,
    outcome: { added: changes.length - updated, updated, unchanged: batch.length - changes.length },
  };
}
