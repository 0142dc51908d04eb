// A `workouts` record is training that the rider started or did, and each of its sets is a
// `workoutSets` record. One that performs a planned session has that session's date in its id, so
// two phones that both mark it done share one record.
import {addDays, HOUR_MS, toLocalDate} from '../dates';
import {listInjuredAreas} from '../season/injuries';
import {addExerciseKeys} from './exerciseEdits';
import {isExerciseSafe} from './exercises';
import {
  getExerciseBlock,
  getRecoveryWorkout,
  getWorkoutDurationMin,
  getWorkoutStatus,
  isWorkout,
} from './workouts';

const SESSION_ID_PREFIX = 'session:';
const MOVE_SEARCH_DAY_COUNT = 14;
const RESUME_WINDOW_MS = 6 * HOUR_MS;

export function getSessionWorkoutId(sessionDate) {
  return SESSION_ID_PREFIX + sessionDate;
}

export function isOwnWorkout(workoutId) {
  return !workoutId.startsWith(SESSION_ID_PREFIX);
}

/** Returns the session that `workoutId` performs, or undefined if it has none. */
export function findSession(snapshot, workoutId) {
  return isOwnWorkout(workoutId)
    ? undefined
    : snapshot.listOnDate('sessions', workoutId.slice(SESSION_ID_PREFIX.length))[0];
}

/**
 * Two phones that move one workout to different days leave two sessions with one `moveOriginId`.
 * Only the started one counts, or else the later move.
 */
export function isDuplicateMove(snapshot, session) {
  if (!session.moveOriginId) {
    return false;
  }
  const {date, moveOriginId} = session;
  const copies = snapshot
    .listBetween(
      'sessions',
      addDays(date, -MOVE_SEARCH_DAY_COUNT),
      addDays(date, MOVE_SEARCH_DAY_COUNT),
    )
    .filter(other => other.moveOriginId === moveOriginId)
    .sort((first, second) => Date.parse(first.movedAt) - Date.parse(second.movedAt));
  const isStarted = copy => snapshot.getRecord('workouts', getSessionWorkoutId(copy.date));
  return !isStarted(session) && (copies.find(isStarted) ?? copies.at(-1)).date !== date;
}

/** Format 1 has no `workouts`: it marks the session itself as done. */
const isDoneSession = session => session.status === 'done' && isWorkout(session);

function toSessionWorkout(session) {
  const workout = session.isReplaced ? getRecoveryWorkout(session) : session;
  return {
    ...workout,
    id: getSessionWorkoutId(session.date),
    exercises: addExerciseKeys(workout.exercises),
    durationMin: isDoneSession(session) ? getWorkoutDurationMin(workout) : undefined,
    performedSets: [],
  };
}

/** Returns `workout` without the exercises that load an injury, or undefined if no main one is left. */
function removeUnsafeExercises(snapshot, workout) {
  const injuredAreas = listInjuredAreas(snapshot, workout.date);
  if (workout.status === 'done' || injuredAreas.length === 0) {
    return workout;
  }
  const exercises = workout.exercises.filter(({exerciseId}) =>
    isExerciseSafe(exerciseId, injuredAreas),
  );
  const hasMainWork = exercises.some(exercise => getExerciseBlock(exercise) === 'main');
  return hasMainWork ? {...workout, exercises} : undefined;
}

/** A set's date differs from its workout's after a phone that lacked the set dated the workout. */
function listPerformedSets(snapshot, workoutId) {
  return snapshot
    .listChildren('workoutSets', workoutId)
    .sort((first, second) => first.number - second.number);
}

/**
 * Returns the performed workout, else the planned one, else undefined. Both have `performedSets`,
 * a `key` on each exercise, and a `status` of 'planned', 'skipped', 'started' or 'done'.
 */
export function getWorkout(snapshot, workoutId) {
  const record = snapshot.getRecord('workouts', workoutId);
  const session = findSession(snapshot, workoutId);
  if (!record) {
    return isWorkout(session) && !isDuplicateMove(snapshot, session)
      ? removeUnsafeExercises(snapshot, toSessionWorkout(session))
      : undefined;
  }
  const performedSets = listPerformedSets(snapshot, workoutId);
  // The stored status can be 'started' with no set left, as after a merge of two phones' changes.
  const status = getWorkoutStatus({...record, performedSets});
  return {...record, status, performedSets, completedSetCount: session?.completedSetCount};
}

/** A workout has a duration from its first set on. */
export function isPerformed(workout) {
  return workout.durationMin !== undefined;
}

/** A started workout can be resumed on its day, and past midnight for six hours from its start. */
function isResumable({status, date, startedAt}, now) {
  return (
    status === 'started' &&
    (date === toLocalDate(now) || now - Date.parse(startedAt) < RESUME_WINDOW_MS)
  );
}

export function findResumableWorkout(snapshot, now) {
  const today = toLocalDate(now);
  return snapshot
    .listBetween('workouts', addDays(today, -1), today)
    .map(({id}) => getWorkout(snapshot, id))
    .filter(workout => isResumable(workout, now))
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
    .at(-1);
}

/** Returns `workout` as done if the rider logged sets and can no longer resume it. */
export function applyResumeTimeout(workout, now) {
  return isPerformed(workout) && !isResumable(workout, now)
    ? {...workout, status: 'done'}
    : workout;
}

/**
 * Lists the training that took place, oldest first, as `{id, date, kind, durationMin, focus?,
 * activity?, effort?}`. An unfinished workout counts from its first set, with its minutes so far.
 */
export function listPerformedWorkouts(snapshot, startDate, endDate) {
  const sessionWorkouts = snapshot
    .listBetween('sessions', startDate, endDate)
    .filter(isDoneSession)
    .map(toSessionWorkout)
    .filter(({id}) => !snapshot.getRecord('workouts', id));
  return [
    ...snapshot.listBetween('workouts', startDate, endDate).filter(isPerformed),
    ...sessionWorkouts,
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/** Returns the date of the latest performed workout up to `today`, or null. */
export function findLastWorkoutDate({workouts, sessions, today}) {
  const dates = [
    workouts.findLast(workout => isPerformed(workout) && workout.date <= today),
    sessions.findLast(session => isDoneSession(session) && session.date <= today),
  ].flatMap(record => record?.date ?? []);
  return dates.sort().at(-1) ?? null;
}
