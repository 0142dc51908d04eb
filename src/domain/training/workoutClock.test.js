import {PLANK, SQUATS} from '../../../test/trainingRecords';
import {
  advanceClock,
  applyHeldTime,
  createClock,
  extendRest,
  listTimerAlerts,
  startRest,
  startWork,
  togglePause,
} from './workoutClock';

const SIDE_PLANK = {exerciseId: 'side_plank', sets: 2, seconds: 30, restSec: 60};
const INTERVALS = {exerciseId: 'high_knees', sets: 3, seconds: 30, restSec: 45};

/** Each step is an action on the first set of a workout's only exercise, or seconds that elapse. */
function runSteps(exercise, ...steps) {
  const clockStep = {
    exercise: {...exercise, performedSets: []},
    set: {exerciseId: exercise.exerciseId, number: 1, seconds: exercise.seconds},
    isLastExercise: true,
  };
  return steps.reduce(
    (clock, step) =>
      typeof step === 'number'
        ? advanceClock(clock, clock.updatedAt + step * 1000)
        : step(clock, clockStep),
    createClock({workout: {id: 'workout-1'}, now: 0}),
  );
}

describe('rest', () => {
  it.each([
    ['has 30 s of 90 s left after 60 s', [60], 30_000],
    ['does not run while paused', [10, togglePause, 500, togglePause, 10], 70_000],
    ['extends by 15 s', [60, extendRest], 45_000],
    ['does not grow when the clock is set back', [-3600], 90_000],
  ])('%s', (_name, steps, expectedMs) => {
    expect(runSteps(SQUATS, startRest, ...steps).timers).toMatchObject([
      {phase: 'rest', remainingMs: expectedMs},
    ]);
  });

  it('waits for the rider after it expires', () => {
    expect(runSteps(SQUATS, startRest, 600)).toMatchObject({timers: [], expiredSets: []});
  });

  it('is omitted after the last set', () => {
    expect(runSteps(PLANK, startRest).timers).toEqual([]);
  });
});

describe('a timed set', () => {
  it('completes on expiry and carries the remaining time into the rest', () => {
    expect(runSteps({...PLANK, sets: 2}, startWork, 55)).toMatchObject({
      expiredSets: [{set: {number: 1, seconds: 40}, elapsedMs: 45_000}],
      timers: [{phase: 'rest', remainingMs: 20_000}],
    });
  });

  it('has the seconds held if it ends early', () => {
    expect(applyHeldTime({seconds: 40}, runSteps(PLANK, startWork, 30))).toEqual({seconds: 25});
  });

  it('times each side separately', () => {
    expect(runSteps(SIDE_PLANK, startWork, 40).timers[0]).toMatchObject({
      phase: 'second_side',
      remainingMs: 30_000,
    });
  });

  it('runs every cardio interval without a tap', () => {
    const {expiredSets} = runSteps(INTERVALS, startWork, 3600);
    expect(expiredSets.map(({set}) => set.number)).toEqual([1, 2, 3]);
  });
});

it('counts at most five minutes of a break as workout time', () => {
  expect(runSteps(SQUATS, startRest, 7200).elapsedMs).toBe(390_000);
});

describe('listTimerAlerts', () => {
  it('lists the end of each interval and rest', () => {
    expect(listTimerAlerts(runSteps({...INTERVALS, sets: 2}, startWork))).toEqual([
      {phase: 'work', timestampMs: 35_000},
      {phase: 'rest', timestampMs: 80_000},
      {phase: 'work', timestampMs: 110_000},
    ]);
  });

  it('is empty while paused', () => {
    expect(listTimerAlerts(runSteps(SQUATS, startRest, togglePause))).toEqual([]);
  });
});
