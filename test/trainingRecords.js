// Builders for plans and sessions. `dayOffset` counts days from today, as in rideRecords.js.
import {createProfileRecord} from '../dev/history/sampleProfile';
import {addDays, toLocalDate} from '../src/domain/dates';
import {addExerciseKeys} from '../src/domain/training/exerciseEdits';
import {getPlanSettings} from '../src/domain/training/trainingPlan';
import {buildRide} from './rideRecords';

export const SQUATS = {
  exerciseId: 'bodyweight_squat',
  block: 'main',
  sets: 2,
  reps: 10,
  restSec: 90,
};
export const PLANK = {exerciseId: 'plank', block: 'main', sets: 1, seconds: 40, restSec: 30};
export const DEADLIFTS = {
  exerciseId: 'barbell_deadlift',
  block: 'main',
  sets: 2,
  reps: 5,
  restSec: 120,
};
export const REST_DAY = {kind: 'rest', focus: null, exercises: []};

export function getOffsetDate(dayOffset) {
  return addDays(toLocalDate(Date.now()), dayOffset);
}

export function buildPlan(dayOffset, overrides) {
  const weekStart = getOffsetDate(dayOffset);
  const fields = {
    createdAt: `${weekStart}T00:00:00Z`,
    weekStart,
    endDate: addDays(weekStart, 6),
    status: 'active',
    source: 'ai',
    raceDates: [],
    settings: getPlanSettings(createProfileRecord().fields),
    ...overrides,
  };
  return {collection: 'plans', id: 'plan-1', fields};
}

export function buildSession(dayOffset, overrides) {
  const date = getOffsetDate(dayOffset);
  const fields = {
    date,
    planId: 'plan-1',
    kind: 'strength',
    focus: 'full_body',
    taper: false,
    status: 'planned',
    exercises: [SQUATS, PLANK],
    ...overrides,
  };
  return {collection: 'sessions', id: date, fields};
}

/** The performed workout of that day's session. */
export function buildWorkout(dayOffset, {exercises = [SQUATS, PLANK], ...overrides} = {}) {
  const date = getOffsetDate(dayOffset);
  const fields = {
    date,
    kind: 'strength',
    focus: 'full_body',
    status: 'done',
    durationMin: 40,
    exercises: addExerciseKeys(exercises),
    ...overrides,
  };
  return {collection: 'workouts', id: `session:${date}`, fields};
}

/** A workout of one `exercise`, and a set for each of `setValues`, such as `{loadKg, reps}`. */
export function buildLiftRecords(dayOffset, exercise, setValues, overrides) {
  const workout = buildWorkout(dayOffset, {exercises: [exercise], ...overrides});
  const {exerciseId} = exercise;
  const sharedFields = {
    date: workout.fields.date,
    workoutId: workout.id,
    exerciseKey: exerciseId,
    exerciseId,
  };
  const sets = setValues.map((values, index) => ({
    collection: 'workoutSets',
    id: `${workout.id}:${exerciseId}:${index + 1}`,
    fields: {...sharedFields, number: index + 1, ...values},
  }));
  return [workout, ...sets];
}

/** Both sets of DEADLIFTS, completed at `loadKg`. */
export function buildDeadliftRecords(dayOffset, loadKg) {
  return buildLiftRecords(dayOffset, DEADLIFTS, [
    {loadKg, reps: 5},
    {loadKg, reps: 5},
  ]);
}

export function buildRace(dayOffset, overrides) {
  return buildRide(dayOffset, {type: 'race', name: 'Black Ridge Extreme', ...overrides});
}
