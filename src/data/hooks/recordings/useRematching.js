import isEqual from 'fast-deep-equal';
import {useEffect, useEffectEvent, useRef} from 'react';
import {buildRematchChanges} from '../../../domain/recordings/rematching';
import {useRecords} from '../useRecords';
import {useSaveRecords} from '../useSaveRecords';
import {useFetchedRecordings} from './useRecordings';

const MATCHED_COLLECTIONS = ['rides', 'recordings', 'activityLinks'];

/** Keeps recordings with the right rides, whichever screen or phone changes either. */
export function useRematching() {
  const saveRecords = useSaveRecords();
  const fetchedRecordings = useFetchedRecordings();
  const collections = useRecords(snapshot =>
    MATCHED_COLLECTIONS.map(name => snapshot.listAll(name)),
  );
  const previousSnapshotRef = useRef(null);
  const previousAttemptRef = useRef(null);

  const rematchRecordings = useEffectEvent(() =>
    saveRecords(snapshot => {
      const previousSnapshot = previousSnapshotRef.current;
      previousSnapshotRef.current = snapshot;
      const changes = buildRematchChanges({
        snapshot,
        previousSnapshot,
        fetchedRecordings,
        now: new Date(),
      });
      const attempt = {
        changes,
        records: changes.map(({collection, id}) => snapshot.getRecord(collection, id)),
      };
      // A change that the server refuses is rolled back, which would trigger it again without end.
      if (changes.length === 0 || isEqual(attempt, previousAttemptRef.current)) {
        return [];
      }
      previousAttemptRef.current = attempt;
      return changes;
    }),
  );
  useEffect(() => {
    rematchRecordings().catch(console.error);
  }, [collections]);
}
