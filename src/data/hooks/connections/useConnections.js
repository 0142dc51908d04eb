// Each connection is a query whose fetch also imports, so imports run whenever queries refetch: on
// return to the foreground, on reconnect and on pull to refresh.
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {importFromHealth, importFromStrava} from '../../account/importConnections';
import {PERSISTED_QUERY} from '../../account/openQueryCache';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {useSaveRecords} from '../useSaveRecords';
import {useServices} from '../useServices';

// All riders share one Strava request quota, so quick app switches do not import again.
const STRAVA_STALE_TIME_MS = 60_000;
const NO_RECORDINGS = [];

function useConnection(provider, runImport, staleTime) {
  const account = useAccount();
  const {health} = useServices();
  const {isEntitled} = useEntitlement();
  const saveRecords = useSaveRecords();
  const {data, error, isFetching, refetch} = useQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEYS.connection(provider),
    queryFn({client, queryKey, signal}) {
      const previous = client.getQueryData(queryKey);
      return runImport({account, health, isEntitled, saveRecords, previous, signal});
    },
    refetchOnMount: false,
    staleTime,
  });
  return {
    provider,
    recordings: NO_RECORDINGS,
    ...data,
    error: error ?? (data?.errorCode ? {code: data.errorCode} : null),
    isSyncing: isFetching,
    requestSync: () => refetch(),
  };
}

/**
 * Returns `{strava, health}`, each with `{provider, name, status, lastSyncAt, recordings, error,
 * isSyncing, requestSync}`. `status` is undefined until it is known, then 'connected' or 'off';
 * Strava adds 'expired', and Health adds 'denied', 'not_installed' and 'unsupported'.
 */
export function useConnections() {
  const {health} = useServices();
  return {
    strava: {name: 'strava', ...useConnection('strava', importFromStrava, STRAVA_STALE_TIME_MS)},
    health: {name: health.name, ...useConnection('health', importFromHealth, 0)},
  };
}

/** Keeps both queries mounted, and imports at start and when the entitlement changes. */
export function useImports() {
  const {queryClient} = useAccount();
  const {isEntitled} = useEntitlement();
  useConnections();
  useEffect(() => {
    queryClient.invalidateQueries({queryKey: QUERY_KEYS.allConnections});
  }, [queryClient, isEntitled]);
}
