import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useGeneratePlan} from '../../data/hooks/training/useGeneratePlan';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useModelConsentRequest} from '../hooks/useModelConsentRequest';

/**
 * Adds the Paywall, the consent sheet, the Undo toast and error reporting to useGeneratePlan.
 * `generateTemplate` is undefined when the last request was for the template already.
 */
export function usePlanGeneration() {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const {requestConsent, sheetProps: consentSheetProps} = useModelConsentRequest();
  const {mutate, variables, isPending, cancelRequest} = useGeneratePlan(requestConsent);
  const [error, setError] = useState(null);

  useFocusEffect(useCallback(() => () => setError(null), []));

  const handleError = requestError => {
    if (requestError.code === 'entitlement_required') {
      navigation.navigate('Paywall');
    } else if (requestError.code !== 'cancelled') {
      setError(requestError);
    }
  };

  const handleSuccess = ({undo, hasReplacedWorkout}) =>
    toast.showUndo(
      t(hasReplacedWorkout ? 'plan.generatedWithReplacement' : 'plan.generated'),
      undo,
    );

  const createHandler = source =>
    requireEntitlement(() => {
      setError(null);
      mutate({source}, {onSuccess: handleSuccess, onError: handleError});
    });
  const generatePlan = createHandler();
  const generateTemplate = variables?.source ? undefined : createHandler('template');

  const isGenerating = isPending && !consentSheetProps;
  return {generatePlan, generateTemplate, cancelRequest, isGenerating, error, consentSheetProps};
}
