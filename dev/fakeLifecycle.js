import {lifecycle} from '../src/platform/lifecycle';

const listeners = new Set();

/** Acts as a return to the app, after which it reads permissions and the store again. */
export function simulateForeground() {
  listeners.forEach(listener => listener());
}

lifecycle.subscribeToForeground(simulateForeground);

export const fakeLifecycle = {
  isForeground: lifecycle.isForeground,
  subscribeToForeground(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
