import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {compare} from 'compare-versions';
import {OLDEST_READABLE_VERSIONS} from './queryKeys';

const PERSIST_THROTTLE_MS = 100;
const UNSTAMPED_CACHE_VERSION = '0.1.0';

/** Spread into a query's options to keep its data on the phone across restarts. */
export const PERSISTED_QUERY = {gcTime: Infinity, meta: {isPersisted: true}};

function isReadable({queryKey}, storedVersion) {
  const oldestVersion = OLDEST_READABLE_VERSIONS[queryKey[0]];
  return oldestVersion === undefined || compare(storedVersion, oldestVersion, '>=');
}

/**
 * TanStack discards the whole cache of another version, which would leave a rider who upgrades
 * offline without an entitlement. This keeps the readable queries, to be fetched again on use.
 */
function upgradeCache(cache, appVersion) {
  const storedVersion = cache.buster || UNSTAMPED_CACHE_VERSION;
  const queries =
    storedVersion === appVersion
      ? cache.clientState.queries
      : cache.clientState.queries
          .filter(query => isReadable(query, storedVersion))
          .map(query => ({...query, state: {...query.state, isInvalidated: true}}));
  return {...cache, buster: appVersion, clientState: {...cache.clientState, queries}};
}

export async function openQueryCache(deviceStorage, appVersion) {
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
      deserialize: text => upgradeCache(JSON.parse(text), appVersion),
    }),
    buster: appVersion,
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
