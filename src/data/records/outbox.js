// The outbox holds the mutations that the server has not acknowledged, and those it rejected. Each
// save is its own segment under its own key, so a save never rewrites earlier ones.
import {v4 as createUuid} from 'uuid';
import {CodedError} from '../../domain/CodedError';
import {getJsonLength, MAX_CHUNK_LENGTH, splitIntoChunks} from './chunks';
import {CORRUPT_VALUE} from './jsonStorage';

const SEGMENT_PREFIX = 'outbox:';
const REJECTION_PREFIX = 'rejection:';
// Acknowledging a mutation writes up to two keys, and one transaction holds at most 999.
const MAX_BATCH_COUNT = 250;

const getSequence = segmentKey => Number(segmentKey.slice(SEGMENT_PREFIX.length));

function createMutation({operation, collection, id, fields = {}}) {
  const text = JSON.stringify({mutationId: createUuid(), collection, id, operation, fields});
  if (text.length > MAX_CHUNK_LENGTH) {
    throw new CodedError({
      code: 'payload_too_large',
      message: `Change to ${collection}/${id} exceeds ${MAX_CHUNK_LENGTH} characters of JSON`,
    });
  }
  // The parsed copy is exactly what a restart reads and the server receives.
  return JSON.parse(text);
}

function createCorruptionRejection(key) {
  return {mutationId: key, error: {code: 'storage_failed', message: `${key} is corrupt`}};
}

/**
 * Reads the outbox. Its `stage…` methods return `{entries, commit, mutations}`: the storage entries
 * to write, a function that updates memory after the write, and the mutations added or removed.
 */
export async function loadOutbox(jsonStorage, storedKeys) {
  const readWithPrefix = prefix =>
    jsonStorage.readEntries(storedKeys.filter(key => key.startsWith(prefix)));
  const storedSegments = await readWithPrefix(SEGMENT_PREFIX);
  const storedRejections = await readWithPrefix(REJECTION_PREFIX);
  storedSegments.sort(([first], [second]) => getSequence(first) - getSequence(second));

  const sequences = storedSegments.map(([key]) => getSequence(key));
  let firstSequence = sequences[0] ?? 0;
  let nextSequence = (sequences.at(-1) ?? -1) + 1;
  /** [key, mutations] pairs, oldest first. */
  let segments = storedSegments.filter(([, value]) => value !== CORRUPT_VALUE);
  const listMutations = (source = segments) => source.flatMap(([, mutations]) => mutations);
  let pendingCount = listMutations().length;

  const rejectionsByKey = new Map(storedRejections);
  [...storedSegments, ...storedRejections]
    .filter(([, value]) => value === CORRUPT_VALUE)
    .forEach(([key]) => rejectionsByKey.set(key, createCorruptionRejection(key)));

  /** Adds `changes` after the pending mutations, or before them if `isPrepended`. */
  function stageChanges(changes, {isPrepended = false} = {}) {
    const mutations = changes.map(createMutation);
    const chunks = splitIntoChunks(mutations, MAX_BATCH_COUNT);
    const start = isPrepended ? firstSequence - chunks.length : nextSequence;
    const entries = chunks.map((chunk, index) => [`${SEGMENT_PREFIX}${start + index}`, chunk]);
    const commit = () => {
      segments.splice(isPrepended ? 0 : segments.length, 0, ...entries);
      firstSequence = Math.min(firstSequence, start);
      nextSequence = Math.max(nextSequence, start + chunks.length);
      pendingCount += mutations.length;
    };
    return {entries, commit, mutations};
  }

  /** Returns the oldest whole segments that fit in one request. */
  function getNextBatch() {
    const batch = [];
    let jsonLength = 0;
    for (const [, mutations] of segments) {
      jsonLength += getJsonLength(mutations);
      const isOverLimit =
        jsonLength > MAX_CHUNK_LENGTH || batch.length + mutations.length > MAX_BATCH_COUNT;
      if (isOverLimit && batch.length > 0) {
        break;
      }
      batch.push(...mutations);
    }
    return batch;
  }

  /** Removes the segments that `mutationResults` answer, and keeps their rejected mutations. */
  function stageResults(mutationResults) {
    const resultsById = new Map(mutationResults.map(result => [result.mutationId, result]));
    const getResult = mutation => resultsById.get(mutation.mutationId);
    const isAnswered = ([, mutations]) => mutations.every(getResult);
    const answeredSegments = segments.filter(isAnswered);
    const mutations = listMutations(answeredSegments);
    const rejectionEntries = mutations
      .filter(mutation => getResult(mutation).status === 'rejected')
      .map(mutation => [
        `${REJECTION_PREFIX}${mutation.mutationId}`,
        {...mutation, error: getResult(mutation).error},
      ]);
    const commit = () => {
      segments = segments.filter(segment => !isAnswered(segment));
      pendingCount -= mutations.length;
      rejectionEntries.forEach(([key, rejection]) => rejectionsByKey.set(key, rejection));
    };
    const removals = answeredSegments.map(([key]) => [key, null]);
    return {entries: [...removals, ...rejectionEntries], commit, mutations};
  }

  function stageDismissal(mutationId) {
    const entries = [...rejectionsByKey]
      .filter(([, rejection]) => rejection.mutationId === mutationId)
      .map(([key]) => [key, null]);
    const commit = () => entries.forEach(([key]) => rejectionsByKey.delete(key));
    return {entries, commit, mutations: []};
  }

  return {
    getNextBatch,
    getPendingCount: () => pendingCount,
    listMutations,
    listRejections: () => [...rejectionsByKey.values()],
    stageChanges,
    stageDismissal,
    stageResults,
  };
}
