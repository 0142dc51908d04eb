import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const PERSIST_THROTTLE_MS = 100;

/** Spread into a query's options to keep its data on the phone across restarts. */
export const PERSISTED_QUERY = {gcTime: Infinity, meta: {isPersisted: true}};

export async function openQueryCache(deviceStorage) {
  // With networkMode 'always' an offline call fails with the `offline` code instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
      hydrate: {queries: {gcTime: Infinity}},
    },
  });
  const persistOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: deviceStorage,
      key: 'queries',
      throttleTime: PERSIST_THROTTLE_MS,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.meta?.isPersisted && query.state.data !== undefined,
    },
  };
  // The library discards an unreadable cache before it rethrows; the data is then fetched again.
  await persistQueryClientRestore(persistOptions).catch(console.error);
  const unsubscribe = persistQueryClientSubscribe(persistOptions);

  return {
    queryClient,
    close() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
