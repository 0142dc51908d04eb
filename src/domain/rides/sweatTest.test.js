import {evaluateSweatTest} from './sweatTest';

const READINGS = {
  weightBeforeKg: 75,
  weightAfterKg: 73.5,
  fluidDrunkMl: 500,
  sweatTestMin: 60,
  tempC: 20,
  intensity: 3,
};

test('75 kg to 73.5 kg with 500 ml in one hour is 2.0 L/h', () => {
  expect(evaluateSweatTest(READINGS)).toEqual({measuredLph: 2, sweatRateLph: 2, isPlausible: true});
});

test.each([
  [30, 3, 1.54],
  [20, 5, 1.67],
  [30, 5, 1.28],
])(
  'at %i °C and intensity %i, the rate for the profile is %f L/h',
  (tempC, intensity, expected) => {
    expect(evaluateSweatTest({...READINGS, tempC, intensity}).sweatRateLph).toBe(expected);
  },
);

test.each([57, 77])('a second weight of %i kg is implausible', weightAfterKg => {
  expect(evaluateSweatTest({...READINGS, weightAfterKg}).isPlausible).toBe(false);
});
