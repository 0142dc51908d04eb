import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useGeneratePlan} from '../../data/hooks/training/useGeneratePlan';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useModelConsentRequest} from '../hooks/useModelConsentRequest';

/** Adds the Paywall, the consent sheet, the Undo toast and error reporting to useGeneratePlan. */
export function usePlanGeneration() {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const {requestConsent, sheetProps: consentSheetProps} = useModelConsentRequest();
  const {mutate, isPending, cancelRequest} = useGeneratePlan(requestConsent);
  const [error, setError] = useState(null);

  useFocusEffect(useCallback(() => () => setError(null), []));

  const handleError = requestError => {
    if (requestError.code === 'entitlement_required') {
      navigation.navigate('Paywall');
    } else if (requestError.code !== 'cancelled') {
      setError(requestError);
    }
  };

  const generatePlan = requireEntitlement(() => {
    setError(null);
    mutate(undefined, {
      onSuccess: undo => toast.showUndo(t('plan.generated'), undo),
      onError: handleError,
    });
  });

  const isGenerating = isPending && !consentSheetProps;
  return {generatePlan, cancelRequest, isGenerating, error, consentSheetProps};
}
