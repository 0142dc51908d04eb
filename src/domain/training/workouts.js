// A workout is a planned session of a kind that has exercises, or a performed one: see getWorkout.
import fieldBounds from '../fieldBounds.json';
import {groupItems} from '../groupItems';
import {sumValues} from '../statistics';
import {getCatalogEntry} from './exercises';

const WORKOUT_KINDS = ['strength', 'cardio', 'mobility'];

const RECOVERY_EXERCISES = [
  {exerciseId: 'cat_cow', reps: 10},
  {exerciseId: 'leg_swing', reps: 10},
  {exerciseId: 'hip_flexor_stretch', seconds: 50},
  {exerciseId: 'hamstring_stretch', seconds: 50},
  {exerciseId: 'forearm_stretch', seconds: 50},
  {exerciseId: 'childs_pose', seconds: 75},
].map(exercise => ({...exercise, block: 'main', sets: 2, restSec: 10}));

export function isWorkout(session) {
  return WORKOUT_KINDS.includes(session?.kind);
}

export function getExerciseBlock(exercise) {
  return fieldBounds.Exercise.block.values.includes(exercise.block) ? exercise.block : 'main';
}

/** Returns the easy mobility session that replaces a workout with `isReplaced`. */
export function getRecoveryWorkout(workout) {
  return {
    ...workout,
    kind: 'mobility',
    focus: 'hips_and_forearms',
    isLighter: false,
    exercises: RECOVERY_EXERCISES,
  };
}

function halveVolume(exercise) {
  const lengthField = exercise.reps ? 'reps' : 'seconds';
  const field = exercise.sets > 1 ? 'sets' : lengthField;
  return {...exercise, [field]: Math.ceil(exercise[field] / 2)};
}

/**
 * Lists the exercises to perform that this version of the app has in its catalog. The lighter
 * version is derived, so the full one is never lost.
 */
export function listWorkoutExercises(workout) {
  return workout.exercises
    .filter(exercise => getCatalogEntry(exercise.exerciseId))
    .map(exercise =>
      workout.isLighter && getExerciseBlock(exercise) === 'main' ? halveVolume(exercise) : exercise,
    );
}

/**
 * Lists the exercises with their `performedSets`. `sets` is never less than their count, and an
 * exercise that another phone removed stays listed if it has any.
 */
export function listExerciseResults(workout) {
  const setsByKey = groupItems(workout.performedSets, set => set.exerciseKey);
  const removedExercises = [...setsByKey]
    .filter(([key]) => !workout.exercises.some(exercise => exercise.key === key))
    .map(([key, [{exerciseId, reps, seconds}]]) => ({
      key,
      exerciseId,
      sets: 1,
      reps,
      seconds,
      restSec: 0,
    }));
  const exercises = [...workout.exercises, ...removedExercises];
  return listWorkoutExercises({...workout, exercises}).map(exercise => {
    const performedSets = setsByKey.get(exercise.key) ?? [];
    return {...exercise, sets: Math.max(exercise.sets, performedSets.length), performedSets};
  });
}

export function countRemainingSets({sets, performedSets, isSkipped}) {
  return isSkipped ? 0 : sets - performedSets.length;
}

/** Returns the exercise result whose set is next, or undefined when no set is left. */
export function findCurrentExercise(exerciseResults) {
  return exerciseResults.find(exercise => countRemainingSets(exercise) > 0);
}

/** A started workout ends with its last set, also when an edit removes the remaining ones. */
export function getWorkoutStatus(workout) {
  const isOver =
    workout.status !== 'done' &&
    workout.performedSets.length > 0 &&
    !findCurrentExercise(listExerciseResults(workout));
  return isOver ? 'done' : workout.status;
}

/** Counts what a done workout logged. Any other counts its remaining sets too. */
export function getWorkoutTotals(workout) {
  const {status, performedSets, completedSetCount} = workout;
  if (status === 'done' && performedSets.length > 0) {
    const exerciseKeys = new Set(performedSets.map(set => set.exerciseKey));
    return {exerciseCount: exerciseKeys.size, setCount: performedSets.length};
  }
  const exercises = listExerciseResults(workout);
  const remainingCount = sumValues(exercises.map(countRemainingSets));
  return {
    exerciseCount: exercises.length,
    setCount: completedSetCount ?? performedSets.length + remainingCount,
  };
}

export function countSets(exercises) {
  return sumValues(exercises.map(exercise => exercise.sets));
}

export function estimateDurationMin(exercises) {
  const durationsSec = exercises.map(({exerciseId, sets, reps, seconds, restSec}) => {
    const {isPerSide, secondsPerRep} = getCatalogEntry(exerciseId);
    return sets * ((isPerSide ? 2 : 1) * (seconds ?? reps * secondsPerRep) + restSec);
  });
  return Math.ceil(sumValues(durationsSec) / 60);
}

/** Returns the duration that the guided workout measured, else the estimate. */
export function getWorkoutDurationMin(workout) {
  return workout.durationMin ?? estimateDurationMin(listWorkoutExercises(workout));
}
