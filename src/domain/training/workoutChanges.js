import {CodedError} from '../CodedError';
import {getEarlierDate, toLocalDate, toOffsetDateTime} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  chainChanges,
} from '../records/recordChanges';
import {requireRecord} from '../records/requireRecord';
import {clamp} from '../statistics';
import {addExercises, getWorkoutKind} from './exerciseEdits';
import {findSession, getWorkout, isPerformed} from './performedWorkouts';
import {findWorkoutConflict} from './workoutLimits';
import {getWorkoutDurationMin, getWorkoutStatus, isWorkout} from './workouts';

const CLEARED_RESULT_FIELDS = {durationMin: null, completedSetCount: null};

/**
 * Calls each of `builders` with `{snapshot, workout}` as the ones before it left them, and returns
 * all their changes. Throws if another phone has removed the workout.
 */
export function buildSequentialChanges(initialSnapshot, workoutId, builders) {
  return chainChanges(
    initialSnapshot,
    builders.map(
      buildChanges => snapshot =>
        buildChanges({snapshot, workout: requireWorkout(snapshot, workoutId)}),
    ),
  );
}

function requireWorkout(snapshot, workoutId) {
  return requireRecord(getWorkout(snapshot, workoutId), 'workouts', workoutId);
}

function validateExerciseCount(exercises) {
  const {maxItems} = fieldBounds.Session.exercises;
  if (exercises.length > maxItems) {
    throw new CodedError({
      code: 'too_many_exercises',
      message: `exercises has ${exercises.length} items; the maximum is ${maxItems}`,
    });
  }
}

const getStartFields = now => ({
  status: 'started',
  date: toLocalDate(now),
  startedAt: toOffsetDateTime(now),
});

/** Sets `fields` on the performed workout, which is first copied from the plan if it must be. */
export function buildPerformedChanges(snapshot, workout, fields) {
  const record = snapshot.getRecord('workouts', workout.id);
  if (record) {
    const date = fields.date ?? record.date;
    return [
      ...buildUpdateChanges('workouts', record, fields),
      ...workout.performedSets.flatMap(set => buildUpdateChanges('workoutSets', set, {date})),
    ];
  }
  const {date, kind, focus, status, exercises, durationMin} = workout;
  const {isLighter, isDeload, taper, volumeReductionPct} = workout;
  const plannedFields = {date, kind, focus, status, exercises, durationMin};
  const reductionFields = {isLighter, isDeload, taper, volumeReductionPct};
  return [
    buildCreateChange('workouts', workout.id, {...plannedFields, ...reductionFields, ...fields}),
  ];
}

const findSessionConflict = (snapshot, session) =>
  isWorkout(session) ? findWorkoutConflict({snapshot, workout: session, date: session.date}) : null;

function validateRestoredSession(snapshot, session) {
  const conflict = findSessionConflict(snapshot, session);
  if (conflict) {
    throw new CodedError({
      code: conflict,
      message: `The session of ${session.date} would break the rule ${conflict}`,
    });
  }
}

/** Sets `fields` on the session until the workout is started, and on its own record from then. */
export function buildWorkoutUpdateChanges({snapshot, workout, fields}) {
  validateExerciseCount(fields.exercises ?? []);
  if (workout.status === 'started' || workout.status === 'done') {
    const status = getWorkoutStatus({...workout, ...fields});
    return buildPerformedChanges(snapshot, workout, {...fields, status});
  }
  const session = snapshot.getRecord('sessions', workout.date);
  if (fields.status === 'planned' || fields.isReplaced === false) {
    validateRestoredSession(snapshot, session);
  }
  const exercises = fields.exercises?.map(({key: _key, ...exercise}) => exercise);
  // Editing the exercises of a replacement makes it the planned workout.
  const {kind, focus} = workout;
  const editedFields = {exercises, kind, focus, isReplaced: null, isEdited: true};
  return buildUpdateChanges('sessions', session, {...fields, ...(exercises && editedFields)});
}

/** Dates the workout `now`, unless it has sets. */
export function buildWorkoutStartChanges({snapshot, workout, now}) {
  return isPerformed(workout) ? [] : buildPerformedChanges(snapshot, workout, getStartFields(now));
}

/** Ends the workout with the sets that it has. One planned for a later day is dated `now`. */
export function buildWorkoutDoneChanges({snapshot, workout, now}) {
  const today = toLocalDate(now);
  return buildPerformedChanges(snapshot, workout, {
    status: 'done',
    date: getEarlierDate(workout.date, today),
    durationMin: clampDuration(getWorkoutDurationMin(workout)),
  });
}

export function clampDuration(durationMin) {
  const {min, max} = fieldBounds.PerformedWorkout.durationMin;
  return clamp(Math.round(durationMin), min, max);
}

/**
 * Deletes the performed workout and its sets. Its session, if any, is planned again, or skipped if
 * it would now break a rule.
 */
export function buildWorkoutDeleteChanges({snapshot, workout}) {
  const session = findSession(snapshot, workout.id);
  const hasRecord = Boolean(snapshot.getRecord('workouts', workout.id));
  const deleteChanges = [
    ...workout.performedSets.map(set => buildDeleteChange('workoutSets', set.id)),
    ...(hasRecord ? [buildDeleteChange('workouts', workout.id)] : []),
  ];
  if (!session) {
    return deleteChanges;
  }
  const status = findSessionConflict(snapshot.applyChanges(deleteChanges), session)
    ? 'skipped'
    : 'planned';
  return [
    ...deleteChanges,
    ...buildUpdateChanges('sessions', session, {...CLEARED_RESULT_FIELDS, status}),
  ];
}

/** Starts a workout of the rider's own with `exerciseIds`. */
export function buildOwnWorkoutChanges({workoutId, exerciseIds, now}) {
  const exercises = addExercises({exercises: []}, exerciseIds);
  validateExerciseCount(exercises);
  const fields = {...getStartFields(now), kind: getWorkoutKind(exerciseIds), exercises};
  return [buildCreateChange('workouts', workoutId, fields)];
}

/** Starts a workout with the exercises of `workout`, at full volume. */
export function buildRepeatedWorkoutChanges({workoutId, workout, now}) {
  const {kind, focus} = workout;
  const exercises = workout.exercises.map(({isSkipped: _isSkipped, ...exercise}) => exercise);
  return [
    buildCreateChange('workouts', workoutId, {...getStartFields(now), kind, focus, exercises}),
  ];
}
