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
    // Every write starts a sync, so repeating one that the server rejected, or that a phone with
    // other formulas reverted, would never terminate.
    let previousChangesJson;
    const buildChanges = snapshot => {
      const changes = buildRefreshChanges({snapshot, now: new Date()});
      const changesJson = JSON.stringify(changes);
      if (changes.length === 0 || changesJson === previousChangesJson) {
        return [];
      }
      previousChangesJson = changesJson;
      return changes;
    };
    // Today calculates its score from the inputs, so a failed write can wait for the next refresh.
    const refreshRecords = () =>
      records.save(buildChanges).catch(error => {
        if (error.code !== 'storage_failed') {
          throw error;
        }
      });

    refreshRecords();
    return sync.state.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing && !state.error) {
        refreshRecords();
      }
    });
  }, [records, sync, isEntitled, today, slot]);
}
