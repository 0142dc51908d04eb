import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {CodedError} from '../../domain/CodedError';
import {PERSISTED_QUERY} from '../account/openQueryCache';
import {useAccount} from './useAccount';

const CONSENT_QUERY_KEY = ['modelConsent'];
// The server reports "declined" and "never asked" alike, so the phone remembers a refusal.
const DECLINED_STORAGE_KEY = 'isModelConsentDeclined';

/** A query of `{isGranted, processorName}`: whether data may be sent to the language model. */
export function useModelConsent() {
  const {api} = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: CONSENT_QUERY_KEY,
    queryFn: ({signal}) => api.get('/ai/consent', {signal}),
  });
}

/** A mutation that takes `isGranted`. */
export function useSaveModelConsent() {
  const {api, deviceStorage, queryClient} = useAccount();
  return useMutation({
    async mutationFn(isGranted) {
      const consent = await api.put('/ai/consent', {body: {isGranted}});
      await queryClient.cancelQueries({queryKey: CONSENT_QUERY_KEY});
      queryClient.setQueryData(CONSENT_QUERY_KEY, consent);
      await deviceStorage.setItem(DECLINED_STORAGE_KEY, String(!isGranted));
    },
  });
}

/**
 * Returns `{requestConsent, sheetProps}`. Render a ModelConsentSheet while `sheetProps` is set.
 *
 * `requestConsent({isOptional, signal})` resolves to `isGranted` and opens the sheet unless consent
 * is granted already. With `isOptional` an earlier refusal stands too. It rejects with the code
 * `cancelled` when the sheet is closed without an answer, and with the API's errors.
 */
export function useModelConsentRequest() {
  const {api, deviceStorage} = useAccount();
  const saveConsent = useSaveModelConsent();
  const [request, setRequest] = useState(null);

  async function requestConsent({isOptional, signal} = {}) {
    const {isGranted, processorName} = await api.get('/ai/consent', {signal});
    const isDeclined = (await deviceStorage.getItem(DECLINED_STORAGE_KEY)) === 'true';
    if (isGranted || (isOptional && isDeclined)) {
      return isGranted;
    }
    saveConsent.reset();
    try {
      return await new Promise((resolve, reject) => {
        setRequest({processorName, isOptional, resolve, reject});
      });
    } finally {
      setRequest(null);
    }
  }

  const sheetProps = request && {
    processorName: request.processorName,
    isOptional: request.isOptional,
    pendingAnswer: saveConsent.isPending ? saveConsent.variables : undefined,
    error: saveConsent.error,
    onAnswer: isGranted =>
      saveConsent.mutate(isGranted, {onSuccess: () => request.resolve(isGranted)}),
    onClose: () =>
      request.reject(new CodedError({code: 'cancelled', message: 'The consent sheet was closed'})),
  };
  return {requestConsent, sheetProps};
}
