import {
  calculateFluidDeficit,
  calculateIntervalFluidMl,
  calculatePeriodIntake,
  countRefills,
  mergeEqualHours,
} from './intakeSchedule';

test('a period takes its share of each hour that it overlaps', () => {
  const hours = [
    {startMin: 0, endMin: 60, fluidMl: 1280},
    {startMin: 60, endMin: 90, fluidMl: 300},
  ];

  expect(calculatePeriodIntake({hours}, 'fluidMl', {startMin: 30, endMin: 75})).toBe(790);
});

test('hours that differ by rounding merge, but not a capped or a partial one', () => {
  const hours = [
    {startMin: 0, endMin: 60, fluidMl: 1033},
    {startMin: 60, endMin: 120, fluidMl: 1034},
    {startMin: 120, endMin: 180, fluidMl: 900},
    {startMin: 180, endMin: 200, fluidMl: 300},
  ];

  expect(mergeEqualHours(hours)).toEqual([
    {startMin: 0, endMin: 120, durationMin: 60, fluidMl: 1033},
    {startMin: 120, endMin: 180, durationMin: 60, fluidMl: 900},
    {startMin: 180, endMin: 200, durationMin: 20, fluidMl: 300},
  ]);
});

test.each([
  [1040, 60, 260],
  [170, 10, 170],
])('%i ml in %i minutes is %i ml per drink interval', (fluidMl, durationMin, expected) => {
  expect(calculateIntervalFluidMl({fluidMl, durationMin})).toBe(expected);
});

test('a plan that reads 100 fl oz fits a 100 fl oz pack', () => {
  expect(countRefills({fluidMl: 2970}, 2957.35)).toBe(0);
});

test.each([
  [2080, 0],
  [3000, 0],
  [3049, 0],
  [3050, 1],
  [9800, 3],
])('%i ml from a 3 L pack needs %i refills', (fluidMl, expected) => {
  expect(countRefills({fluidMl}, 3000)).toBe(expected);
});

test('a deficit of exactly 2% of body weight is not excessive', () => {
  expect(calculateFluidDeficit({fluidLossL: 8, fluidMl: 6400}, 80)).toEqual({
    volumeMl: 1600,
    bodyWeightPct: 2,
    isExcessive: false,
  });
});

test('a deficit above 2% of body weight is excessive', () => {
  expect(calculateFluidDeficit({fluidLossL: 8, fluidMl: 6400}, 64)).toEqual({
    volumeMl: 1600,
    bodyWeightPct: 2.5,
    isExcessive: true,
  });
});
