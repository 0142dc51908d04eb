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
  const EXTREME_INPUTS = {sweatRateLph: 2.5, plannedMin: 420, tempC: 38, intensity: 5};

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
