import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { onAbort } from '@/lib/abort';
import { KEYS, readItem, removeItem, writeItem } from '@/storage/deviceStore';
import { seal, unseal } from '@/storage/sealed';
import type { Lease } from '@/storage/writers';
import { queryClient } from './queryClient';

/** Raise this when the shape of any stored reply changes: older caches are then dropped. */
const CACHE_FORMAT = 1;
const WRITE_GAP_MS = 250;

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** A failure belongs to the run in which it happened. The data and its date are what is kept. */
function withoutFailures(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  return { ...client, clientState: { ...client.clientState, queries } };
}

/** Loads the session's stored replies, then keeps storing them until its lease is revoked. */
export async function openOfflineCache(lease: Lease, sessionId: string): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: KEYS.cache,
    throttleTime: WRITE_GAP_MS,
    serialize: (client) => seal(withoutFailures(client)),
    deserialize: unseal<PersistedClient>,
    storage: {
      getItem: (key) => readItem(key).then((text) => (lease.aborted ? null : text)),
      setItem: (key, text) => writeItem(lease, key, text),
      removeItem,
    },
  });
  const shared = { queryClient, persister, buster: `${CACHE_FORMAT} ${sessionId}` };

  // A cache that cannot be read has been removed by the time this throws.
  await persistQueryClientRestore({
    ...shared,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);

  const stopSaving = persistQueryClientSubscribe({
    ...shared,
    dehydrateOptions: {
      serializeData: firstPageOnly,
      shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  onAbort([lease], stopSaving);
}
