import type { Range } from '@sales-dashboard/contract/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyTransaction, Database } from '../db/database';
import { integerAt } from '../db/expressions';
import { readOne, type Reading } from '../db/readTogether';
import { addToBucket, emptySums, GRAINS, SOURCES, TOTALS_COLUMNS, type Bucket, type Sums } from './buckets';

/** Slots of one grain, or raw records where the grain is `RAW`. `from` is after `to` for a step back. */
interface Step {
  grain: number;
  from: number;
  to: number;
}

const RAW = 0;

// Correlated subqueries, because PostgreSQL answers a join to the list by scanning every sale.
const SLOT_SUMS = sql.raw(`
  select ${TOTALS_COLUMNS.map((column) => `sum(${column})`).join(` || ',' || `)} from totals`);

const RAW_GROUPS = SOURCES.map(({ table, bucket, at, amount }) => ({
  select: sql.raw(`select ${bucket} || ',' || count(*) || ',' || sum(${amount}) as sums from ${table}`),
  within: sql`${sql.raw(at)} >= ${integerAt(1)} and ${sql.raw(at)} < ${integerAt(2)} group by ${sql.raw(bucket)}`,
}));

function rawSums(companyId: string): RawBuilder<string> {
  const groups = RAW_GROUPS.map(
    ({ select, within }) => sql`${select} where company_id = ${companyId} and ${within}`,
  );
  return sql`select string_agg(sums, ';') from (${sql.join(groups, sql` union all `)}) as grouped`;
}

function parseSums(text: string | undefined, grain: number): Sums | null {
  if (!text) return null;
  if (grain !== RAW) return text.split(',').map((value) => (value === '0' ? 0n : BigInt(value)));

  const sums = emptySums();
  for (const group of text.split(';')) {
    const [bucket, count = '0', total = '0'] = group.split(',');
    addToBucket(sums, bucket as Bucket, BigInt(count), BigInt(total));
  }
  return sums;
}

/** Each step's sums, in order, separated by "|". */
function stepSums(database: Database, companyId: string, steps: Step[]): RawBuilder<string | null> {
  const items = steps.map(({ grain, from, to }) => [grain, Math.min(from, to), Math.max(from, to)]);
  return sql`
    select string_agg(coalesce(case when ${integerAt(0)} = 0 then (${rawSums(companyId)}) else (
      ${SLOT_SUMS} where company_id = ${companyId}
        and grain = ${integerAt(0)} and slot >= ${integerAt(1)} and slot < ${integerAt(2)}
    ) end, ''), '|' order by item.key)
    from ${database.jsonRows(items)} as item`;
}

/**
 * Steps that reach every bound, each starting where an earlier one ended: along the nearest UTC
 * midnights, then from each to the nearest hour, quarter-hour and the bound itself.
 */
function routeTo(bounds: number[]): { origin: number; steps: Step[] } {
  const nearest = (time: number, grain: number): number => Math.round(time / grain) * grain;
  const levels: Step[][] = [];
  let points = [...new Set(bounds)].sort((a, b) => a - b);
  let grain = RAW;

  for (const coarser of GRAINS) {
    levels.unshift(points.map((to) => ({ grain, from: nearest(to, coarser), to })));
    points = [...new Set(points.map((point) => nearest(point, coarser)))];
    grain = coarser;
  }
  levels.unshift(points.map((to, index) => ({ grain, from: points[index - 1] ?? to, to })));
  return { origin: points[0] ?? 0, steps: levels.flat().filter(({ from, to }) => from !== to) };
}

function plus(left: Sums, right: Sums): Sums {
  return left.map((value, position) => value + (right[position] ?? 0n));
}

function minus(left: Sums, right: Sums): Sums {
  return left.map((value, position) => value - (right[position] ?? 0n));
}

export type SumsFor = (range: Range) => Sums;

function accumulate(origin: number, steps: Step[], measured: string[]): SumsFor {
  const running = new Map([[origin, emptySums()]]);
  function runningAt(point: number): Sums {
    const sums = running.get(point);
    if (!sums) throw new RangeError('Totals were not read for this range');
    return sums;
  }
  steps.forEach(({ grain, from, to }, index) => {
    const between = parseSums(measured[index], grain);
    running.set(to, between ? (from < to ? plus : minus)(runningAt(from), between) : runningAt(from));
  });
  return ({ from, to }) => minus(runningAt(to), runningAt(from));
}

/** The sums for any of these ranges, at a cost that does not grow with the number of records. */
export function totalsReading(
  database: Database,
  companyId: string,
  ranges: readonly Range[],
): Reading<SumsFor> {
  const { origin, steps } = routeTo(ranges.flatMap(({ from, to }) => [from, to]));
  return {
    query: stepSums(database, companyId, steps),
    parse: (text) => accumulate(origin, steps, text.split('|')),
  };
}

export function readTotals(
  { database, trx, company }: CompanyTransaction,
  ranges: readonly Range[],
): Promise<SumsFor> {
  return readOne(trx, totalsReading(database, company.id, ranges));
}

export async function totalsFor(read: CompanyTransaction, range: Range): Promise<Sums> {
  return (await readTotals(read, [range]))(range);
}
