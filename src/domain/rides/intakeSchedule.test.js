import {
  calculateDrinkInterval,
  calculateFluidDeficit,
  countRefills,
  splitIntakeByHour,
} from './intakeSchedule';

test('a partial last hour gets its share', () => {
  const plan = {plannedMin: 150, fluidMl: 2600, sodiumMg: 2080, potassiumMg: 520, magnesiumMg: 130};

  expect(splitIntakeByHour(plan)).toEqual([
    {startMin: 0, endMin: 60, fluidMl: 1040, sodiumMg: 832, potassiumMg: 208, magnesiumMg: 52},
    {startMin: 60, endMin: 120, fluidMl: 1040, sodiumMg: 832, potassiumMg: 208, magnesiumMg: 52},
    {startMin: 120, endMin: 150, fluidMl: 520, sodiumMg: 416, potassiumMg: 104, magnesiumMg: 26},
  ]);
});

test('2,080 ml over two hours is 260 ml every 15 minutes', () => {
  expect(calculateDrinkInterval({fluidMl: 2080, plannedMin: 120})).toEqual({
    intervalMin: 15,
    volumeMl: 260,
  });
});

test('the drink interval of a 10-minute ride holds no more than its total', () => {
  expect(calculateDrinkInterval({fluidMl: 170, plannedMin: 10})).toEqual({
    intervalMin: 10,
    volumeMl: 170,
  });
});

test.each([
  [2080, 0],
  [3000, 0],
  [3001, 1],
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
