import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '@/shared/api/errors';
import type { Services, Unsubscribe } from '@/shared/services/types';
import { DAY_MS, MINUTE_MS } from '@/shared/time/clock';

const PERSISTED_QUERY_MAX_AGE_MS = 14 * DAY_MS;

/** A query is stored on the phone when it sets `meta: { isPersisted: true }`. */
function isQueryPersisted({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < PERSISTED_QUERY_MAX_AGE_MS
  );
}

/** All queries share one storage value, which Android cannot read above 2 MB. */
function keepFirstPage(data: { pages?: unknown[]; pageParams?: unknown[] }): unknown {
  if (!data.pages || !data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A failed refresh belongs to this launch: the next one starts from the data alone. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

function getPersistOptions(
  queryClient: QueryClient,
  services: Services,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: services.storage,
      key: 'quince:v1:queries',
      serialize: serializeCache,
    }),
    buster: services.appVersion,
    maxAge: PERSISTED_QUERY_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: isQueryPersisted, serializeData: keepFirstPage },
  };
}

export async function loadQueryClient(services: Services): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The system may report no connection while the server answers, so every request is tried.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 5 * MINUTE_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          onlineManager.isOnline() &&
          error instanceof ApiError &&
          error.isTransient,
      },
      mutations: { networkMode: 'always' },
    },
  });
  // An unreadable cache is discarded: the server has everything in it.
  await persistQueryClientRestore(getPersistOptions(queryClient, services)).catch(() => undefined);
  return queryClient;
}

/** Stores the cache on each change, and reports the connection and the foreground to queries. */
export function connectQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const subscriptions = [
    persistQueryClientSubscribe(getPersistOptions(queryClient, services)),
    services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    services.foreground.subscribe((isActive) => focusManager.setFocused(isActive)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
