import {
  calculateDrinkInterval,
  calculateFluidDeficit,
  calculatePeriodIntake,
  countRefills,
} from './intakeSchedule';

test('a period takes its share of each hour that it overlaps', () => {
  const hours = [
    {startMin: 0, endMin: 60, fluidMl: 1280},
    {startMin: 60, endMin: 90, fluidMl: 300},
  ];

  expect(calculatePeriodIntake({hours}, 'fluidMl', {startMin: 30, endMin: 75})).toBe(790);
});

test('1,040 ml an hour is 260 ml every 15 minutes', () => {
  const plan = {plannedMin: 60, hours: [{startMin: 0, endMin: 60, fluidMl: 1040}]};

  expect(calculateDrinkInterval(plan)).toEqual({intervalMin: 15, volumeMl: 260});
});

test('the drink interval of a 10-minute ride holds no more than its total', () => {
  const plan = {plannedMin: 10, hours: [{startMin: 0, endMin: 10, fluidMl: 170}]};

  expect(calculateDrinkInterval(plan)).toEqual({intervalMin: 10, volumeMl: 170});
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
