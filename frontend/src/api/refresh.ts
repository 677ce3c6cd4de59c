import type { InfiniteData, Query } from '@tanstack/react-query';
import { Unreachable } from './errors';
import { queryClient } from './queryClient';

/** A list scrolled further than this keeps its rows, since refetching costs a request for each page. */
const LIVE_PAGES = 3;

const queued = new WeakMap<Query, Promise<void>>();

function pagesIn({ state }: Query): number {
  return (state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
}

/** A request already under way may have been answered before the change, so another follows it. */
function refetchInTurn(query: Query): Promise<void> {
  const invalidate = (): Promise<void> =>
    queryClient.invalidateQueries({ predicate: (other) => other === query });
  if (query.state.fetchStatus === 'idle') return invalidate();

  const turn =
    queued.get(query) ??
    Promise.allSettled([query.promise]).then(() => {
      queued.delete(query);
      // A server that did not answer is asked again when it is back.
      return query.state.error instanceof Unreachable ? undefined : invalidate();
    });
  queued.set(query, turn);
  return turn;
}

/** Refetches what is on screen. Everything else refetches when it is next shown. */
export async function refreshCompany(companyId: string, scope: 'live' | 'all' = 'live'): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [companyId], type: 'active' });
  await Promise.all(
    queries.filter((query) => scope === 'all' || pagesIn(query) <= LIVE_PAGES).map(refetchInTurn),
  );
}
