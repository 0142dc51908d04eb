import isEqual from 'fast-deep-equal';
import {useEffect} from 'react';
import {buildRefreshChanges} from '../../../domain/derivation/derivedRecords';
import {useAccount} from '../useAccount';
import {useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useCurrentSlot} from './useScores';

/** Updates the stored scores and targets at start, at a new day or slot, and after each sync. */
export function useDerivedRecordRefresh() {
  const {records, sync} = useAccount();
  const {isEntitled} = useEntitlement();
  const today = useToday();
  const slot = useCurrentSlot();

  useEffect(() => {
    if (!isEntitled) {
      return undefined;
    }
    // Every write starts a sync, so repeating one that the server refused would never terminate.
    let previousWrite;
    const buildChanges = (snapshot, mergedChanges) => {
      const changes = buildRefreshChanges({snapshot, mergedChanges, now: new Date()});
      const write = changes.map(change => [
        change,
        snapshot.getRecord(change.collection, change.id),
      ]);
      if (changes.length === 0 || isEqual(write, previousWrite)) {
        return [];
      }
      previousWrite = write;
      return changes;
    };
    async function refreshRecords(mergedChanges) {
      try {
        await records.waitUntilFullyLoaded();
        await records.save(snapshot => buildChanges(snapshot, mergedChanges));
      } catch (error) {
        // Today calculates its score from the inputs, so a failed write can wait for the next one.
        if (error.code !== 'storage_failed') {
          throw error;
        }
      }
    }

    // The first sync can end before this effect runs.
    refreshRecords(sync.state.getState().mergedChanges);
    return sync.state.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing && !state.error) {
        refreshRecords(state.mergedChanges);
      }
    });
  }, [records, sync, isEntitled, today, slot]);
}
