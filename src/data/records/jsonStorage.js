import {CodedError} from '../../domain/CodedError';
import {Chunk} from './chunks';

const FORMAT_VERSION = 1;
// SQLite before Android 12 binds at most 999 parameters in one statement.
const MAX_KEYS_PER_READ = 500;
const REMOVED_TEXT = '';

/** The sentinel for a stored value that cannot be decoded. */
export const CORRUPT_VALUE = Symbol('corrupt value');

export function createStorageError(message, cause) {
  return new CodedError({code: 'storage_failed', message, cause});
}

/** Runs the AsyncStorage call `operation`, and reports its failure as `storage_failed`. */
export async function callStorage(operation) {
  try {
    return await operation();
  } catch (error) {
    throw createStorageError(`AsyncStorage failed: ${error.message}`, error);
  }
}

function encodeValue(data) {
  if (data === null) {
    return REMOVED_TEXT;
  }
  const json = data instanceof Chunk ? data.json : JSON.stringify(data);
  return `{"formatVersion":${FORMAT_VERSION},"data":${json}}`;
}

function decodeValue(text) {
  let envelope;
  try {
    envelope = JSON.parse(text);
  } catch {
    return CORRUPT_VALUE;
  }
  // Data written by a newer release is not corrupt, so it must not be replaced.
  if (envelope?.formatVersion > FORMAT_VERSION) {
    throw createStorageError(`formatVersion ${envelope.formatVersion} is not supported`);
  }
  return envelope?.data ?? CORRUPT_VALUE;
}

/** Wraps an AsyncStorage database with versioned JSON values and `storage_failed` errors. */
export function createJsonStorage(storage) {
  return {
    listKeys: () => callStorage(() => storage.getAllKeys()),

    removeAll: () => callStorage(() => storage.clear()),

    /** Returns [key, value] pairs for those of `keys` that exist. */
    async readEntries(keys) {
      const texts = {};
      for (let start = 0; start < keys.length; start += MAX_KEYS_PER_READ) {
        const keyBatch = keys.slice(start, start + MAX_KEYS_PER_READ);
        Object.assign(texts, await callStorage(() => storage.getMany(keyBatch)));
      }
      return keys.filter(key => texts[key]).map(key => [key, decodeValue(texts[key])]);
    },

    /** Writes all [key, value] pairs or none. A null value removes its key; a later pair wins. */
    async writeEntries(entries) {
      if (entries.length === 0) {
        return;
      }
      // setMany is one transaction but cannot remove keys, so it empties them. An empty value
      // reads as absent: removeMany only reclaims the rows, and its failure changes nothing.
      const texts = Object.fromEntries(entries.map(([key, value]) => [key, encodeValue(value)]));
      await callStorage(() => storage.setMany(texts));
      const removedKeys = Object.keys(texts).filter(key => texts[key] === REMOVED_TEXT);
      if (removedKeys.length > 0) {
        await storage.removeMany(removedKeys).catch(() => {});
      }
    },
  };
}
