import { foldForSearch } from '@sales-dashboard/contract/searchText';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from './database';

/** A sum as text, for `BigInt()`: it can outgrow a number. It is "0" over no rows. */
export function exactSum(value: string | Expression<unknown>): RawBuilder<string> {
  return sql`cast(coalesce(sum(${typeof value === 'string' ? sql.ref(value) : value}), 0) as text)`;
}

/** Whether a folded column holds what the user typed, taken literally. */
export function holdsText(column: string, typed: string): RawBuilder<SqlBool> {
  const literal = foldForSearch(typed).replace(/[\\%_]/g, '\\$&');
  return sql`${sql.ref(column)} like ${`%${literal}%`} escape '\\'`;
}

/** The text at this position of a row from `jsonRows`. */
export function textAt(position: number): RawBuilder<string> {
  return sql.raw(`item.value->>${position}`);
}

/** The whole number at this position of a row from `jsonRows`. */
export function integerAt(position: number): RawBuilder<number> {
  return sql.raw(`cast(item.value->>${position} as bigint)`);
}

/** Whether a text column has one of these values, however many they are. */
export function isAmong(database: Database, column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return database.engine === 'postgres'
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from ${database.jsonRows(values)})`;
}

/** Splits rows so that one statement stays under both engines' limits on parameters. */
export function* inChunks<Row>(rows: readonly Row[], size = 1000): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
