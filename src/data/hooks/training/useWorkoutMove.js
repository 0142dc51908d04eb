import {buildMoveWorkoutChanges, findMoveDate} from '../../../domain/training/workoutMove';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';

/** Returns the day that the workout of `date` can move to, or null. */
export function useMoveDate(date) {
  return useRecords(snapshot => findMoveDate({snapshot, date}));
}

/** A mutation that takes the workout's date. Repeating it changes nothing. */
export function useMoveWorkout() {
  return useRecordMutation((date, snapshot) => {
    const targetDate = findMoveDate({snapshot, date});
    return targetDate ? buildMoveWorkoutChanges({snapshot, date, targetDate}) : [];
  });
}
