import {useNavigation} from '@react-navigation/native';
import {useEntitlement} from '../../data/hooks/useEntitlement';

/** Returns `requireEntitlement(handler)`: a handler that opens the Paywall for a lapsed rider. */
export function useEntitlementGate() {
  const navigation = useNavigation();
  const {isEntitled} = useEntitlement();
  return handler => (isEntitled ? handler : () => navigation.navigate('Paywall'));
}
