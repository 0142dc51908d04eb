import {useMealEstimate} from '../../data/hooks/food/useMealEstimate';
import {useModelConsentRequest} from '../hooks/useModelConsentRequest';

/** Adds the props of the consent sheet to useMealEstimate. */
export function useEstimateRequest() {
  const {requestConsent, sheetProps} = useModelConsentRequest();
  return {...useMealEstimate(requestConsent), consentSheetProps: sheetProps};
}
