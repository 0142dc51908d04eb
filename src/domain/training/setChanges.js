import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {sumValues} from '../statistics';
import {updateExercise} from './exerciseEdits';
import {buildPerformedChanges, buildSequentialChanges, clampDuration} from './workoutChanges';
import {findCurrentExercise, getWorkoutStatus, listExerciseResults} from './workouts';

/**
 * Logs `set`: `{exerciseKey, exerciseId, number}` and its values. Its id follows from its position,
 * so logging it twice leaves one record. `elapsedMs` is the workout's time so far, if measured.
 */
export function buildSetChanges({snapshot, workout, set, elapsedMs = 0}) {
  const id = `${workout.id}:${set.exerciseKey}:${set.number}`;
  if (workout.performedSets.some(performedSet => performedSet.id === id)) {
    return [];
  }
  const performedSets = [...workout.performedSets, set];
  // A run that the rider timed on a watch takes longer than the clock measured.
  const durationSec = Math.max(
    elapsedMs / 1000,
    sumValues(performedSets.map(({seconds = 0}) => seconds)),
  );
  return [
    ...buildPerformedChanges(snapshot, workout, {
      status: getWorkoutStatus({...workout, performedSets}),
      durationMin: clampDuration(Math.max(workout.durationMin ?? 0, durationSec / 60)),
    }),
    buildCreateChange('workoutSets', id, {...set, date: workout.date, workoutId: workout.id}),
  ];
}

/** Deletes a logged set. A started workout with no set left no longer counts as performed. */
function buildSetDeleteChanges({snapshot, workout, set}) {
  const isEmptied = workout.status === 'started' && workout.performedSets.length === 1;
  const fields = {status: workout.status, durationMin: isEmptied ? null : workout.durationMin};
  return [
    ...buildPerformedChanges(snapshot, workout, fields),
    buildDeleteChange('workoutSets', set.id),
  ];
}

/** Sets `fields` on a logged `set`, or logs one that has no id yet. Null `fields` delete it. */
export function buildSetCorrectionChanges({snapshot, workout, set, fields}) {
  if (fields === null) {
    return buildSetDeleteChanges({snapshot, workout, set});
  }
  return set.id
    ? buildUpdateChanges('workoutSets', set, fields)
    : buildSetChanges({snapshot, workout, set: {...set, ...fields}});
}

/** Logs the sets whose timers in `clock` have expired, unless the workout has ended. */
export function buildExpiredSetChanges({snapshot, clock: {workoutId, expiredSets}}) {
  if (snapshot.getRecord('workouts', workoutId)?.status !== 'started') {
    return [];
  }
  const builders = expiredSets.map(expired => state => buildSetChanges({...state, ...expired}));
  return buildSequentialChanges(snapshot, workoutId, builders);
}

/** Returns the exercise result that had the latest set or skip, or undefined at the start. */
export function findPreviousStep(workout) {
  const exercises = listExerciseResults(workout);
  const current = findCurrentExercise(exercises);
  return exercises
    .slice(0, current && exercises.indexOf(current) + 1)
    .findLast(({isSkipped, performedSets}) => isSkipped || performedSets.length > 0);
}

/** Undoes the last logged set or skipped exercise, and reopens the workout. */
export function buildStepUndoChanges({snapshot, workout}) {
  const exercise = findPreviousStep(workout);
  if (exercise?.isSkipped) {
    const exercises = updateExercise(workout, exercise.key, {isSkipped: false});
    return buildPerformedChanges(snapshot, workout, {exercises, status: 'started'});
  }
  const set = exercise?.performedSets.at(-1);
  return set
    ? buildSetDeleteChanges({snapshot, workout: {...workout, status: 'started'}, set})
    : [];
}
