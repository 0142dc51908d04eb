import {useContext} from 'react';
import {useStore} from 'zustand';
import {SessionStoreContext} from '../account/contexts';

/** Returns the state and actions of createSessionStore. */
export function useSession() {
  return useStore(useContext(SessionStoreContext));
}
