import {devSettings} from './devSettings';

/** Adds the dev menu's offline switch to the real `connectivity`. */
export function createFakeConnectivity(connectivity) {
  return {
    isOnline: () => connectivity.isOnline() && !devSettings.getState().isOffline,
    subscribe(listener) {
      const unsubscribeFromDevice = connectivity.subscribe(listener);
      const unsubscribeFromSettings = devSettings.subscribe((current, previous) => {
        if (current.isOffline !== previous.isOffline) {
          listener();
        }
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSettings();
      };
    },
  };
}

/** Tells the dev server how its fake language model answers this request. */
export function fetchWithModelMode(request) {
  request.headers.set('X-Dev-Model-Mode', devSettings.getState().modelMode);
  return fetch(request);
}
