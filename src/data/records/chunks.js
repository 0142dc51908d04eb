// A UTF-16 code unit takes at most three bytes of UTF-8, so a chunk stays under 750 kB: below the
// server's body limit and Android's limit of about 2 MB for one stored value.
export const MAX_CHUNK_LENGTH = 250_000;

function getJsonLength(value) {
  return JSON.stringify(value).length;
}

/** Splits `items`, in order, into arrays within MAX_CHUNK_LENGTH of JSON and `maxCount` items. */
export function splitIntoChunks(items, maxCount = Infinity) {
  if (items.length === 0) {
    return [];
  }
  const isWithinLimits = items.length <= maxCount && getJsonLength(items) <= MAX_CHUNK_LENGTH;
  if (isWithinLimits || items.length === 1) {
    return [items];
  }
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)].flatMap(half =>
    splitIntoChunks(half, maxCount),
  );
}

/** Returns the leading `items` within `maxLength` of JSON, and always at least the first one. */
export function limitJsonLength(items, maxLength) {
  let jsonLength = 0;
  const overflowIndex = items.findIndex(item => {
    jsonLength += getJsonLength(item);
    return jsonLength > maxLength;
  });
  return overflowIndex === -1 ? items : items.slice(0, Math.max(1, overflowIndex));
}
