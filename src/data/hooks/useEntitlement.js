import {useContext, useState} from 'react';
import {isEntitlementValid} from '../../domain/account/entitlement';
import {EntitlementContext} from '../account/contexts';
import {useClockValue} from './useClock';

/** Returns `{isEntitled, entitlement: {state, expiresAt, isTrialAvailable}, error, refetch}`. */
export function useEntitlement() {
  const entitlementState = useContext(EntitlementContext);
  const isEntitled = useClockValue(now => isEntitlementValid(entitlementState.entitlement, now));
  return {...entitlementState, isEntitled};
}

/** Whether the rider has been entitled at any time since the calling component mounted. */
export function useHasBeenEntitled() {
  const {isEntitled} = useEntitlement();
  const [hasBeenEntitled, setHasBeenEntitled] = useState(isEntitled);
  if (isEntitled && !hasBeenEntitled) {
    setHasBeenEntitled(true);
  }
  return hasBeenEntitled;
}
