import type { InfiniteData, Query } from '@tanstack/react-query';
import { Unreachable } from './errors';
import { queryClient } from './queryClient';

/** Refetching a list costs a request for each page, so one scrolled further than this rests in between. */
const PAGES_WITHOUT_REST = 3;
const REST_PER_PAGE_MS = 1000;
const LONGEST_REST_MS = 60_000;

const queued = new WeakMap<Query, Promise<void>>();
const refetchedAt = new WeakMap<Query, number>();

function restLeft(query: Query): number {
  const pages = (query.state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
  if (pages <= PAGES_WITHOUT_REST) return 0;
  const rested = performance.now() - (refetchedAt.get(query) ?? -Infinity);
  return Math.max(0, Math.min(pages * REST_PER_PAGE_MS, LONGEST_REST_MS) - rested);
}

/** A request already under way may have been answered before the change, so another follows it. */
function refetchInTurn(query: Query, restMs = 0): Promise<void> {
  const idle = query.state.fetchStatus === 'idle';
  if (idle && restMs === 0) {
    refetchedAt.set(query, performance.now());
    return queryClient.invalidateQueries({ predicate: (other) => other === query });
  }

  const turn =
    queued.get(query) ??
    Promise.allSettled([
      query.promise,
      restMs > 0 && new Promise((rested) => setTimeout(rested, restMs)),
    ]).then(() => {
      queued.delete(query);
      // A server that did not answer is asked again when it is back.
      return !idle && query.state.error instanceof Unreachable ? undefined : refetchInTurn(query);
    });
  queued.set(query, turn);
  return turn;
}

/** Refetches what is on screen. Everything else refetches when it is next shown. */
export async function refreshCompany(
  companyId: string,
  cause: 'news' | 'own change' = 'news',
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [companyId], type: 'active' });
  await Promise.all(queries.map((query) => refetchInTurn(query, cause === 'news' ? restLeft(query) : 0)));
}
