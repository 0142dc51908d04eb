// The timers and elapsed time of a guided workout as of the timestamp `updatedAt`. Nothing counts
// down: the current state is `advanceClock(clock, now)`, so a locked phone or a restart loses no
// time. `timers` is a queue whose first entry runs. A timer with a `set` completes it on expiry,
// which moves it to `expiredSets` until it is saved.
import {MINUTE_MS} from '../dates';
import {getCatalogEntry} from './exercises';
import {findCurrentExercise, listExerciseResults} from './workouts';

export const REST_EXTENSION_SEC = 15;
const TRANSITION_SEC = 5;
const TRANSITION_PHASES = ['preparation', 'side_change'];
// A longer gap with no timer running is a break, not workout time.
const MAX_IDLE_MS = 300_000;
// iOS keeps at most 64 pending notifications, and reminders take 42.
const MAX_ALERT_COUNT = 20;

export function createClock({workout, now}) {
  return {
    workoutId: workout.id,
    timers: [],
    expiredSets: [],
    isPaused: false,
    elapsedMs: (workout.durationMin ?? 0) * MINUTE_MS,
    updatedAt: now,
  };
}

function createTimer(phase, seconds, set) {
  return {phase, durationMs: seconds * 1000, remainingMs: seconds * 1000, set};
}

const createRestTimers = ({restSec}) => (restSec > 0 ? [createTimer('rest', restSec)] : []);

function createWorkTimers(set) {
  return getCatalogEntry(set.exerciseId).isPerSide
    ? [
        createTimer('first_side', set.seconds),
        createTimer('side_change', TRANSITION_SEC),
        createTimer('second_side', set.seconds, set),
      ]
    : [createTimer('work', set.seconds, set)];
}

/** The rest after `set` and, since they continue without a tap, the remaining cardio intervals. */
function createFollowingTimers({exercise, set, isLastExercise}) {
  const remainingCount = exercise.sets - exercise.performedSets.length - 1;
  const isInterval = getCatalogEntry(exercise.exerciseId).category === 'cardio';
  const intervals = Array.from({length: isInterval ? remainingCount : 0}, (_, index) => [
    ...createRestTimers(exercise),
    ...createWorkTimers({...set, number: set.number + index + 1}),
  ]);
  const isWorkoutOver = isLastExercise && intervals.length === remainingCount;
  return [...intervals.flat(), ...(isWorkoutOver ? [] : createRestTimers(exercise))];
}

const setTimers = (clock, timers) => ({...clock, timers, isPaused: false});

/** Times a set. `step` is `{exercise, set, isLastExercise}`, with the exercise's result so far. */
export function startWork(clock, step) {
  return setTimers(clock, [
    createTimer('preparation', TRANSITION_SEC),
    ...createWorkTimers(step.set),
    ...createFollowingTimers(step),
  ]);
}

/** Starts the rest after the set of `step`. */
export function startRest(clock, step) {
  return setTimers(clock, createFollowingTimers(step));
}

export function stopTimers(clock) {
  return setTimers(clock, []);
}

export function endRest(clock) {
  return clock.timers[0]?.phase === 'rest' ? setTimers(clock, clock.timers.slice(1)) : clock;
}

export function extendRest(clock) {
  const timers = clock.timers.map((timer, index) => {
    const addedMs = index === 0 && timer.phase === 'rest' ? REST_EXTENSION_SEC * 1000 : 0;
    const {durationMs, remainingMs} = timer;
    return {...timer, durationMs: durationMs + addedMs, remainingMs: remainingMs + addedMs};
  });
  return {...clock, timers};
}

export function togglePause(clock) {
  return {...clock, isPaused: !clock.isPaused && clock.timers.length > 0};
}

/** Returns the set that the running timers will complete next, if any. */
export function findTimedSet(clock) {
  return clock.timers.find(timer => timer.set)?.set;
}

/** Returns `set` with the seconds held so far, if the rider ends it while its timer runs. */
export function applyHeldTime(set, {timers: [timer]}) {
  const isWorking = timer && timer.phase !== 'rest' && !TRANSITION_PHASES.includes(timer.phase);
  return isWorking
    ? {...set, seconds: Math.max(1, Math.round((timer.durationMs - timer.remainingMs) / 1000))}
    : set;
}

function applyElapsedTime(clock, durationMs) {
  const [timer, ...queuedTimers] = clock.timers;
  if (clock.isPaused) {
    return clock;
  }
  if (!timer) {
    return {...clock, elapsedMs: clock.elapsedMs + Math.min(durationMs, MAX_IDLE_MS)};
  }
  if (durationMs < timer.remainingMs) {
    return {
      ...clock,
      elapsedMs: clock.elapsedMs + durationMs,
      timers: [{...timer, remainingMs: timer.remainingMs - durationMs}, ...queuedTimers],
    };
  }
  const elapsedMs = clock.elapsedMs + timer.remainingMs;
  const expiredSets = [...clock.expiredSets, ...(timer.set ? [{set: timer.set, elapsedMs}] : [])];
  return applyElapsedTime(
    {...clock, elapsedMs, expiredSets, timers: queuedTimers},
    durationMs - timer.remainingMs,
  );
}

/** Returns the state at the timestamp `now`. */
export function advanceClock(clock, now) {
  return {...applyElapsedTime(clock, Math.max(0, now - clock.updatedAt)), updatedAt: now};
}

/** Removes the expired sets that `savedClock`, an earlier state of `clock`, also has. */
export function removeExpiredSets(clock, savedClock) {
  const expiredSets = clock.expiredSets.filter(({elapsedMs}) => elapsedMs > savedClock.elapsedMs);
  return {...clock, expiredSets};
}

/**
 * Follows a change to `workout` from outside the guided mode. Returns null if it was reset or
 * deleted, stopped timers if it ended or its timed exercise is no longer next, else `clock` itself.
 */
export function reconcileClock(clock, workout) {
  if (workout?.status !== 'started' && workout?.status !== 'done') {
    return null;
  }
  const timedSet = findTimedSet(clock);
  const isObsolete =
    workout.status === 'done' ||
    (timedSet && timedSet.exerciseKey !== findCurrentExercise(listExerciseResults(workout))?.key);
  return isObsolete && clock.timers.length > 0 ? stopTimers(clock) : clock;
}

/** Lists the end of each queued rest and work timer as `{phase, timestampMs}`. */
export function listTimerAlerts({timers, isPaused, updatedAt}) {
  let timestampMs = updatedAt;
  const alerts = timers.map(({phase, remainingMs}) => {
    timestampMs += remainingMs;
    return {phase, timestampMs};
  });
  return isPaused
    ? []
    : alerts.filter(({phase}) => !TRANSITION_PHASES.includes(phase)).slice(0, MAX_ALERT_COUNT);
}
