import {useCallback} from 'react';
import {saveAutomaticChanges} from '../records/saveRecords';
import {useAccount} from './useAccount';

/**
 * Returns `saveRecords(snapshot => changes)` for background work, whose changes never overwrite
 * what the rider did on another phone. For a rider's own action use useRecordMutation.
 */
export function useSaveRecords() {
  const {records} = useAccount();
  return useCallback(buildChanges => saveAutomaticChanges(records, buildChanges), [records]);
}
