import {useMutation} from '@tanstack/react-query';
import {
  buildFileImportChanges,
  listAffectedRecordings,
} from '../../../domain/recordings/fileImport';
import {
  buildDismissalChanges,
  buildRecordedRideChanges,
} from '../../../domain/recordings/riderChanges';
import {useAccount} from '../useAccount';
import {useRecordMutation} from '../useRecordMutation';
import {readTracks} from './useTracks';

/** A mutation that takes activities and adds a ride for each. */
export function useAddRecordedRides() {
  return useRecordMutation((activities, snapshot) =>
    buildRecordedRideChanges({snapshot, activities, now: new Date()}),
  );
}

export function useDismissActivity() {
  return useRecordMutation(buildDismissalChanges);
}

/** A mutation that takes the `recordings` of useActivityFileReader. */
export function useImportRecordings() {
  const {records} = useAccount();
  const saveImport = useRecordMutation((variables, snapshot) =>
    buildFileImportChanges({...variables, snapshot, now: new Date()}),
  );
  return useMutation({
    async mutationFn(recordings) {
      await records.waitUntilFullyLoaded();
      const {snapshot} = records.state.getState();
      const affectedRecordings = listAffectedRecordings({snapshot, recordings, now: new Date()});
      const storedTracks = await readTracks(records, affectedRecordings);
      return saveImport.mutateAsync({recordings, storedTracks});
    },
  });
}
