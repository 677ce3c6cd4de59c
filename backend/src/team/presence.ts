import type { Queries } from '../db/database';

/** Long enough for a till that sends a heartbeat once a minute. */
const ONLINE_MS = 90_000;
/** Signs of life closer together than this are not written. */
const WRITE_GAP_MS = 20_000;

export function seenLately(lastSeenAt: number | null): boolean {
  return lastSeenAt !== null && Date.now() - lastSeenAt < ONLINE_MS;
}

/** Touches one row and is no company write, so it makes no phone refetch. */
export async function notePresence(query: Queries, companyId: string, userId: string): Promise<void> {
  const now = Date.now();
  await query
    .updateTable('memberships')
    .set({ last_seen_at: now })
    .where('user_id', '=', userId)
    .where('company_id', '=', companyId)
    .where('active', '=', 1)
    .where((row) => row('last_seen_at', 'is', null).or('last_seen_at', '<=', now - WRITE_GAP_MS))
    .execute();
}
