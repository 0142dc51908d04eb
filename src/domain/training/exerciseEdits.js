// Each edit takes a workout of getWorkout and returns its new `exercises`.
import {getCatalogEntry, isStrengthEntry, replaceExercise} from './exercises';
import {getExerciseBlock} from './workouts';

const DEFAULT_SET_COUNT = 3;
const BARBELL_REST_SEC = 120;

/** Gives each exercise without a `key` one that is unique in `exercises`. */
export function addExerciseKeys(exercises) {
  const usedKeys = new Set(exercises.map(exercise => exercise.key));
  const createKey = exerciseId => {
    let key = exerciseId;
    for (let number = 2; usedKeys.has(key); number += 1) {
      key = `${exerciseId}-${number}`;
    }
    usedKeys.add(key);
    return key;
  };
  return exercises.map(exercise => ({
    ...exercise,
    key: exercise.key ?? createKey(exercise.exerciseId),
  }));
}

const getMinRestSec = ({equipment, weightCount}) =>
  weightCount && equipment === 'barbell' ? BARBELL_REST_SEC : 0;

function getDefaultDosage(entry) {
  if (entry.isSteadyCardio) {
    return {sets: 1, restSec: 60};
  }
  if (entry.category === 'mobility') {
    return {sets: 2, restSec: 10};
  }
  return {sets: DEFAULT_SET_COUNT, restSec: Math.max(60, getMinRestSec(entry))};
}

function createExercise(exerciseId) {
  const entry = getCatalogEntry(exerciseId);
  return {exerciseId, block: 'main', [entry.measure]: entry.setLength, ...getDefaultDosage(entry)};
}

/** Returns the kind of a workout that consists of `exerciseIds`. */
export function getWorkoutKind(exerciseIds) {
  const entries = exerciseIds.map(getCatalogEntry);
  if (entries.some(isStrengthEntry)) {
    return 'strength';
  }
  return entries.some(entry => entry.category === 'cardio') ? 'cardio' : 'mobility';
}

const countPerformedSets = ({performedSets}, key) =>
  performedSets.filter(set => set.exerciseKey === key).length;

/** `mapExercise` returns an exercise or a list of them. */
const mapExerciseByKey = ({exercises}, key, mapExercise) =>
  addExerciseKeys(
    exercises.flatMap(exercise => (exercise.key === key ? mapExercise(exercise) : exercise)),
  );

/** Adds to the end of the main work. */
export function addExercises({exercises}, exerciseIds) {
  const index = exercises.findLastIndex(exercise => getExerciseBlock(exercise) !== 'cool_down') + 1;
  return addExerciseKeys([
    ...exercises.slice(0, index),
    ...exerciseIds.map(createExercise),
    ...exercises.slice(index),
  ]);
}

export function updateExercise(workout, key, fields) {
  return mapExerciseByKey(workout, key, exercise => ({...exercise, ...fields}));
}

/** An exercise with performed sets stays, and loses its remaining ones. */
export function removeExercise(workout, key) {
  return countPerformedSets(workout, key) > 0
    ? updateExercise(workout, key, {isSkipped: true})
    : workout.exercises.filter(exercise => exercise.key !== key);
}

/** Performed sets stay with the original. The new exercise takes those left, or all if none is. */
export function swapExercise(workout, key, exerciseId) {
  const performedCount = countPerformedSets(workout, key);
  return mapExerciseByKey(workout, key, original => {
    const sets = original.sets > performedCount ? original.sets - performedCount : original.sets;
    const restSec = Math.max(original.restSec, getMinRestSec(getCatalogEntry(exerciseId)));
    const replacement = replaceExercise({...original, sets, restSec}, exerciseId);
    return performedCount > 0 ? [{...original, isSkipped: true}, replacement] : replacement;
  });
}

/** Moves an exercise by `offset` positions. */
export function moveExercise(workout, key, offset) {
  const exercises = [...workout.exercises];
  const index = exercises.findIndex(exercise => exercise.key === key);
  exercises.splice(Math.max(0, index + offset), 0, ...exercises.splice(index, 1));
  return exercises;
}
