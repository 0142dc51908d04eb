import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {buildRematchChanges} from '../../../domain/recordings/rematching';
import {createRepeatFilter} from '../../../domain/records/createRepeatFilter';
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
  const [omitRepeat] = useState(createRepeatFilter);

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
      return omitRepeat(snapshot, changes);
    }),
  );
  useEffect(() => {
    rematchRecordings().catch(console.error);
  }, [collections]);
}
