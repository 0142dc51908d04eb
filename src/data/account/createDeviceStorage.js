import {callStorage} from '../records/jsonStorage';

const KEY_PREFIX = 'device:';

/**
 * Key-value text that belongs to one account and is not synced, such as the query cache. Writes
 * after `close()` are dropped, so a late one cannot bring back data that sign-out erased.
 */
export function createDeviceStorage(storage) {
  let isClosed = false;
  return {
    getItem: key => callStorage(() => storage.getItem(KEY_PREFIX + key)),
    removeItem: key => callStorage(() => storage.removeItem(KEY_PREFIX + key)),
    async listKeys() {
      const keys = await callStorage(() => storage.getAllKeys());
      return keys
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length));
    },
    async setItem(key, value) {
      if (!isClosed) {
        await callStorage(() => storage.setItem(KEY_PREFIX + key, value));
      }
    },
    close() {
      isClosed = true;
    },
  };
}
