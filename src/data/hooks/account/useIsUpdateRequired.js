import {useStore} from 'zustand';
import {useAccount} from '../useAccount';

/** Whether the server's last answer refused this version of the app. */
export function useIsUpdateRequired() {
  return useStore(useAccount().isUpdateRequiredStore);
}
