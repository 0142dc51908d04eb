import {
  getDisplayBounds,
  parseNumber,
  parseQuantity,
  stepQuantity,
  toInputValue,
} from './numberInput';
import {FIXED_UNITS, getUnits, roundToDecimals} from './units';

const imperial = getUnits('imperial');

test.each(['93,5', '93.5', ' 93.5 '])('%j is 93.5', text => {
  expect(parseNumber(text)).toEqual({value: 93.5});
});

test.each(['2,800', '2.800', '2 800', '2\u202f800', '2800'])(
  '%j is 2800 in a field that reaches thousands',
  text => {
    expect(parseNumber(text, FIXED_UNITS.kcal)).toEqual({value: 2800});
  },
);

test.each(['1,250.5', '1.250,5'])('%j has a thousands separator and a fraction', text => {
  expect(parseNumber(text, FIXED_UNITS.grams)).toEqual({value: 1250.5});
});

test.each(['2,800', '2.800', '2 800'])('%j is ambiguous in other fields', text => {
  expect(parseNumber(text)).toEqual({error: 'ambiguous'});
});

test('a leading zero marks a fraction', () => {
  expect(parseNumber('0.500', FIXED_UNITS.grams)).toEqual({value: 0.5});
});

test.each(['8o', '1.2.3', '1e3', '0x10', '-', '.', 'Infinity', '7:30'])('%j is invalid', text => {
  expect(parseNumber(text)).toEqual({error: 'invalid'});
});

test('empty text is a missing value, not zero', () => {
  expect(parseNumber(' ')).toEqual({value: null});
});

test('a typographic minus sign is accepted', () => {
  expect(parseNumber('−5')).toEqual({value: -5});
});

test.each(['7:30', '7h30', '7 h 30 min', '7,5'])('%j is 7.5 hours', text => {
  expect(parseNumber(text, FIXED_UNITS.hours)).toEqual({value: 7.5});
});

test('233 lb reads back as 233 lb', () => {
  const {value} = parseQuantity('233', imperial.weight);
  expect(roundToDecimals(imperial.weight.toDisplay(value), 2)).toBe(233);
});

test('131 °F converts to exactly the 55 °C bound', () => {
  expect(parseQuantity('131', imperial.temperature)).toEqual({value: 55});
});

test('display bounds round inward', () => {
  expect(getDisplayBounds({min: 35, max: 200}, imperial.weight)).toEqual({min: 77.2, max: 440.9});
});

test.each([
  [7.2, 0.5, 7.5],
  [7.2, -0.5, 7],
  [7.5, -0.5, 7],
  [16, 0.5, 16],
])('stepping %d by %d gives %d', (value, step, expected) => {
  const bounds = {min: 0, max: 16};
  expect(stepQuantity(value, {step, unit: FIXED_UNITS.hours, bounds})).toBe(expected);
});

test.each([
  ['a converted rate', 1, imperial.sweatRate, 34],
  ['a converted weight', 80, imperial.weight, 176.4],
  ['a typed volume', imperial.volume.toMetric(16.9), imperial.volume, 16.9],
  ['a small computed rate', 2 / 1.3, getUnits('metric').sweatRate, 1.54],
])('a field shows %s', (_name, metricValue, unit, expectedValue) => {
  expect(toInputValue(metricValue, unit)).toBe(expectedValue);
});
