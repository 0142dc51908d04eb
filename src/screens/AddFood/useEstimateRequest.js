import {useNavigation} from '@react-navigation/native';
import {useMealEstimate} from '../../data/hooks/useMealEstimate';

/** Adds the Paywall to useMealEstimate. `error` is null after the rider's own cancellation. */
export function useEstimateRequest() {
  const navigation = useNavigation();
  const estimate = useMealEstimate({
    onError(error) {
      if (error.code === 'entitlement_required') {
        navigation.navigate('Paywall');
      }
    },
  });
  return {...estimate, error: estimate.error?.code === 'cancelled' ? null : estimate.error};
}
