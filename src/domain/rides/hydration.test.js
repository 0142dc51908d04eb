import {calculateHydrationPlan} from './hydration';

const calculatePlan = overrides =>
  calculateHydrationPlan({
    sweatRateLph: 1,
    plannedMin: 120,
    intensity: 3,
    tempC: 30,
    humidityPct: 50,
    ...overrides,
  });

test('two hours at 30 °C and intensity 3 lose 2.6 L and are a moderate risk', () => {
  expect(calculatePlan()).toMatchObject({
    fluidLossL: 2.6,
    fluidMl: 2080,
    sodiumMg: 1664,
    potassiumMg: 416,
    magnesiumMg: 104,
    riskPct: 41,
    level: 'moderate',
    isFluidCapped: false,
    isMagnesiumCapped: false,
  });
});

test.each([-20, 0, 20])('%i °C adds no sweat loss', tempC => {
  expect(calculatePlan({tempC}).fluidLossL).toBe(2);
});

test.each([
  [1, 1.6],
  [5, 2.4],
])('intensity %i scales the loss to %f L', (intensity, expected) => {
  expect(calculatePlan({intensity, tempC: 20}).fluidLossL).toBe(expected);
});

describe('cramp risk', () => {
  test.each([
    [70, 41],
    [71, 51],
  ])('a humidity of %i gives a risk of %i', (humidityPct, expected) => {
    expect(calculatePlan({humidityPct}).riskPct).toBe(expected);
  });

  test.each([
    [0, 56],
    [44, 56],
    [45, 41],
    [null, 41],
    [undefined, 41],
  ])('a last recovery of %s gives a risk of %i', (lastRecoveryScore, expected) => {
    expect(calculatePlan({lastRecoveryScore}).riskPct).toBe(expected);
  });

  test.each([
    [1.44, 29, 'low'],
    [1.45, 30, 'moderate'],
    [4.44, 59, 'moderate'],
    [4.45, 60, 'high'],
  ])('a loss of %f L rounds to %i, which is %s', (fluidLossL, riskPct, level) => {
    expect(calculatePlan({sweatRateLph: fluidLossL / 2, tempC: 20})).toMatchObject({
      riskPct,
      level,
    });
  });

  test('lists the points of each factor', () => {
    expect(calculatePlan({humidityPct: 80, lastRecoveryScore: 40}).riskPoints).toEqual({
      sweat: 26,
      intensity: 15,
      humidity: 10,
      recovery: 15,
    });
  });
});

describe('caps', () => {
  const EXTREME_INPUTS = {
    sweatRateLph: 2.5,
    plannedMin: 420,
    tempC: 38,
    intensity: 5,
    isSweatRateMeasured: true,
  };

  test('limit fluid and magnesium, and electrolytes follow the capped fluid', () => {
    expect(calculatePlan(EXTREME_INPUTS)).toMatchObject({
      fluidMl: 9800,
      sodiumMg: 7840,
      potassiumMg: 1960,
      magnesiumMg: 350,
      isFluidCapped: true,
      isMagnesiumCapped: true,
    });
  });

  test('do not reduce the loss or the risk', () => {
    expect(calculatePlan(EXTREME_INPUTS)).toMatchObject({fluidLossL: 32.34, riskPct: 95});
  });

  test('exactly 1,400 ml an hour is not reported as capped', () => {
    expect(calculatePlan({sweatRateLph: 1.75, tempC: 20})).toMatchObject({
      fluidMl: 2800,
      isFluidCapped: false,
    });
  });

  test('a long, cool ride caps magnesium alone', () => {
    expect(calculatePlan({plannedMin: 600, tempC: 15})).toMatchObject({
      fluidMl: 8000,
      isFluidCapped: false,
      magnesiumMg: 350,
      isMagnesiumCapped: true,
    });
  });
});

describe('the later hours', () => {
  const listHourlyFluidMl = overrides =>
    calculatePlan({sweatRateLph: 1.6, plannedMin: 300, tempC: 20, ...overrides}).hours.map(
      hour => hour.fluidMl,
    );

  test('five hours at 1.6 L/h and 5 °C give 5,040 ml', () => {
    expect(calculatePlan({sweatRateLph: 1.6, plannedMin: 300, tempC: 5})).toMatchObject({
      fluidMl: 5040,
      sodiumMg: 4032,
      appliedFluidCaps: [{startMin: 180, mlPerHour: 600}],
    });
  });

  test.each([
    ['900 ml', {tempC: 10}, [1280, 1280, 1280, 900, 900]],
    ['600 ml below 10 °C', {tempC: 9}, [1280, 1280, 1280, 600, 600]],
    ['12 ml per kg', {weightKg: 55}, [1280, 1280, 1280, 660, 660]],
    ['their share of 900 ml', {plannedMin: 200}, [1280, 1280, 1280, 300]],
  ])('are capped at %s', (_, overrides, expected) => {
    expect(listHourlyFluidMl(overrides)).toEqual(expected);
  });

  test('start after the eighth with a measured sweat rate', () => {
    expect(listHourlyFluidMl({plannedMin: 540, isSweatRateMeasured: true}).slice(-2)).toEqual([
      1280, 900,
    ]);
  });
});

describe('sodium', () => {
  test.each([
    [500, 800],
    [null, 1280],
    [1200, 1920],
  ])('at %s mg/L, 1,600 ml carry %i mg', (sodiumMgPerL, sodiumMg) => {
    expect(calculatePlan({tempC: 20, sodiumMgPerL})).toMatchObject({
      sodiumMg,
      isSodiumCapped: false,
    });
  });

  test('stops at 1,200 mg an hour', () => {
    expect(calculatePlan({sodiumMgPerL: 2000})).toMatchObject({
      sodiumMg: 2400,
      isSodiumCapped: true,
    });
  });
});

test('a partial last hour gets its share', () => {
  expect(calculatePlan({plannedMin: 150}).hours).toEqual([
    {startMin: 0, endMin: 60, fluidMl: 1040, sodiumMg: 832, potassiumMg: 208, magnesiumMg: 52},
    {startMin: 60, endMin: 120, fluidMl: 1040, sodiumMg: 832, potassiumMg: 208, magnesiumMg: 52},
    {startMin: 120, endMin: 150, fluidMl: 520, sodiumMg: 416, potassiumMg: 104, magnesiumMg: 26},
  ]);
});
