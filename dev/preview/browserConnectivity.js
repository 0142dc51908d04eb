const EVENT_NAMES = ['online', 'offline'];

/** NetInfo's web build ignores these events in Chromium, where DevTools and Playwright send them. */
export const browserConnectivity = {
  isOnline: () => navigator.onLine,
  reportOnline() {},
  subscribe(listener) {
    EVENT_NAMES.forEach(name => window.addEventListener(name, listener));
    return () => EVENT_NAMES.forEach(name => window.removeEventListener(name, listener));
  },
};
