// A workout is a `sessions` record of a kind that has exercises.
import {toLocalDate} from '../dates';
import {getEaseOffReason} from '../readiness/advice';
import {getSlotId} from '../readiness/slots';
import {getCurrentScore} from '../readiness/slotScores';
import {sumValues} from '../statistics';
import {getCatalogEntry} from './exercises';

const WORKOUT_KINDS = ['strength', 'cardio', 'mobility'];

export function isWorkout(session) {
  return WORKOUT_KINDS.includes(session?.kind);
}

export function getExerciseBlock(exercise) {
  return exercise.block ?? 'main';
}

function halveVolume(exercise) {
  const lengthField = exercise.reps ? 'reps' : 'seconds';
  const field = exercise.sets > 1 ? 'sets' : lengthField;
  return {...exercise, [field]: Math.ceil(exercise[field] / 2)};
}

/** Lists the stored exercises that this version of the app has in its catalog. */
export function listKnownExercises(workout) {
  return workout.exercises.filter(exercise => getCatalogEntry(exercise.exerciseId));
}

/** Lists the exercises to perform. The lighter version is derived, so the full one is never lost. */
export function listWorkoutExercises(workout) {
  return listKnownExercises(workout).map(exercise =>
    workout.isLighter && getExerciseBlock(exercise) === 'main' ? halveVolume(exercise) : exercise,
  );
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

/** Returns why today's workout should be lighter: 'short_sleep', 'very_sore', 'back_off' or null. */
export function getLighterWorkoutReason({snapshot, now}) {
  const date = toLocalDate(now);
  const scores = [
    snapshot.getRecord('scores', getSlotId(date, 'morning')),
    getCurrentScore({snapshot, now}),
  ];
  const isBackOffDay = scores.some(score => score?.band === 'back_off');
  return getEaseOffReason({snapshot, date}) ?? (isBackOffDay ? 'back_off' : null);
}
