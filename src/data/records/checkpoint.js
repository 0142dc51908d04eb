import isEqual from 'fast-deep-equal';
import {CORRUPT_VALUE} from './jsonStorage';

const CHECKPOINT_KEY = 'checkpoint';
const INITIAL_CHECKPOINT = {cursor: 0, hasCompletedFirstPull: false};

/**
 * Reads `{cursor, epoch, lastMutationId, hasCompletedFirstPull}`: how far the stored shards follow
 * the server.
 */
export async function loadCheckpoint(jsonStorage) {
  const storedValue = new Map(await jsonStorage.readEntries([CHECKPOINT_KEY])).get(CHECKPOINT_KEY);
  let value = storedValue ?? INITIAL_CHECKPOINT;
  const isCorrupt = () => value === CORRUPT_VALUE;
  const getValue = () => (isCorrupt() ? INITIAL_CHECKPOINT : value);

  function stageResponse({cursor, epoch, hasMore}, appliedMutationId) {
    const lastMutationId =
      appliedMutationId ?? (epoch === getValue().epoch ? getValue().lastMutationId : null) ?? null;
    const hasCompletedFirstPull = getValue().hasCompletedFirstPull || !hasMore;
    const nextValue = {cursor, epoch, lastMutationId, hasCompletedFirstPull};
    const commitToMemory = () => {
      value = nextValue;
    };
    return {
      entries: isEqual(value, nextValue) ? [] : [[CHECKPOINT_KEY, nextValue]],
      commitToMemory,
    };
  }

  return {getValue, isCorrupt, stageResponse};
}
