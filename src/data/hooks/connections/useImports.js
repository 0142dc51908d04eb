import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {CodedError} from '../../../domain/CodedError';
import {buildStravaRemovalChanges} from '../../../domain/recordings/providerChanges';
import {importFromHealth, importFromStrava} from '../../account/importConnections';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useEntitlement} from '../useEntitlement';
import {useSaveRecords} from '../useSaveRecords';
import {useServices} from '../useServices';
import {useConnectionQuery, useConnections} from './useConnections';

const IMPORTERS = {
  strava: {importRecords: importFromStrava, defaultErrorCode: 'unknown'},
  health: {importRecords: importFromHealth, defaultErrorCode: 'health_read_failed'},
};

/** A mutation that takes an AbortSignal, and caches its result as the provider's last import. */
function useImportMutation(provider) {
  const account = useAccount();
  const {health} = useServices();
  const saveRecords = useSaveRecords();
  const {importRecords, defaultErrorCode} = IMPORTERS[provider];
  const importKey = QUERY_KEYS.lastImport(provider);
  const mergeQueryData = (queryKey, fields) =>
    account.queryClient.setQueryData(queryKey, data => ({...data, ...fields}));

  return useMutation({
    mutationKey: importKey,
    mutationFn: signal => importRecords({account, health, saveRecords, signal}),
    onSettled(result, error, signal) {
      if (signal.aborted) {
        return;
      }
      if (!error) {
        mergeQueryData(importKey, {...result, errorCode: null});
      } else if (error.code === 'strava_expired') {
        mergeQueryData(QUERY_KEYS.connection(provider), {status: 'expired'});
      } else {
        const errorCode = error instanceof CodedError ? error.code : defaultErrorCode;
        mergeQueryData(importKey, {errorCode});
      }
    },
  });
}

function useProviderImports(provider) {
  const {queryClient} = useAccount();
  const {isEntitled} = useEntitlement();
  const {mutate: runImport} = useImportMutation(provider);
  const {data, dataUpdatedAt, isFetchedAfterMount, isSuccess} = useConnectionQuery(
    provider,
    'always',
  );
  const canImport = isEntitled && isFetchedAfterMount && isSuccess && data.status === 'connected';
  const isOff = data?.status === 'off';

  // `dataUpdatedAt` reruns this after each fetch.
  useEffect(() => {
    if (!canImport) {
      return undefined;
    }
    const controller = new AbortController();
    runImport(controller.signal);
    return () => controller.abort();
  }, [runImport, canImport, dataUpdatedAt]);

  useEffect(() => {
    if (isOff) {
      queryClient.setQueryData(QUERY_KEYS.lastImport(provider), null);
    }
  }, [queryClient, provider, isOff]);
}

/** The server removes Strava's values from its copy at disconnection, but not from unsent changes. */
function useStravaRemoval() {
  const saveRecords = useSaveRecords();
  const {status} = useConnections().strava;
  const previousStatus = useRef(status);

  useEffect(() => {
    if (status === 'off' && previousStatus.current && previousStatus.current !== 'off') {
      saveRecords(buildStravaRemovalChanges).catch(console.error);
    }
    previousStatus.current = status;
  }, [saveRecords, status]);
}

/**
 * Imports when the rider becomes entitled, and whenever a connection has been fetched: at start, on
 * return to the foreground, on reconnect and on pull to refresh.
 */
export function useImports() {
  useProviderImports('strava');
  useProviderImports('health');
  useStravaRemoval();
}
