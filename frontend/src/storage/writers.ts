/**
 * Everything that can put data on the device holds the lease of the session it started in.
 * Sign-out revokes the lease, so whatever arrives late is dropped, even after another sign-in.
 */
export type Lease = AbortSignal;

let holder = new AbortController();
holder.abort();
const underWay = new Set<Promise<unknown>>();

export function currentLease(): Lease {
  return holder.signal;
}

export function grantLease(): Lease {
  holder.abort();
  holder = new AbortController();
  return holder.signal;
}

/** Revokes the lease at once, and resolves when the writes that had already started are over. */
export async function stopWriters(): Promise<void> {
  holder.abort();
  await Promise.allSettled([...underWay]);
}

/** Runs `write` unless the lease has been revoked, in which case it gives undefined. */
export async function writeUnder<T>(lease: Lease, write: () => Promise<T>): Promise<T | undefined> {
  if (lease.aborted) return undefined;
  const writing = write();
  underWay.add(writing);
  try {
    return await writing;
  } finally {
    underWay.delete(writing);
  }
}
