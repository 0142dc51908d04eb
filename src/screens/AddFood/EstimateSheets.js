import {ModelConsentSheet} from '../../components/ModelConsentSheet';
import {EstimateReviewSheet} from './EstimateReviewSheet';

/** The sheets before and after the request of `estimate`, the result of useEstimateRequest. */
export function EstimateSheets({estimate, target, onAdded}) {
  if (estimate.consentSheetProps) {
    return <ModelConsentSheet {...estimate.consentSheetProps} />;
  }
  if (!estimate.isSuccess) {
    return null;
  }
  const handleAdded = addition => {
    estimate.reset();
    onAdded(addition);
  };
  return (
    <EstimateReviewSheet
      initialItems={estimate.data}
      target={target}
      onAdded={handleAdded}
      onClose={() => estimate.reset()}
    />
  );
}
