import {useContext} from 'react';
import {AccountContext} from '../account/contexts';

/** Returns what openAccount created. For other hooks: screens do not use its members directly. */
export function useAccount() {
  return useContext(AccountContext);
}
