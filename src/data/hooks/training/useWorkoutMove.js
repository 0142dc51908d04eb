import {useMemo} from 'react';
import {findRaceConflict, findWorkoutConflict} from '../../../domain/training/workoutLimits';
import {
  buildMoveWorkoutChanges,
  findMissedWorkoutOffer,
  findMoveDate,
  listMoveTargets,
} from '../../../domain/training/workoutMove';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns the day that the workout of `date` can move to, or null. */
export function useMoveDate(date) {
  return useRecords(snapshot => findMoveDate({snapshot, date}));
}

export function useMoveTargets(date) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => listMoveTargets({snapshot, date, today}), [snapshot, date, today]);
}

export function useMissedWorkoutOffer() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => findMissedWorkoutOffer(snapshot, today), [snapshot, today]);
}

/** Returns the rule that keeps a skipped `workout` out, or the race rule that any other breaks. */
export function useWorkoutConflict(workout) {
  const findConflict = workout.status === 'skipped' ? findWorkoutConflict : findRaceConflict;
  return useRecords(snapshot => findConflict({snapshot, workout, date: workout.date}));
}

/** A mutation that takes `{date, targetDate}`. Repeating it changes nothing. */
export function useMoveWorkout() {
  return useRecordMutation((move, snapshot) =>
    buildMoveWorkoutChanges({...move, snapshot, now: new Date()}),
  );
}
