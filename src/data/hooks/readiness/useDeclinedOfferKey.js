import {QUERY_KEYS} from '../../account/queryKeys';
import {usePersistedState} from '../usePersistedState';

/** Returns `[offerKey, setOfferKey]` for the latest adjustment that the rider declined. */
export function useDeclinedOfferKey() {
  return usePersistedState(QUERY_KEYS.declinedOfferKey);
}
