import {toOffsetDateTime} from '../../src/domain/dates';
import {addExerciseKeys} from '../../src/domain/training/exerciseEdits';
import {getCatalogEntry, getSetLength} from '../../src/domain/training/exercises';
import {getSessionWorkoutId} from '../../src/domain/training/performedWorkouts';
import {estimateDurationMin} from '../../src/domain/training/workouts';

/** `[best, step]` in kg for a weighted exercise, else in its reps or seconds. */
const PROGRESSIONS = {
  barbell_deadlift: [110, 5],
  barbell_bench_press: [70, 2.5],
  goblet_squat: [32, 2],
  farmer_carry: [32, 2],
  pull_up: [9, 1],
  attack_position_hold: [65, 5],
  side_plank: [50, 5],
};
// Steps below the best, by weeks before today. Earlier history repeats the cycle one step lower.
const STEP_COUNTS = [0, 1, 1, 2, 2, 2, 3, 3, 4, 4, 5, 5];
const MISSED_WEEK_INDEX = 3;

function createSetValues({exercise, number, weekIndex}) {
  const {measure, weightCount} = getCatalogEntry(exercise.exerciseId);
  const [best, step] = PROGRESSIONS[exercise.exerciseId] ?? [getSetLength(exercise), 0];
  const cycleIndex = Math.max(0, weekIndex - 1);
  const stepCount = STEP_COUNTS[cycleIndex] ?? STEP_COUNTS[cycleIndex % STEP_COUNTS.length] + 1;
  const value = best - step * stepCount;
  if (!weightCount) {
    return {[measure]: value, targetLength: value};
  }
  const targetLength = getSetLength(exercise);
  const isMissed = weekIndex === MISSED_WEEK_INDEX && number === exercise.sets;
  return {loadKg: value, [measure]: targetLength - Number(isMissed), targetLength};
}

/** Returns the records of `session` as done, `weekIndex` weeks before today. */
export function createPerformedWorkout(session, weekIndex) {
  const {date, kind, focus, taper, volumeReductionPct} = session;
  const workoutId = getSessionWorkoutId(date);
  const exercises = addExerciseKeys(session.exercises);
  const fields = {
    date,
    kind,
    focus,
    taper,
    volumeReductionPct,
    exercises,
    status: 'done',
    startedAt: toOffsetDateTime(`${date}T18:00`),
    durationMin: estimateDurationMin(exercises) + (weekIndex % 4),
  };
  const createSet = (exercise, number) => ({
    collection: 'workoutSets',
    id: `${workoutId}:${exercise.key}:${number}`,
    fields: {
      date,
      workoutId,
      exerciseKey: exercise.key,
      exerciseId: exercise.exerciseId,
      number,
      ...createSetValues({exercise, number, weekIndex}),
    },
  });
  return [
    {collection: 'workouts', id: workoutId, fields},
    ...exercises.flatMap(exercise =>
      Array.from({length: exercise.sets}, (_, index) => createSet(exercise, index + 1)),
    ),
  ];
}
