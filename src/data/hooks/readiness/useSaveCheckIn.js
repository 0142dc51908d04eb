import {buildCheckInChanges} from '../../../domain/readiness/checkIns';
import {useRecordMutation} from '../useRecordMutation';

/** A mutation that takes `{draft, editedValues}`. */
export function useSaveCheckIn() {
  return useRecordMutation((variables, snapshot) =>
    buildCheckInChanges({snapshot, ...variables, now: new Date()}),
  );
}
