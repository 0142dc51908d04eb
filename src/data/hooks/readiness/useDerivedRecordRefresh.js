import {useEffect} from 'react';
import {buildRefreshChanges} from '../../../domain/derivation/derivedRecords';
import {createRepeatFilter} from '../../../domain/records/createRepeatFilter';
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
    const omitRepeat = createRepeatFilter();
    const buildChanges = (snapshot, mergedChanges) =>
      omitRepeat(snapshot, buildRefreshChanges({snapshot, mergedChanges, now: new Date()}));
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
    return sync.subscribeToSuccess(state => refreshRecords(state.mergedChanges));
  }, [records, sync, isEntitled, today, slot]);
}
