import {useCallback} from 'react';
import {createDerivedChanges} from '../../domain/records/derivedRecords';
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
        return [...changes, ...createDerivedChanges({snapshot, changes, now: new Date()})];
      }),
    [records],
  );
}
