// The outbox holds the mutations that the server has not acknowledged. Each save is its own segment
// under its own key, so a save never rewrites earlier ones.
import {v4 as createUuid} from 'uuid';
import {CodedError} from '../../domain/CodedError';
import {MAX_CHUNK_LENGTH, splitIntoChunks} from './chunks';
import {CORRUPT_VALUE} from './jsonStorage';

const SEGMENT_PREFIX = 'outbox:';
// Acknowledging a mutation writes up to two keys, and one transaction holds at most 999.
const MAX_BATCH_COUNT = 250;

const getSequence = segmentKey => Number(segmentKey.slice(SEGMENT_PREFIX.length));

function createMutation(change) {
  const text = JSON.stringify({mutationId: createUuid(), fields: {}, ...change});
  if (text.length > MAX_CHUNK_LENGTH) {
    throw new CodedError({
      code: 'payload_too_large',
      message: `Change to ${change.collection}/${change.id} exceeds ${MAX_CHUNK_LENGTH} characters of JSON`,
    });
  }
  // The parsed copy is exactly what a restart reads and the server receives.
  return JSON.parse(text);
}

/** Clocks differ between phones, so the server is told how old a change is and not its time. */
function toRequestMutation({savedAt, ...mutation}) {
  return {...mutation, ageMs: Math.max(0, Date.now() - (savedAt ?? Infinity))};
}

/**
 * Reads the outbox. Its `stage…` methods return `{entries, commitToMemory, mutations}`: the storage entries
 * to write, a function that updates memory after the write, and the mutations added or removed.
 */
export async function loadOutbox(jsonStorage, storedKeys) {
  const storedSegments = await jsonStorage.readEntries(
    storedKeys.filter(key => key.startsWith(SEGMENT_PREFIX)),
  );
  storedSegments.sort(([first], [second]) => getSequence(first) - getSequence(second));

  const sequences = storedSegments.map(([key]) => getSequence(key));
  let firstSequence = sequences[0] ?? 0;
  let nextSequence = (sequences.at(-1) ?? -1) + 1;
  /** [key, mutations] pairs, oldest first. */
  let segments = storedSegments.filter(([, value]) => value !== CORRUPT_VALUE);
  const listMutations = () => segments.flatMap(([, mutations]) => mutations);
  let pendingCount = listMutations().length;

  /** Adds `changes` after the pending mutations, or before them if `isPrepended`. */
  function stageChanges(changes, {isPrepended = false} = {}) {
    const mutations = changes.map(createMutation);
    const chunks = splitIntoChunks(mutations, MAX_BATCH_COUNT);
    const start = isPrepended ? firstSequence - chunks.length : nextSequence;
    const entries = chunks.map(({items}, index) => [`${SEGMENT_PREFIX}${start + index}`, items]);
    const commitToMemory = () => {
      segments.splice(isPrepended ? 0 : segments.length, 0, ...entries);
      firstSequence = Math.min(firstSequence, start);
      nextSequence = Math.max(nextSequence, start + chunks.length);
      pendingCount += mutations.length;
    };
    return {entries, commitToMemory, mutations};
  }

  /** Removes the mutations with `mutationIds`, a Set. */
  function stageRemoval(mutationIds) {
    const isRemoved = mutation => mutationIds.has(mutation.mutationId);
    const entries = segments
      .filter(([, mutations]) => mutations.some(isRemoved))
      .map(([key, mutations]) => {
        const remainingMutations = mutations.filter(mutation => !isRemoved(mutation));
        return [key, remainingMutations.length > 0 ? remainingMutations : null];
      });
    const mutations = listMutations().filter(isRemoved);
    const commitToMemory = () => {
      segments = [...new Map([...segments, ...entries])].filter(([, value]) => value !== null);
      pendingCount -= mutations.length;
    };
    return {entries, commitToMemory, mutations};
  }

  return {
    corruptKeys: storedSegments.filter(([, value]) => value === CORRUPT_VALUE).map(([key]) => key),
    getNextBatch: () => listMutations().slice(0, MAX_BATCH_COUNT).map(toRequestMutation),
    getPendingCount: () => pendingCount,
    listMutations,
    stageChanges,
    stageRemoval,
  };
}
