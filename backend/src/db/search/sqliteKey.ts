import { DAY } from '@sales-dashboard/contract/calendar';
import { EARLIEST_INSTANT } from '@sales-dashboard/contract/fields';
import { sql, type Expression, type RawBuilder } from 'kysely';

// FTS5 keeps matches in rowid order, so a record's rowid there is its company, its day and its
// `seq`: one company's newest matches can then be read without the rest. This layout is stored.
const SEQ_BITS = 32;
const DAY_BITS = 17;
// Companies beyond this many share key ranges, which costs only speed.
const COMPANY_RANGES = 2 ** (63 - DAY_BITS - SEQ_BITS);

export const LAST_SEQ = 2 ** SEQ_BITS - 1;

export function searchKey(
  companyId: Expression<unknown>,
  at: Expression<unknown>,
  seq: Expression<unknown>,
): RawBuilder<number> {
  const company = sql`coalesce((select number from search_companies where company_id = ${companyId}), 0)`;
  const day = sql`(cast(${at} as integer) - ${sql.raw(`(${EARLIEST_INSTANT})`)}) / ${sql.lit(DAY)}`;
  return sql`(
    ((${company} % ${sql.lit(COMPANY_RANGES)}) << ${sql.lit(DAY_BITS + SEQ_BITS)})
    + ((${day}) << ${sql.lit(SEQ_BITS)}) + ${seq})`;
}

export const SEQ_IN_KEY = sql.raw(`rowid & ${LAST_SEQ}`);

/** The last instant of the day in a key. */
export const DAY_END_IN_KEY = sql.raw(
  `(((rowid >> ${SEQ_BITS}) & ${2 ** DAY_BITS - 1}) + 1) * ${DAY} + (${EARLIEST_INSTANT}) - 1`,
);
