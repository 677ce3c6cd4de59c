import { PAGE_SIZE, text } from '@sales-dashboard/contract/fields';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalid } from '../refusal';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The columns to sort by, which together must be unique, each with the kind of value it holds. */
export interface PageOrder {
  by: Record<string, 'integer' | 'text'>;
  direction: 'asc' | 'desc';
}

export function newestFirst(table: string, timeColumn: string): PageOrder {
  return { by: { [`${table}.${timeColumn}`]: 'integer', [`${table}.seq`]: 'integer' }, direction: 'desc' };
}

export function alphabetical(table: string): PageOrder {
  return { by: { [`${table}.search`]: 'text', [`${table}.seq`]: 'integer' }, direction: 'asc' };
}

function readCursor(cursor: string, order: PageOrder): (string | number)[] {
  try {
    const values: unknown[] = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return Object.values(order.by).map((kind, index) =>
      (kind === 'integer' ? z.int() : z.string().refine((key) => text(2000).safeParse(key).success)).parse(
        values[index],
      ),
    );
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the page before' });
  }
}

/** One page by keyset, so that page 1,000 costs what page 1 does and new rows shift nothing. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  order: PageOrder,
  cursor: string | undefined,
  size = PAGE_SIZE,
): Promise<Page<Row>> {
  const columns = Object.keys(order.by).map((column) => sql.ref(column));
  const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, order))})`)
    : query;

  const rows = await columns
    .reduce((sorted, column) => sorted.orderBy(column, order.direction), rest)
    .select(columns.map((column, index) => column.as(`page_key_${index}`)))
    .limit(size + 1)
    .$castTo<Row & Record<string, unknown>>()
    .execute();

  const last = rows.length > size ? rows[size - 1] : undefined;
  const keys = last && JSON.stringify(columns.map((_, index) => last[`page_key_${index}`]));
  return { items: rows.slice(0, size), nextCursor: keys ? Buffer.from(keys).toString('base64url') : null };
}
