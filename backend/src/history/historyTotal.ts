import { PAYMENT_METHODS } from '@sales-dashboard/contract/paymentMethods';
import type { HistoryFilter, HistoryTotal } from '@sales-dashboard/contract/routes/history';
import { sql } from 'kysely';
import { exactSum } from '../db/expressions';
import type { Listing } from '../db/search/listing';
import { stretchesOf } from '../db/search/stretches';
import { addToBucket, emptySums, SOURCES, type Bucket, type Sums } from '../ledger/buckets';
import { receivedIn, takingsIn, toTally } from '../ledger/figures';
import { totalsFor } from '../ledger/readTotals';
import { KIND_BUCKETS, listingOf, type HistoryRead } from './listing';

async function sumMatches(listing: Listing): Promise<Sums> {
  const sums = emptySums();
  for (const { table, bucket, amount } of SOURCES.filter(({ table }) => table === listing.table)) {
    for await (const stretch of stretchesOf(listing)) {
      const { rows } = await sql<{ bucket: Bucket; count: number; total: string }>`
        select ${sql.ref(bucket)} as bucket, count(*) as count, ${exactSum(amount)} as total
        from ${sql.table(table)} where ${stretch} group by 1`.execute(listing.database.query);
      for (const row of rows) addToBucket(sums, row.bucket, BigInt(row.count), BigInt(row.total));
    }
  }
  return sums;
}

/** With no search it reads the same totals as the Dashboard, so the two cannot disagree. */
export async function historyTotal(read: HistoryRead, filter: HistoryFilter): Promise<HistoryTotal> {
  const { database, company } = read;
  const listing = listingOf(read, filter);
  const sums = listing.search
    ? await sumMatches(listing)
    : await database.snapshot((trx) => totalsFor({ database, trx, company }, listing.range));

  const { kind, method } = filter;
  const methods = method ? [method] : PAYMENT_METHODS;
  const counted = kind === 'sales' ? receivedIn(sums, methods) : takingsIn(sums, KIND_BUCKETS[kind]);
  const refundBuckets = kind === 'sales' ? methods.map((paid) => `${paid}_refund` as const) : [];
  return {
    ...toTally(counted, company.scale),
    refunds: toTally(takingsIn(sums, ...refundBuckets), company.scale),
  };
}
