import {devSettings} from './devSettings';

/** Adds the dev menu's offline switch to the real `connectivity`. */
export function createFakeConnectivity(connectivity) {
  return {
    ...connectivity,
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

/** Makes `fetch` fail as it does without a network while the offline switch is on. */
export function addOfflineSwitch(fetch) {
  return request =>
    devSettings.getState().isOffline
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(request);
}

/** Sets the mode of the dev server's fake language model for this request. */
export function fetchWithModelMode(request) {
  request.headers.set('X-Dev-Model-Mode', devSettings.getState().modelMode);
  return fetch(request);
}
