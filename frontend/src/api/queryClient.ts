import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showFailure } from '@/components/toast';
import { Refused, Unreachable } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stored on the device. Only for queries with a fixed key, so that the store stays small. */
      keepOffline?: boolean;
    };
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What was read before is of a record that has since been deleted.
      if (error instanceof Refused && error.status === 404) query.setState({ data: undefined });
      // Being offline is told by the banner, which has its own Retry.
      if (error instanceof Unreachable) return;
      showFailure(
        error,
        () => void queryClient.refetchQueries({ queryKey: query.queryKey.slice(0, 1), type: 'active' }),
      );
    },
  }),
  defaultOptions: {
    // A request fails at once and says so, and is never paused to be sent later.
    // When to refetch is decided in one place, by useLiveData.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

/** Spread into a query's options to have it stored on the device. */
export const KEEP_OFFLINE = { meta: { keepOffline: true }, gcTime: Infinity } as const;
