import {links} from '../src/platform/links';

const listeners = new Set();

/** Acts as the system opening the app with `url`. */
export function simulateDeepLink(url) {
  listeners.forEach(listener => listener(url));
}

export const fakeLinks = {
  ...links,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
