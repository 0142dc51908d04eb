const MAX_KEYS_PER_CALL = 999;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error('too many SQL variables');
  }
}

/**
 * An AsyncStorage database over the Map `values`, with atomic batches and Android's limits.
 * `interceptWrite(commitWrite)` decides whether and when each write takes effect.
 */
export function createFakeStorage({
  values = new Map(),
  interceptWrite = commitWrite => commitWrite(),
} = {}) {
  function readValue(key) {
    if (Buffer.byteLength(values.get(key) ?? '') > MAX_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return values.get(key) ?? null;
  }

  return {
    getAllKeys: async () => [...values.keys()].sort(),
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    async setMany(texts) {
      const keys = Object.keys(texts);
      assertKeyCount(keys);
      await interceptWrite(() => keys.forEach(key => values.set(key, texts[key])));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      await interceptWrite(() => keys.forEach(key => values.delete(key)));
    },
    clear: async () => interceptWrite(() => values.clear()),
  };
}
