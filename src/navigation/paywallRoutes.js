import {useEffect, useState} from 'react';
import {useEntitlement, useHasBeenEntitled} from '../data/hooks/useEntitlement';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';

/**
 * Renders the Paywall instead of a paid screen until a purchase succeeds. A form that is open when
 * the entitlement expires stays open, so that its input is not lost.
 */
export function EntitlementGate({isForm, navigation, children}) {
  const {isEntitled} = useEntitlement();
  const hasBeenEntitled = useHasBeenEntitled();
  const isUnlocked = isForm ? hasBeenEntitled : isEntitled;
  return isUnlocked ? children : <PaywallScreen onClose={navigation.goBack} />;
}

/** A rider on trial opens the Paywall too, so only a new entitlement closes it. */
export function PaywallRoute({navigation}) {
  const {isEntitled, entitlement} = useEntitlement();
  const unlockedUntil = isEntitled ? entitlement.expiresAt : null;
  const [initialUnlockedUntil] = useState(unlockedUntil);
  const hasNewEntitlement = isEntitled && unlockedUntil !== initialUnlockedUntil;

  useEffect(() => {
    if (hasNewEntitlement) {
      navigation.goBack();
    }
  }, [hasNewEntitlement, navigation]);

  return <PaywallScreen onClose={navigation.goBack} />;
}
