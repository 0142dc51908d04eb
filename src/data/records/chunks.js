// A UTF-16 code unit takes at most three bytes of UTF-8, so a chunk stays under 750 kB: below the
// server's body limit and Android's limit of about 2 MB for one stored value.
export const MAX_CHUNK_LENGTH = 250_000;

/** `items` with their JSON, which jsonStorage writes without serializing them a second time. */
export class Chunk {
  constructor(items) {
    this.items = items;
    this.json = JSON.stringify(items);
  }
}

/** Splits `items`, in order, into Chunks within MAX_CHUNK_LENGTH of JSON and `maxCount` items. */
export function splitIntoChunks(items, maxCount = Infinity) {
  if (items.length === 0) {
    return [];
  }
  if (items.length <= maxCount) {
    const chunk = new Chunk(items);
    if (chunk.json.length <= MAX_CHUNK_LENGTH || items.length === 1) {
      return [chunk];
    }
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
    jsonLength += JSON.stringify(item).length;
    return jsonLength > maxLength;
  });
  return overflowIndex === -1 ? items : items.slice(0, Math.max(1, overflowIndex));
}
