import {useIsMutating, useQuery} from '@tanstack/react-query';
import {readHealthConnection} from '../../account/importConnections';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {usePersistedState} from '../usePersistedState';
import {useServices} from '../useServices';

// All riders share one Strava request quota, so quick app switches do not import again.
const STRAVA_STALE_TIME_MS = 60_000;
const NO_RECORDINGS = [];

/** A query of the `status` of 'strava' or 'health'. useImports follows each fetch with an import. */
export function useConnectionQuery(provider, refetchOnMount = false) {
  const {api, deviceStorage} = useAccount();
  const {health} = useServices();
  const optionsByProvider = {
    strava: {
      queryFn: ({signal}) => api.get('/strava/connection', {signal}),
      staleTime: STRAVA_STALE_TIME_MS,
    },
    health: {queryFn: () => readHealthConnection({deviceStorage, health})},
  };
  return useQuery({
    ...PERSISTED_QUERY,
    ...optionsByProvider[provider],
    queryKey: QUERY_KEYS.connection(provider),
    refetchOnMount,
  });
}

function useConnection(provider) {
  const {data, error, isFetching, refetch} = useConnectionQuery(provider);
  const importKey = QUERY_KEYS.lastImport(provider);
  const [lastImport] = usePersistedState(importKey);
  const isImporting = useIsMutating({mutationKey: importKey}) > 0;
  const {errorCode, ...connection} = {...data, ...(data?.status === 'connected' && lastImport)};
  return {
    provider,
    fetchedRecordings: NO_RECORDINGS,
    lastSyncAt: lastImport?.lastSyncAt,
    ...connection,
    error: error ?? (errorCode ? {code: errorCode} : null),
    isSyncing: isFetching || isImporting,
    requestSync: () => refetch(),
  };
}

/**
 * Returns `{strava, health}`, each with `{provider, name, status, lastSyncAt, fetchedRecordings,
 * error, isSyncing, requestSync}`. `status` is undefined until it is known, then 'connected' or
 * 'off'; Strava adds 'expired', and Health adds 'denied', 'not_installed' and 'unsupported'.
 */
export function useConnections() {
  const {health} = useServices();
  return {
    strava: {name: 'strava', ...useConnection('strava')},
    health: {name: health.name, ...useConnection('health')},
  };
}
