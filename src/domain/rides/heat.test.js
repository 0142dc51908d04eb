import {calculateHeatIndexC, getRideHeat} from './heat';

const toCelsius = tempF => ((tempF - 32) * 5) / 9;
const toFahrenheit = tempC => (tempC * 9) / 5 + 32;

test.each([
  ['the regression', 90, 60, 99.7],
  ['the regression', 95, 65, 117.6],
  ['the humid adjustment', 84, 90, 98.3],
  ['the dry adjustment', 100, 10, 94.1],
  ['the simple formula', 70, 50, 69.05],
])('by %s, %i °F at %i%% is %f °F', (_, tempF, humidityPct, expectedF) => {
  const indexC = calculateHeatIndexC({tempC: toCelsius(tempF), humidityPct});

  expect(toFahrenheit(indexC)).toBeCloseTo(expectedF, 1);
});

test.each([
  [86, 55, undefined],
  [86, 57, 'high'],
  [90, 64, 'high'],
  [90, 65, 'dangerous'],
  [100, 55, 'dangerous'],
  [100, 56, 'extreme'],
])('%i °F at %i%% has the level %s', (tempF, humidityPct, expectedLevel) => {
  expect(getRideHeat({tempC: toCelsius(tempF), humidityPct})?.level).toBe(expectedLevel);
});

test('a ride without a humidity has no heat level', () => {
  expect(getRideHeat({tempC: 40})).toBeNull();
});
