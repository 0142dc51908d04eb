import {t} from 'i18next';
import {getCatalogEntry} from '../../domain/training/exercises';
import {isOwnWorkout} from '../../domain/training/performedWorkouts';
import {formatDuration} from '../../i18n/format';

const MAX_PLAIN_SECONDS = 119;

/** The last key covers a kind that a newer release added. */
export function getWorkoutKindName({kind}) {
  return t([`training:kind.${kind}`, 'training:workout.unknownTitle']);
}

export function getWorkoutTitle(workout) {
  return t([`training:focus.${workout.focus}`, `training:activity.${workout.activity}`], {
    defaultValue: isOwnWorkout(workout.id)
      ? t('training:own.workoutTitle')
      : getWorkoutKindName(workout),
  });
}

export function getExerciseName(exerciseId) {
  return t(`exercises:${exerciseId}.name`);
}

/** `part` is 'summary' or 'detail'. The reason why a chosen day stays free comes first. */
export function getRestAdvice({restReason, restRecommendation}, part) {
  const names = [restReason, restRecommendation, 'sleep_and_nutrition'];
  return t([
    `season:restReasons.${restReason}.${part}`,
    ...names.map(name => `training:rest.${name}.${part}`),
  ]);
}

/** Formats as "90 s", "2 min 24 s" or "35 min". */
export function formatSeconds(totalSeconds) {
  if (totalSeconds <= MAX_PLAIN_SECONDS) {
    return t('training:seconds', {seconds: totalSeconds});
  }
  const [minutes, seconds] = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return seconds === 0 ? formatDuration(minutes) : t('training:minutesSeconds', {minutes, seconds});
}

/** Formats as "3 × 10" or "2 × 40 s each side". */
export function formatExerciseVolume({exerciseId, sets, reps, seconds}) {
  const key = getCatalogEntry(exerciseId).isPerSide ? 'volumePerSide' : 'volume';
  return t(`training:exercise.${key}`, {sets, setLength: reps ?? formatSeconds(seconds)});
}

/** Formats as "Row 4 × 6 min, up from 4 × 5 min". */
export function formatGrowth({exercise, previousExercise}) {
  const [volume, previousVolume] = [exercise, previousExercise].map(({sets, reps, seconds}) =>
    t('training:exercise.volume', {sets, setLength: reps ?? formatSeconds(seconds)}).replaceAll(
      ' ',
      '\u00A0',
    ),
  );
  return t('season:growth', {name: getExerciseName(exercise.exerciseId), volume, previousVolume});
}
