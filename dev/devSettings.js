import AsyncStorage from '@react-native-async-storage/async-storage';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

/** The state of every stand-in. The dev menu and tests set it; it survives a reload. */
export const devSettings = createStore(
  persist(
    () => ({
      isOffline: false,
      billingMode: 'normal',
      modelMode: 'normal',
      cameraPermission: 'granted',
      healthPermission: 'granted',
      notificationPermission: 'granted',
      storeEntitlement: null,
      session: null,
      unrevokedTokens: [],
    }),
    {
      name: 'roost-dev-settings',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
