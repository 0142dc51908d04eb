// Format 1 kept a guided workout on the phone until its summary was saved, as `progress`:
// {planId, exerciseIndex, completedSetCounts, timers, isPaused, elapsedMs, updatedAt}.
import {markAutomatic} from '../records/recordChanges';
import {buildSetChanges} from './setChanges';
import {
  buildSequentialChanges,
  buildWorkoutStartChanges,
  buildWorkoutUpdateChanges,
} from './workoutChanges';
import {listWorkoutExercises} from './workouts';

const createSet = ({key, exerciseId, reps, seconds}, number) => ({
  exerciseKey: key,
  exerciseId,
  number,
  reps,
  seconds,
});

/** Whether `progress` belongs to `workout`, which a regenerated plan replaces on the same date. */
export function isProgressValid(progress, workout) {
  return workout?.status === 'planned' && progress.planId === workout.planId;
}

/**
 * Starts `workout` with the sets and skipped exercises of `progress`. The changes are automatic, so
 * they never overwrite what the rider has logged on another phone.
 */
export function buildProgressMigrationChanges({snapshot, workout, progress}) {
  const {exerciseIndex, completedSetCounts, elapsedMs, updatedAt} = progress;
  const prescribed = listWorkoutExercises(workout);
  const sets = prescribed.flatMap((exercise, index) =>
    Array.from({length: completedSetCounts[index]}, (_, setIndex) =>
      createSet(exercise, setIndex + 1),
    ),
  );
  const skippedKeys = prescribed
    .filter((exercise, index) => index < exerciseIndex && completedSetCounts[index] < exercise.sets)
    .map(exercise => exercise.key);
  const exercises = workout.exercises.map(exercise =>
    skippedKeys.includes(exercise.key) ? {...exercise, isSkipped: true} : exercise,
  );
  return buildSequentialChanges(snapshot, workout.id, [
    state => buildWorkoutStartChanges({...state, now: updatedAt - elapsedMs}),
    state => buildWorkoutUpdateChanges({...state, fields: {exercises}}),
    ...sets.map(set => state => buildSetChanges({...state, set, elapsedMs})),
  ]).map(markAutomatic);
}

/** Returns the clock of workoutClock.js that continues the timers of `progress`. */
export function migrateClock({workout, progress}) {
  const {exerciseIndex, completedSetCounts, isPaused, elapsedMs, updatedAt} = progress;
  const exercise = listWorkoutExercises(workout)[exerciseIndex];
  const timers = progress.timers.map(timer =>
    timer.phase === 'work' || timer.phase === 'second_side'
      ? {...timer, set: createSet(exercise, completedSetCounts[exerciseIndex] + 1)}
      : timer,
  );
  return {workoutId: workout.id, timers, expiredSets: [], isPaused, elapsedMs, updatedAt};
}
