import {useMemo} from 'react';
import {CodedError} from '../../../domain/CodedError';
import {buildUpdateChanges} from '../../../domain/records/recordChanges';
import {getLighterWorkoutReason, isWorkout} from '../../../domain/training/workouts';
import {useNow} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns the workout on `date`, or undefined when that day has none. */
export function useWorkout(date) {
  const session = useRecords(snapshot => snapshot.getRecord('sessions', date));
  return isWorkout(session) ? session : undefined;
}

/** A mutation that takes the Session fields to set on `date`. */
export function useUpdateWorkout(date) {
  return useRecordMutation((fields, snapshot) => {
    const session = snapshot.getRecord('sessions', date);
    if (!isWorkout(session)) {
      throw new CodedError({code: 'not_found', message: `There is no workout on ${date}`});
    }
    return buildUpdateChanges('sessions', session, fields);
  });
}

export function useLighterWorkoutReason() {
  const snapshot = useSnapshot();
  const now = useNow();
  return useMemo(() => getLighterWorkoutReason({snapshot, now}), [snapshot, now]);
}
