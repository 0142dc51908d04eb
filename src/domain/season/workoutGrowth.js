import {addDays, getWeekStart} from '../dates';
import {getSetLength} from '../training/exercises';
import {getExerciseBlock, listWorkoutExercises} from '../training/workouts';

const getVolume = exercise => exercise.sets * getSetLength(exercise);

const isReduced = session => session.isDeload || session.volumeReductionPct > 0;

const listMainExercises = workout =>
  listWorkoutExercises(workout).filter(exercise => getExerciseBlock(exercise) === 'main');

/**
 * Returns `{exercise, previousExercise}` for the first main exercise of a planned `workout` whose
 * volume has grown since the same session of the week before, or null. A deload or taper is not
 * compared.
 */
export function findWorkoutGrowth(snapshot, workout) {
  const weekStart = getWeekStart(workout.date);
  const previousSession = snapshot
    .listBetween('sessions', addDays(weekStart, -7), addDays(weekStart, -1))
    .find(session => session.focus && session.focus === workout.focus);
  if (
    workout.status !== 'planned' ||
    !previousSession ||
    [workout, previousSession].some(isReduced)
  ) {
    return null;
  }
  const previousExercises = listMainExercises(previousSession);
  const growth = listMainExercises(workout)
    .map(exercise => ({
      exercise,
      previousExercise: previousExercises.find(other => other.exerciseId === exercise.exerciseId),
    }))
    .find(
      ({exercise, previousExercise}) =>
        previousExercise && getVolume(exercise) > getVolume(previousExercise),
    );
  return growth ?? null;
}
