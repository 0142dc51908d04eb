import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {CodedError} from '../domain/CodedError';

// A second tap while the picker opens is rejected as in progress.
const NO_SELECTION_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
// Each copy has a directory of its own. A fixed name needs no escaping in its URI.
const COPY_NAME = 'document';
const FILE_SCHEME = 'file://';
const CHUNK_BYTES = 3_000_000;

const toPath = uri =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;

/** Reading a large zip in one call, as fetch does, would exhaust Android's Java heap. */
async function readFileInChunks(path) {
  const {size} = await FileSystem.stat(path);
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    // Android pads a chunk that ends after the file with zeros.
    const length = Math.min(CHUNK_BYTES, size - offset);
    bytes.set(fromBase64(await FileSystem.readFileChunk(path, offset, length, 'base64')), offset);
  }
  return bytes;
}

/** The copy downloads a cloud file on Android, and on iOS it moves the picked file. */
async function readBytes(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new CodedError({code: 'file_unreadable', message: copy.copyError});
  }
  const path = toPath(copy.localUri);
  try {
    return await readFileInChunks(path);
  } finally {
    await FileSystem.unlink(path);
  }
}

export const documentPicker = {
  /**
   * Resolves to the chosen files as `{name, sizeBytes, readBytes}`, or to none when the rider
   * cancels. `sizeBytes` is null if unknown, and `readBytes()` resolves once to a Uint8Array. Files
   * of every type are offered, since Android providers report no reliable type for CSV, FIT or GPX.
   */
  async pickFiles({allowsMultiple = false} = {}) {
    try {
      const documents = await pick({allowMultiSelection: allowsMultiple});
      return documents.map(({uri, name, size}) => ({
        name: name ?? '',
        sizeBytes: size,
        readBytes: () => readBytes(uri),
      }));
    } catch (cause) {
      if (NO_SELECTION_CODES.includes(cause.code)) {
        return [];
      }
      throw new CodedError({code: 'file_unreadable', message: cause.message, cause});
    }
  },

  /** Resolves to the file that another app opened in Roost, in the shape of pickFiles. */
  async openFile(uri) {
    // An Android content provider need not answer the query for a name and size.
    const {filename, size} = await FileSystem.stat(toPath(uri)).catch(() => ({}));
    return {name: filename ?? '', sizeBytes: size ?? null, readBytes: () => readBytes(uri)};
  },
};
