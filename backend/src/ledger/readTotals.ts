import type { Range } from '@sales-dashboard/contract/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyTransaction } from '../db/database';
import { integerAt } from '../db/expressions';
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

function rawSums(companyId: string): RawBuilder<string> {
  const groups = SOURCES.map(
    ({ table, bucket, at, amount }) => sql`
      ${sql.raw(`select ${bucket} || ',' || count(*) || ',' || sum(${amount}) as sums from ${table}`)}
      where company_id = ${companyId}
        and ${sql.raw(at)} >= ${integerAt(1)} and ${sql.raw(at)} < ${integerAt(2)}
      group by ${sql.raw(bucket)}`,
  );
  return sql`select string_agg(sums, ';') from (${sql.join(groups, sql` union all `)}) as grouped`;
}

function parseSums(text: string | null, grain: number): Sums | null {
  if (text === null) return null;
  if (grain !== RAW) return text.split(',').map((value) => (value === '0' ? 0n : BigInt(value)));

  const sums = emptySums();
  for (const group of text.split(';')) {
    const [bucket, count = '0', total = '0'] = group.split(',');
    addToBucket(sums, bucket as Bucket, BigInt(count), BigInt(total));
  }
  return sums;
}

async function measure(
  { database, trx, company }: CompanyTransaction,
  steps: Step[],
): Promise<(Sums | null)[]> {
  const items = steps.map(({ grain, from, to }) => [grain, Math.min(from, to), Math.max(from, to)]);
  const { rows } = await sql<{ sums: string | null }>`
    select case when ${integerAt(0)} = 0 then (${rawSums(company.id)}) else (
      ${SLOT_SUMS} where company_id = ${company.id}
        and grain = ${integerAt(0)} and slot >= ${integerAt(1)} and slot < ${integerAt(2)}
    ) end as sums
    from ${database.jsonRows(items)} as item order by item.key`.execute(trx);
  return steps.map(({ grain }, index) => parseSums(rows[index]?.sums ?? null, grain));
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

/**
 * Reads the totals for these ranges in one statement, whose cost does not grow with the number of
 * records. The function returned gives the sums for any of them. `trx` is a snapshot or a write.
 */
export async function readTotals(
  read: CompanyTransaction,
  ranges: readonly Range[],
): Promise<(range: Range) => Sums> {
  const { origin, steps } = routeTo(ranges.flatMap(({ from, to }) => [from, to]));
  const measured = await measure(read, steps);

  const running = new Map([[origin, emptySums()]]);
  function runningAt(point: number): Sums {
    const sums = running.get(point);
    if (!sums) throw new RangeError('Totals were not read for this range');
    return sums;
  }
  steps.forEach(({ from, to }, index) => {
    const between = measured[index];
    running.set(to, between ? (from < to ? plus : minus)(runningAt(from), between) : runningAt(from));
  });

  return ({ from, to }) => minus(runningAt(to), runningAt(from));
}

export async function totalsFor(read: CompanyTransaction, range: Range): Promise<Sums> {
  return (await readTotals(read, [range]))(range);
}
