import type { Range } from '@sales-dashboard/contract/calendar';
import { foldForSearch } from '@sales-dashboard/contract/searchText';
import { sql, type RawBuilder } from 'kysely';
import { holdsText } from '../expressions';
import { asFilter, inRange, ofCompany, timeOf, type Listing } from './listing';
import { DAY_END_IN_KEY, LAST_SEQ, searchKey, SEQ_IN_KEY, spanKey, spanStart } from './keys';

export interface Lookup {
  search: string;
  range: Range;
  /** Whether any client's name holds the text. */
  withClients: boolean;
  /** The most rows to take from each index. */
  limit: number;
}

/** Rows that include every match from the instant `from` on. */
export interface Candidates {
  seqs: number[];
  from: number;
}

/** A query that gives rows newest first. `latest` is a time that the row is not after. */
type NewestRows = RawBuilder<{ seq: number; latest: number }>;

/** Both engines' indexes hold runs of three characters, so they cannot find fewer. */
export function isIndexed(search: string): boolean {
  return [...foldForSearch(search)].length >= 3;
}

export function clientsNamed(companyId: string, search: string): RawBuilder<{ id: string }> {
  return sql`select clients.id from clients
    where clients.company_id = ${companyId} and ${holdsText('clients.search', search)}`;
}

/** Goes back through the spans that hold rows, and stops at the one that fills the limit. */
function byTextOnPostgres(listing: Listing, { search, range, limit }: Lookup): NewestRows {
  const table = sql.table(listing.table);
  const at = timeOf(listing);
  const lastSpan = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select ${spanStart(at)} from ${table} where ${condition} order by ${at} desc limit 1)`;
  const inSpan = sql`${spanKey(sql.ref('company_id'), at)} @> ${spanKey(sql.val(listing.companyId), sql.ref('spans.start'))}`;
  return sql`
    with recursive spans (start) as (
      select ${lastSpan(inRange(listing, range))}
      union all
      select ${lastSpan(sql`${ofCompany(listing)} and ${at} < start`)}
      from spans where start > ${range.from}
    )
    select matches.* from spans, lateral (
      select seq, ${at} as latest from ${table}
      where ${inSpan} and ${holdsText('search', search)} and ${asFilter(inRange(listing, range))}
      order by latest desc limit ${limit}
    ) as matches where spans.start is not null limit ${limit}`;
}

function byTextOnSqlite({ companyId, table }: Listing, { search, range, limit }: Lookup): NewestRows {
  const index = sql.table(`${table}_search`);
  const phrase = `"${foldForSearch(search).replaceAll('"', '""')}"`;
  return sql`select ${SEQ_IN_KEY} as seq, ${DAY_END_IN_KEY} as latest from ${index}
    where ${index} match ${phrase}
      and rowid >= ${searchKey(sql.val(companyId), sql.val(range.from), sql.lit(0))}
      and rowid <= ${searchKey(sql.val(companyId), sql.val(range.to - 1), sql.lit(LAST_SEQ))}
    order by rowid desc limit ${limit}`;
}

function byClient(listing: Listing, { search, range, limit }: Lookup): NewestRows {
  const clients = clientsNamed(listing.companyId, search);
  const rows = sql`select seq, ${timeOf(listing)} as latest from ${sql.table(listing.table)}`;
  const newest = sql`order by latest desc limit ${limit}`;
  if (listing.database.engine === 'sqlite') {
    return sql`${rows} indexed by ${sql.id(`${listing.table}_client`)}
      where ${inRange(listing, range)} and client_id in (${clients}) ${newest}`;
  }
  // Compared as pairs, which only the index by client can answer.
  const pair = sql`(client_id, ${timeOf(listing)})`;
  const own = sql`${rows} where ${ofCompany(listing)} and client_id is not null
    and ${pair} >= (client.id, ${range.from}) and ${pair} < (client.id, ${range.to})
    order by client_id desc, latest desc`;
  // The newest rows belong to the clients seen last, so of the others only one row is read.
  const seenLast = sql`select client.id from (${clients}) as client, lateral (${own} limit 1) as last ${newest}`;
  return sql`select own.* from (${seenLast}) as client, lateral (${own} limit ${limit}) as own ${newest}`;
}

/** Asks the indexes for the newest rows of the range that may match. */
export async function newestCandidates(listing: Listing, lookup: Lookup): Promise<Candidates> {
  const { engine, query } = listing.database;
  const { range, withClients, limit } = lookup;
  const byText = engine === 'postgres' ? byTextOnPostgres : byTextOnSqlite;
  const indexes = withClients ? [byText, byClient] : [byText];
  const found = await Promise.all(
    indexes.map(async (index) => (await index(listing, lookup).execute(query)).rows),
  );
  // An index that reached the limit may have left out rows as late as its last one.
  const incompleteAt = found.map((rows) => rows[limit - 1]?.latest ?? -Infinity);
  const from = Math.min(range.to, Math.max(range.from, ...incompleteAt.map((time) => time + 1)));
  return { from, seqs: found.flat().flatMap(({ seq, latest }) => (latest >= from ? [seq] : [])) };
}
