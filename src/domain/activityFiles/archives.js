import {Gunzip, unzipSync} from 'fflate';
import {CodedError} from '../CodedError';

const MEGABYTE = 1_000_000;
// 24 hours at 1 Hz take about 5 MB as FIT, 36 MB as GPX and 55 MB as TCX.
const MAX_FILE_BYTES = 80 * MEGABYTE;
const MAX_ZIP_BYTES = 200 * MEGABYTE;
const MAX_ZIP_ENTRY_COUNT = 5000;
// Garmin's account export is a zip of zips.
const MAX_ZIP_DEPTH = 2;
const GZIP_SLICE_BYTES = 8192;
const MIN_PROJECTION_BYTES = 4 * MEGABYTE;
// macOS adds a "._name" entry of metadata for each file that it compresses.
const ENTRY_NAME_PATTERN = /(^|\/)(?!\._)[^/]*\.((fit|gpx|tcx)(\.gz)?|zip)$/i;

const isGzip = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b;
const isZip = bytes => bytes[0] === 0x50 && bytes[1] === 0x4b;

function assertMaxBytes(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new CodedError({
      code: 'recording_too_large',
      message: `sizeBytes ${Math.round(sizeBytes)} exceeds ${maxBytes}`,
      details: {maxMegabytes: maxBytes / MEGABYTE},
    });
  }
}

/** Refuses a file by its listed size, before it is read. */
export function assertActivityFileSize({name, sizeBytes}) {
  assertMaxBytes(sizeBytes, /\.zip$/i.test(name) ? MAX_ZIP_BYTES : MAX_FILE_BYTES);
}

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the content of a gzip file up to its first damage, and any other file as it is. */
export function* decompressFile(bytes) {
  assertMaxBytes(bytes.length, MAX_FILE_BYTES);
  if (!isGzip(bytes)) {
    return bytes;
  }
  const chunks = [];
  let byteCount = 0;
  const stream = new Gunzip(chunk => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let start = 0; start < bytes.length; start += GZIP_SLICE_BYTES) {
    const end = Math.min(start + GZIP_SLICE_BYTES, bytes.length);
    try {
      stream.push(bytes.subarray(start, end));
    } catch {
      break;
    }
    // A truncated file lacks gzip's size field, so the size is projected from the ratio so far.
    if (byteCount > MIN_PROJECTION_BYTES) {
      assertMaxBytes((byteCount * bytes.length) / end, MAX_FILE_BYTES);
    }
    yield;
  }
  return concatenateChunks(chunks, byteCount);
}

/** Returns the bytes of the entries for which `isIncluded(entry, index)` is true. */
function extractEntries(bytes, isIncluded) {
  let entryCount = 0;
  const filter = entry => {
    entryCount += 1;
    if (entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new CodedError({
        code: 'zip_too_many_files',
        message: `The zip has over ${MAX_ZIP_ENTRY_COUNT} entries`,
        details: {maxFileCount: MAX_ZIP_ENTRY_COUNT},
      });
    }
    return isIncluded(entry, entryCount - 1);
  };
  try {
    return Object.values(unzipSync(bytes, {filter}));
  } catch (cause) {
    throw cause instanceof CodedError
      ? cause
      : new CodedError({code: 'zip_unreadable', message: cause.message, cause});
  }
}

function listZipEntries(bytes, depth) {
  const files = [];
  extractEntries(bytes, ({name, originalSize}, entryIndex) => {
    if (ENTRY_NAME_PATTERN.test(name)) {
      const file = {name: name.split('/').at(-1), sizeBytes: originalSize, depth};
      const readBytes = () => {
        assertActivityFileSize(file);
        return extractEntries(bytes, (_entry, index) => index === entryIndex)[0];
      };
      files.push({...file, readBytes});
    }
    return false;
  });
  return files;
}

/**
 * Lists the activity files in a zip as `{name, sizeBytes, depth, readBytes}` without extracting
 * any. Returns null if `bytes`, which lie inside `depth` zips, are not a zip to open.
 */
export function listArchivedFiles(bytes, depth = 0) {
  if (!isZip(bytes) || depth >= MAX_ZIP_DEPTH) {
    return null;
  }
  assertMaxBytes(bytes.length, MAX_ZIP_BYTES);
  const files = listZipEntries(bytes, depth + 1);
  if (files.length === 0) {
    throw new CodedError({
      code: 'file_has_no_activity',
      message: `No zip entry's name matches ${ENTRY_NAME_PATTERN}`,
    });
  }
  return files;
}
