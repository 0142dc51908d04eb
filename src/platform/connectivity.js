import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';

// NetInfo's reachability probe calls a Google host. Failed API requests give the same information.
NetInfo.configure({reachabilityShouldRun: () => false});

const isOnlineStore = createStore(() => true);
NetInfo.addEventListener(({isConnected}) => isOnlineStore.setState(isConnected !== false));

export const connectivity = {
  isOnline: isOnlineStore.getState,
  subscribe: isOnlineStore.subscribe,
  /** NetInfo can miss a reconnection that happens while the app is suspended. */
  reportOnline: () => isOnlineStore.setState(true),
};
