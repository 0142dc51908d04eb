import {addDays} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {getProfile, isAdult} from '../profile';
import {listInjuredAreas} from '../season/injuries';
import {findHarderEntry, getCatalogEntry, getSetLength} from '../training/exercises';
import {listTrainingDays} from '../training/trainingDays';
import {countRemainingSets, listExerciseResults, listWorkoutExercises} from '../training/workouts';
import {isLift, isLoadHeld, listRecentAttempts} from './attempts';
import {getHarderVariationReps, getProgressionReason, suggestNextSet} from './progression';
import {getIncrementKg, getMinLoadKg, roundLoad} from './weights';

const PLAN_DAY_COUNT = 7;

function getReserveReps(profile, workout) {
  return isLoadHeld(workout) || profile.skill === 'novice' || !isAdult(profile) ? 3 : 2;
}

/**
 * Returns what to lift in `exercise` on `date`, or null if it does not progress:
 * `{exerciseId, loadKg, length, reason, lastAttempt, reserveReps, harderId}`. `length` is reps or
 * seconds, `reason` is that of getProgressionReason, and `harderId` a variation to offer, or null.
 */
export function getSuggestion({snapshot, workout, exercise, date, units}) {
  if (!isLift(workout, exercise)) {
    return null;
  }
  const profile = getProfile(snapshot);
  const {exerciseId} = exercise;
  const entry = getCatalogEntry(exerciseId);
  const options = {
    attempts: listRecentAttempts({snapshot, exerciseId, date, excludedWorkoutId: workout.id}),
    date,
    targetReps: getSetLength(exercise),
    isTimed: entry.measure === 'seconds',
    isLoadHeld: isLoadHeld(workout),
    ...(entry.weightCount && {
      incrementKg: getIncrementKg({entry, profile, units}),
      minLoadKg: getMinLoadKg(entry, units),
    }),
  };
  const {loadKg = null, reps = options.targetReps} = suggestNextSet(options) ?? {};
  const reason = getProgressionReason(options);
  const isHarderOffered =
    (reason === 'more_reps' || reason === 'max_reps') && reps >= getHarderVariationReps(options);
  const harderEntry = isHarderOffered
    ? findHarderEntry({
        exercises: workout.exercises,
        exerciseId,
        equipment: profile.equipment,
        injuredAreas: listInjuredAreas(snapshot, date),
      })
    : undefined;
  return {
    exerciseId,
    loadKg: loadKg && roundLoad({loadKg, entry, units}),
    length: Math.min(reps, fieldBounds.WorkoutSet[entry.measure].max),
    reason,
    lastAttempt: options.attempts.at(-1),
    reserveReps: getReserveReps(profile, workout),
    harderId: harderEntry?.id ?? null,
  };
}

export function hasRemainingSets(workout, exerciseId) {
  return listExerciseResults(workout).some(
    exercise => exercise.exerciseId === exerciseId && countRemainingSets(exercise) > 0,
  );
}

/**
 * Returns the suggestion for `unfinishedWorkout`, in which the lift has sets left, else for its next
 * planned workout, else for a repeat of its last today.
 */
export function getNextSuggestion({snapshot, lastAttempt, unfinishedWorkout, today, units}) {
  const {exerciseId, targetReps} = lastAttempt;
  const findLift = workout =>
    listWorkoutExercises(workout).find(
      exercise => exercise.exerciseId === exerciseId && isLift(workout, exercise),
    );
  const plannedWorkouts = listTrainingDays(snapshot, today, addDays(today, PLAN_DAY_COUNT))
    .flatMap(day => day.workouts)
    .filter(candidate => candidate.status === 'planned');
  const workout = [unfinishedWorkout ?? [], plannedWorkouts].flat().find(findLift) ?? {
    date: today,
    kind: 'strength',
    exercises: [{exerciseId, [getCatalogEntry(exerciseId).measure]: targetReps}],
  };
  return getSuggestion({snapshot, workout, exercise: findLift(workout), date: workout.date, units});
}

/** Returns the next set of an exercise result, prefilled. A load that the rider chose carries on. */
export function createNextSet(exercise, suggestion) {
  const previousSet = exercise.performedSets.at(-1);
  const length = suggestion?.length ?? previousSet?.targetLength ?? getSetLength(exercise);
  return {
    exerciseKey: exercise.key,
    exerciseId: exercise.exerciseId,
    number: (previousSet?.number ?? 0) + 1,
    loadKg: previousSet?.loadKg ?? suggestion?.loadKg ?? null,
    [getCatalogEntry(exercise.exerciseId).measure]: length,
    targetLength: length,
  };
}
