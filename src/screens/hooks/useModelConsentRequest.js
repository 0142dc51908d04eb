import {useState} from 'react';
import {useFetchModelConsent, useSaveModelConsent} from '../../data/hooks/useModelConsent';
import {CodedError} from '../../domain/CodedError';

/**
 * Returns `{requestConsent, sheetProps}`. Render a ModelConsentSheet while `sheetProps` is set.
 *
 * `requestConsent({isOptional, signal})` resolves to `isGranted` and opens the sheet unless consent
 * is granted already. With `isOptional` an earlier refusal stands too. It rejects with the code
 * `cancelled` when the sheet is closed without an answer, and with the API's errors.
 */
export function useModelConsentRequest() {
  const fetchConsent = useFetchModelConsent();
  const saveConsent = useSaveModelConsent();
  const [request, setRequest] = useState(null);

  async function requestConsent({isOptional, signal} = {}) {
    const {isGranted, isDeclined, processorName} = await fetchConsent(signal);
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
