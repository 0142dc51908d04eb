import {useMemo, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {addExercises} from '../../../domain/training/exerciseEdits';
import {buildLoggedTrainingChanges} from '../../../domain/training/loggedTraining';
import {
  applyResumeTimeout,
  findResumableWorkout,
  getWorkout,
} from '../../../domain/training/performedWorkouts';
import {buildSetCorrectionChanges} from '../../../domain/training/setChanges';
import {
  buildOwnWorkoutChanges,
  buildRepeatedWorkoutChanges,
  buildSequentialChanges,
  buildWorkoutDeleteChanges,
  buildWorkoutDoneChanges,
  buildWorkoutUpdateChanges,
} from '../../../domain/training/workoutChanges';
import {useAccount} from '../useAccount';
import {useNow} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useSnapshot} from '../useRecords';

/** Returns the workout of getWorkout, or undefined if there is none. */
export function useWorkout(workoutId) {
  const snapshot = useSnapshot();
  const now = useNow();
  return useMemo(() => {
    const workout = workoutId && getWorkout(snapshot, workoutId);
    return workout && applyResumeTimeout(workout, now);
  }, [snapshot, workoutId, now]);
}

export function useResumableWorkout() {
  const snapshot = useSnapshot();
  const now = useNow();
  return useMemo(() => findResumableWorkout(snapshot, now), [snapshot, now]);
}

/** Each of `builders` receives `{snapshot, workout, now}` and the mutation's variables. */
export function useWorkoutMutation(workoutId, ...builders) {
  return useRecordMutation((variables, snapshot) =>
    buildSequentialChanges(
      snapshot,
      workoutId,
      builders.map(buildChanges => state => buildChanges({...state, now: Date.now()}, variables)),
    ),
  );
}

/** A mutation that takes the fields to set. */
export function useUpdateWorkout(workoutId) {
  return useWorkoutMutation(workoutId, (state, fields) =>
    buildWorkoutUpdateChanges({...state, fields}),
  );
}

/** A mutation that takes `{exerciseIds}`. */
export function useAddExercises(workoutId) {
  return useWorkoutMutation(workoutId, (state, {exerciseIds}) => {
    const exercises = addExercises(state.workout, exerciseIds);
    return buildWorkoutUpdateChanges({...state, fields: {exercises}});
  });
}

export function useFinishWorkout(workoutId) {
  return useWorkoutMutation(workoutId, buildWorkoutDoneChanges);
}

/**
 * Returns a function that deletes the performed workout and resolves to an undo function. The undo
 * does nothing once the workout has been started again, since it would overwrite the new sets.
 */
export function useDeleteWorkout(workoutId) {
  const {records} = useAccount();
  const {mutateAsync} = useWorkoutMutation(workoutId, buildWorkoutDeleteChanges);
  const isRestarted = () =>
    Boolean(records.state.getState().snapshot.getRecord('workouts', workoutId));
  return async () => {
    const undo = await mutateAsync();
    return async () => (isRestarted() ? undefined : undo());
  };
}

/** A mutation that takes the `{set, fields}` of buildSetCorrectionChanges. */
export function useCorrectSet(workoutId) {
  return useWorkoutMutation(workoutId, (state, correction) =>
    buildSetCorrectionChanges({...state, ...correction}),
  );
}

/** Returns a mutation and the one `workoutId` that it creates. Its screen closes after a success. */
function useWorkoutCreation(buildChanges) {
  const [workoutId] = useState(() => createUuid());
  const mutation = useRecordMutation((variables, snapshot) =>
    buildChanges({snapshot, workoutId, now: Date.now(), ...variables}),
  );
  return {...mutation, workoutId};
}

/** Takes `{exerciseIds}`. */
export const useCreateOwnWorkout = () => useWorkoutCreation(buildOwnWorkoutChanges);

/** Takes `{workout}`. */
export const useRepeatWorkout = () => useWorkoutCreation(buildRepeatedWorkoutChanges);

/** Takes `{fields}`, and a `workoutId` to correct that workout. */
export const useLogTraining = () => useWorkoutCreation(buildLoggedTrainingChanges);
