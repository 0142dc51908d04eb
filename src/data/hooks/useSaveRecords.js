import {useCallback} from 'react';
import {buildDerivedChanges} from '../../domain/derivation/derivedRecords';
import {useAccount} from './useAccount';

/**
 * Returns `saveRecords(snapshot => changes)`, which stores the changes together with the scores and
 * targets that they affect. For a rider's own action use useRecordMutation.
 */
export function useSaveRecords() {
  const {records} = useAccount();
  return useCallback(
    buildChanges =>
      records.save(snapshot => {
        const changes = buildChanges(snapshot);
        return [...changes, ...buildDerivedChanges({snapshot, changes, now: new Date()})];
      }),
    [records],
  );
}
