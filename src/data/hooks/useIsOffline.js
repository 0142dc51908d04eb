import {useSyncExternalStore} from 'react';
import {useAccount} from './useAccount';
import {useServices} from './useServices';

const subscribeToNothing = () => () => {};

/** Whether the phone has no connection, or the server did not answer the last sync. */
export function useIsOffline() {
  const {connectivity} = useServices();
  const syncState = useAccount()?.sync.state;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const isServerUnreachable = useSyncExternalStore(
    syncState?.subscribe ?? subscribeToNothing,
    () => syncState?.getState().error?.code === 'offline',
  );
  return !isOnline || isServerUnreachable;
}
