// The state of a guided workout as of its `updatedAt` timestamp. Nothing counts down: the current
// state is `advanceProgress(stored, exercises, now)`, so a locked phone or a restart loses no time.
// `timers` is a queue whose first entry runs. Actions take and return an advanced state.
import {sumValues} from '../statistics';
import {getCatalogEntry} from './exercises';

export const REST_EXTENSION_SEC = 15;
const TRANSITION_SEC = 5;
// A longer gap with no timer running is a break, not workout time.
const MAX_IDLE_MS = 300_000;

export function createProgress({planId, exercises, now}) {
  return {
    planId,
    exerciseIndex: 0,
    completedSetCounts: exercises.map(() => 0),
    timers: [],
    isPaused: false,
    elapsedMs: 0,
    updatedAt: now,
  };
}

/** Whether `progress` belongs to `workout`, which a regenerated plan replaces on the same date. */
export function isProgressValid(progress, workout) {
  return workout?.status === 'planned' && progress?.planId === workout.planId;
}

export function isWorkoutFinished(progress, exercises) {
  return progress.exerciseIndex >= exercises.length;
}

export function countCompletedSets(progress) {
  return sumValues(progress.completedSetCounts);
}

function createTimer(phase, seconds) {
  return {phase, durationMs: seconds * 1000, remainingMs: seconds * 1000};
}

function createWorkTimers({exerciseId, seconds}) {
  return getCatalogEntry(exerciseId).isPerSide
    ? [
        createTimer('first_side', seconds),
        createTimer('side_change', TRANSITION_SEC),
        createTimer('second_side', seconds),
      ]
    : [createTimer('work', seconds)];
}

const setTimers = (progress, timers) => ({...progress, timers, isPaused: false});

function setCompletedSetCount(progress, exerciseIndex, setCount) {
  const completedSetCounts = [...progress.completedSetCounts];
  completedSetCounts[exerciseIndex] = setCount;
  return {...progress, completedSetCounts};
}

/** Returns the 1-based number of the set to do. The lighter version can lower `sets` midway. */
export function getSetNumber({exerciseIndex, completedSetCounts}, exercises) {
  return Math.min(completedSetCounts[exerciseIndex] + 1, exercises[exerciseIndex].sets);
}

export function startWorkTimer(progress, exercises) {
  const workTimers = createWorkTimers(exercises[progress.exerciseIndex]);
  return setTimers(progress, [createTimer('preparation', TRANSITION_SEC), ...workTimers]);
}

/** Counts the set and starts its rest. Cardio intervals then continue without a tap. */
export function completeSet(progress, exercises) {
  const exercise = exercises[progress.exerciseIndex];
  const setNumber = getSetNumber(progress, exercises);
  const isLastSet = setNumber === exercise.sets;
  const nextProgress = {
    ...setCompletedSetCount(progress, progress.exerciseIndex, setNumber),
    exerciseIndex: progress.exerciseIndex + (isLastSet ? 1 : 0),
  };
  const hasRest = exercise.restSec > 0 && !isWorkoutFinished(nextProgress, exercises);
  const hasNextInterval = !isLastSet && getCatalogEntry(exercise.exerciseId).category === 'cardio';
  return setTimers(nextProgress, [
    ...(hasRest ? [createTimer('rest', exercise.restSec)] : []),
    ...(hasNextInterval ? createWorkTimers(exercise) : []),
  ]);
}

export function endRest(progress) {
  const isResting = progress.timers[0]?.phase === 'rest';
  return isResting ? setTimers(progress, progress.timers.slice(1)) : progress;
}

export function extendRest(progress) {
  const extensionMs = REST_EXTENSION_SEC * 1000;
  const timers = progress.timers.map(({phase, durationMs, remainingMs}) => {
    const addedMs = phase === 'rest' ? extensionMs : 0;
    return {phase, durationMs: durationMs + addedMs, remainingMs: remainingMs + addedMs};
  });
  return {...progress, timers};
}

export function togglePause(progress) {
  return {...progress, isPaused: !progress.isPaused && progress.timers.length > 0};
}

export function skipExercise(progress) {
  return setTimers({...progress, exerciseIndex: progress.exerciseIndex + 1}, []);
}

export function canUndoStep(progress) {
  return progress.exerciseIndex > 0 || countCompletedSets(progress) > 0;
}

/** Takes back the last completed set or skipped exercise. */
export function undoStep(progress, exercises) {
  const {exerciseIndex, completedSetCounts} = progress;
  if (completedSetCounts[exerciseIndex] > 0) {
    const setCount = completedSetCounts[exerciseIndex] - 1;
    return setTimers(setCompletedSetCount(progress, exerciseIndex, setCount), []);
  }
  const previous = {...progress, exerciseIndex: Math.max(0, exerciseIndex - 1)};
  const setCount = getSetNumber(previous, exercises) - 1;
  return setTimers(setCompletedSetCount(previous, previous.exerciseIndex, setCount), []);
}

function applyElapsedTime(progress, exercises, durationMs) {
  const [timer, ...queuedTimers] = progress.timers;
  if (progress.isPaused || isWorkoutFinished(progress, exercises)) {
    return progress;
  }
  if (!timer) {
    return {...progress, elapsedMs: progress.elapsedMs + Math.min(durationMs, MAX_IDLE_MS)};
  }
  if (durationMs < timer.remainingMs) {
    return {
      ...progress,
      elapsedMs: progress.elapsedMs + durationMs,
      timers: [{...timer, remainingMs: timer.remainingMs - durationMs}, ...queuedTimers],
    };
  }
  const expired = {
    ...progress,
    elapsedMs: progress.elapsedMs + timer.remainingMs,
    timers: queuedTimers,
  };
  const isSetComplete = timer.phase !== 'rest' && queuedTimers.length === 0;
  return applyElapsedTime(
    isSetComplete ? completeSet(expired, exercises) : expired,
    exercises,
    durationMs - timer.remainingMs,
  );
}

/** Returns the state at the timestamp `now`. */
export function advanceProgress(progress, exercises, now) {
  const durationMs = Math.max(0, now - progress.updatedAt);
  return {...applyElapsedTime(progress, exercises, durationMs), updatedAt: now};
}

/** Returns the Session fields that record a finished guided workout. */
export function getWorkoutResult(progress) {
  return {
    status: 'done',
    durationMin: Math.max(1, Math.round(progress.elapsedMs / 60_000)),
    completedSetCount: countCompletedSets(progress),
  };
}
