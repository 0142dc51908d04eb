import {useMutation, useQuery} from '@tanstack/react-query';
import {PERSISTED_QUERY} from '../account/openQueryCache';
import {QUERY_KEYS} from '../account/queryKeys';
import {useAccount} from './useAccount';

// The server reports "declined" and "never asked" alike, so the phone remembers a refusal.
const DECLINED_STORAGE_KEY = 'isModelConsentDeclined';
// The version of the consent text in ai.json. A rider who agreed to an earlier one is asked again.
const DISCLOSURE_VERSION = 2;

const fetchConsent = (api, signal) =>
  api.get('/ai/consent', {params: {query: {disclosureVersion: DISCLOSURE_VERSION}}, signal});

/** A query of `{isGranted, processorName}`: whether data may be sent to the language model. */
export function useModelConsent() {
  const {api} = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEYS.modelConsent,
    queryFn: ({signal}) => fetchConsent(api, signal),
  });
}

/** A mutation that takes `isGranted`. */
export function useSaveModelConsent() {
  const {api, deviceStorage, queryClient} = useAccount();
  return useMutation({
    async mutationFn(isGranted) {
      const body = {isGranted, disclosureVersion: DISCLOSURE_VERSION};
      const consent = await api.put('/ai/consent', {body});
      await queryClient.cancelQueries({queryKey: QUERY_KEYS.modelConsent});
      queryClient.setQueryData(QUERY_KEYS.modelConsent, consent);
      await deviceStorage.setItem(DECLINED_STORAGE_KEY, String(!isGranted));
    },
  });
}

/** Returns `fetchConsent(signal)`, which bypasses the cache and adds this phone's `isDeclined`. */
export function useFetchModelConsent() {
  const {api, deviceStorage} = useAccount();
  return async signal => ({
    ...(await fetchConsent(api, signal)),
    isDeclined: (await deviceStorage.getItem(DECLINED_STORAGE_KEY)) === 'true',
  });
}
