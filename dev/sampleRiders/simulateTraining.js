import {addDays, getWeekStart, listDates} from '../../src/domain/dates';
import {getProfile} from '../../src/domain/profile';
import {createNextSet, getSuggestion} from '../../src/domain/strength/suggestions';
import {getMinLoadKg} from '../../src/domain/strength/weights';
import {getCatalogEntry} from '../../src/domain/training/exercises';
import {buildPlanRequest} from '../../src/domain/training/planRequest';
import {buildSetChanges} from '../../src/domain/training/setChanges';
import {getTrainingDay} from '../../src/domain/training/trainingDays';
import {buildPlanChanges} from '../../src/domain/training/trainingPlan';
import {
  buildSequentialChanges,
  buildWorkoutStartChanges,
} from '../../src/domain/training/workoutChanges';
import {
  findCurrentExercise,
  getWorkoutDurationMin,
  getWorkoutTotals,
  listExerciseResults,
} from '../../src/domain/training/workouts';
import {getUnits} from '../../src/domain/units';

const MISSED_WORKOUT_PROBABILITY = 0.15;
const HARD_SET_PROBABILITY = 0.12;
/** The load of a first attempt, as a multiple of the empty bar or the lightest weight. */
const FIRST_LOAD_RATIOS = {barbell: 3, dumbbell: 6, kettlebell: 4, sandbag: 5};
const FIRST_GRIP_LOAD_RATIO = 3;

async function generatePlan({snapshot, api, date}) {
  const endDate = addDays(getWeekStart(date), 6);
  const request = buildPlanRequest({snapshot, today: date, endDate});
  const response = await api.post('/ai/plan', {body: {...request, source: 'template'}});
  const now = new Date(`${date}T00:00`);
  return snapshot.applyChanges(
    buildPlanChanges({snapshot, request, response, planId: `sample-plan-${date}`, now}),
  );
}

function getFirstLoadKg(exerciseId, units) {
  const entry = getCatalogEntry(exerciseId);
  const ratio = exerciseId.endsWith('_curl')
    ? FIRST_GRIP_LOAD_RATIO
    : FIRST_LOAD_RATIOS[entry.equipment];
  return entry.weightCount ? ratio * getMinLoadKg(entry, units) : null;
}

/** Logs the next set of `workout` as the app suggests it. */
function buildNextSetChanges({snapshot, workout, elapsedMs, random}) {
  const units = getUnits(getProfile(snapshot).unitSystem);
  const exercise = findCurrentExercise(listExerciseResults(workout));
  const suggestion = getSuggestion({snapshot, workout, exercise, date: workout.date, units});
  const set = createNextSet(exercise, suggestion);
  const values = {
    loadKg: set.loadKg ?? getFirstLoadKg(exercise.exerciseId, units),
    isHard: suggestion && random() < HARD_SET_PROBABILITY ? true : null,
  };
  return buildSetChanges({snapshot, workout, set: {...set, ...values}, elapsedMs});
}

function performWorkout({snapshot, workout, random}) {
  const elapsedMs = (getWorkoutDurationMin(workout) + 4 * random()) * 60_000;
  const builders = [
    state => buildWorkoutStartChanges({...state, now: new Date(`${workout.date}T18:00`)}),
    ...Array(getWorkoutTotals(workout).setCount).fill(state =>
      buildNextSetChanges({...state, elapsedMs, random}),
    ),
  ];
  return snapshot.applyChanges(buildSequentialChanges(snapshot, workout.id, builders));
}

/**
 * Resolves to `snapshot` with a template plan for each week from `startDate` and a new one `today`.
 * The workouts before `today` are performed, except for some cardio.
 */
export async function simulateTraining({snapshot: initialSnapshot, api, startDate, today, random}) {
  let snapshot = initialSnapshot;
  for (const date of listDates(startDate, today)) {
    if (date === getWeekStart(date) || date === today) {
      snapshot = await generatePlan({snapshot, api, date});
    }
    const {workout} = getTrainingDay(snapshot, date);
    const isMissed =
      workout?.kind === 'cardio' &&
      date < addDays(today, -7) &&
      random() < MISSED_WORKOUT_PROBABILITY;
    if (workout && date < today && !isMissed) {
      snapshot = performWorkout({snapshot, workout, random});
    }
  }
  return snapshot;
}
