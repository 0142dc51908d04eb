import {callStorage} from '../records/jsonStorage';

/**
 * Key-value text that belongs to one account and is not synced, such as the query cache. Writes
 * after `close()` are dropped, so a late one cannot bring back data that sign-out erased.
 */
export function createDeviceStorage(storage) {
  let isClosed = false;
  return {
    getItem: key => callStorage(() => storage.getItem(`device:${key}`)),
    removeItem: key => callStorage(() => storage.removeItem(`device:${key}`)),
    async setItem(key, value) {
      if (!isClosed) {
        await callStorage(() => storage.setItem(`device:${key}`, value));
      }
    },
    close() {
      isClosed = true;
    },
  };
}
