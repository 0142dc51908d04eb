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
    const buildChanges = snapshot => {
      const changes = buildRefreshChanges({snapshot, now: new Date()});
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
    async function refreshRecords() {
      try {
        await records.waitUntilFullyLoaded();
        await records.save(buildChanges);
      } catch (error) {
        // Today calculates its score from the inputs, so a failed write can wait for the next one.
        if (error.code !== 'storage_failed') {
          throw error;
        }
      }
    }

    refreshRecords();
    return sync.state.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing && !state.error) {
        refreshRecords();
      }
    });
  }, [records, sync, isEntitled, today, slot]);
}
