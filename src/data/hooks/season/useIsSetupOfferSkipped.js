import {QUERY_KEYS} from '../../account/queryKeys';
import {usePersistedState} from '../usePersistedState';

/** Returns `[isSkipped, setIsSkipped]` for the offer that follows the first plan. */
export function useIsSetupOfferSkipped() {
  return usePersistedState(QUERY_KEYS.isSetupOfferSkipped);
}
