import {buildFileImportChanges} from '../../../domain/recordings/fileImport';
import {
  buildDismissalChanges,
  buildRecordedRideChanges,
} from '../../../domain/recordings/riderChanges';
import {useRecordMutation} from '../useRecordMutation';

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
  return useRecordMutation((recordings, snapshot) =>
    buildFileImportChanges({snapshot, recordings, now: new Date()}),
  );
}
