import {PLANK, SQUATS} from '../../../test/trainingRecords';
import {
  advanceProgress,
  completeSet,
  createProgress,
  extendRest,
  getWorkoutResult,
  isProgressValid,
  skipExercise,
  startWorkTimer,
  togglePause,
  undoStep,
} from './workoutProgress';

const SIDE_PLANK = {exerciseId: 'side_plank', sets: 2, seconds: 30, restSec: 60};
const INTERVALS = {exerciseId: 'high_knees', sets: 3, seconds: 30, restSec: 45};

/** Each step is an action, or a number of seconds that elapse. */
function runSteps(exercises, ...steps) {
  return steps.reduce(
    (progress, step) =>
      typeof step === 'number'
        ? advanceProgress(progress, exercises, progress.updatedAt + step * 1000)
        : step(progress, exercises),
    createProgress({planId: 'plan-1', exercises, now: 0}),
  );
}

describe('rest', () => {
  it('has 30 s of 90 s left after 60 s', () => {
    expect(runSteps([SQUATS], completeSet, 60).timers).toEqual([
      {phase: 'rest', durationMs: 90_000, remainingMs: 30_000},
    ]);
  });

  it('waits for the rider after it expires', () => {
    expect(runSteps([SQUATS], completeSet, 600)).toMatchObject({
      timers: [],
      completedSetCounts: [1],
    });
  });

  it('does not run while paused', () => {
    const {timers} = runSteps([SQUATS], completeSet, 10, togglePause, 500, togglePause, 10);
    expect(timers[0].remainingMs).toBe(70_000);
  });

  it('extends by 15 s', () => {
    expect(runSteps([SQUATS], completeSet, 60, extendRest).timers[0].remainingMs).toBe(45_000);
  });

  it('does not grow when the clock is set back', () => {
    expect(runSteps([SQUATS], completeSet, -3600).timers[0].remainingMs).toBe(90_000);
  });

  it('is omitted after the last set', () => {
    expect(runSteps([PLANK], completeSet).timers).toEqual([]);
  });
});

describe('a timed set', () => {
  it('completes on expiry and carries the remaining time into the rest', () => {
    expect(runSteps([PLANK, SQUATS], startWorkTimer, 55)).toMatchObject({
      completedSetCounts: [1, 0],
      timers: [{phase: 'rest', remainingMs: 20_000}],
    });
  });

  it('times each side separately', () => {
    expect(runSteps([SIDE_PLANK], startWorkTimer, 40).timers).toMatchObject([
      {phase: 'second_side', remainingMs: 30_000},
    ]);
  });

  it('starts the next cardio interval after the rest', () => {
    expect(runSteps([INTERVALS], startWorkTimer, 90).timers).toMatchObject([
      {phase: 'work', remainingMs: 20_000},
    ]);
  });

  it('does not start the next exercise after the last interval', () => {
    expect(runSteps([INTERVALS, PLANK], startWorkTimer, 3600).completedSetCounts).toEqual([3, 0]);
  });
});

describe('undoStep', () => {
  it.each([
    ['a set', [completeSet], 0],
    ['the last set of an exercise', [completeSet, completeSet], 1],
    ['a skip and keeps the sets before it', [completeSet, skipExercise], 1],
  ])('reverts %s', (_, steps, expectedSetCount) => {
    expect(runSteps([SQUATS, PLANK], ...steps, undoStep)).toMatchObject({
      exerciseIndex: 0,
      completedSetCounts: [expectedSetCount, 0],
      timers: [],
    });
  });
});

it('counts at most five minutes of a break as workout time', () => {
  const progress = runSteps([{...SQUATS, restSec: 60}], completeSet, 7200, completeSet, 600);
  expect(getWorkoutResult(progress)).toEqual({
    status: 'done',
    durationMin: 6,
    completedSetCount: 2,
  });
});

it('rejects progress from a superseded plan', () => {
  expect(isProgressValid(runSteps([SQUATS]), {planId: 'plan-2', status: 'planned'})).toBe(false);
});
