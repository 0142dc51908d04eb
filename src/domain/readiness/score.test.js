import {calculateScore, getEffectiveWeight} from './score';

const OPTIMAL_VALUES = {
  weightKg: 80,
  sleepHours: 8,
  sleepQuality: 5,
  soreness: 1,
  waterMl: 2800,
  consumedKcal: 2500,
  targetKcal: 2500,
};

const calculateSampleScore = overrides => calculateScore({...OPTIMAL_VALUES, ...overrides});

test('optimal inputs score 100 in the Push band', () => {
  expect(calculateSampleScore({})).toEqual({
    total: 100,
    band: 'push',
    sleep: 100,
    recovery: 100,
    hydration: 100,
    nutrition: 100,
    isPartial: false,
  });
});

test.each([
  ['sleep', {sleepHours: 7.5, sleepQuality: 4}, 90],
  ['sleep', {sleepHours: 12, sleepQuality: 5}, 100],
  ['sleep', {sleepHours: 0, sleepQuality: 1}, 0],
  ['sleep', {sleepHours: 8, sleepQuality: null}, 90],
  ['recovery', {soreness: 5}, 40],
  ['recovery', {soreness: 2, restingHr: 54, restingHrBaseline: 53}, 82],
  ['recovery', {soreness: 2, restingHr: 51, restingHrBaseline: 53}, 91],
  ['recovery', {soreness: 1, restingHr: 80, restingHrBaseline: 53}, 70],
  ['recovery', {soreness: 5, restingHr: 40, restingHrBaseline: 60}, 70],
  ['recovery', {soreness: 1, restingHr: 50, restingHrBaseline: 53}, 100],
  ['recovery', {soreness: 2, restingHr: 80, restingHrBaseline: null}, 85],
  ['hydration', {waterMl: 2000}, 71],
  ['hydration', {waterMl: 6000}, 100],
  ['hydration', {waterMl: 0}, 0],
  ['nutrition', {consumedKcal: 2000}, 80],
  ['nutrition', {consumedKcal: 3000}, 80],
  ['nutrition', {consumedKcal: 6000}, 0],
])('%s for %j is %i', (name, overrides, expected) => {
  expect(calculateSampleScore(overrides)[name]).toBe(expected);
});

test('the total uses unrounded sub-scores', () => {
  // Sleep is 98.5: the total is 99.475, whereas a rounded 99 would give 99.65.
  expect(calculateSampleScore({sleepHours: 7.85})).toMatchObject({sleep: 99, total: 99});
});

test.each([
  [1946, 70, 'push'],
  [1945, 69, 'steady'],
  [1246, 45, 'steady'],
  [1245, 44, 'back_off'],
])('%i of 2,800 ml alone rounds half up to %i, which is %s', (waterMl, total, band) => {
  expect(calculateScore({weightKg: 80, waterMl})).toMatchObject({total, band});
});

test('the weight of a missing sub-score is distributed over the others', () => {
  expect(calculateSampleScore({soreness: 5, consumedKcal: null})).toMatchObject({
    total: 78,
    nutrition: null,
    isPartial: true,
  });
});

test('the effective weight of sleep grows when nutrition is missing', () => {
  expect(getEffectiveWeight(calculateSampleScore({consumedKcal: null}), 'sleep')).toBeCloseTo(
    0.4375,
  );
});

test('there is no score without any input', () => {
  expect(calculateScore({weightKg: 80, targetKcal: 2500})).toBeNull();
});
