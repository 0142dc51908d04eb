import {isSameCircuit, summarizeMotos} from './lapStatistics';

test('fade is the last third of a moto against its first third', () => {
  expect(summarizeMotos([{lapTimesSec: [101, 99, 102, 103, 104, 106]}])).toEqual({
    lapCount: 6,
    bestSec: 99,
    meanSec: 102.5,
    fadeSec: 5,
    fadePct: 5,
  });
});

test('a moto of five laps has no fade', () => {
  expect(summarizeMotos([{lapTimesSec: [100, 101, 102, 103, 110]}]).fadePct).toBeNull();
});

test.each([
  ['20 m away and 3% longer', {latitude: 45.0002, lengthM: 1545}, true],
  ['300 m away', {latitude: 45.0027}, false],
  ['a shorter layout', {lengthM: 1100}, false],
])('a circuit is compared with one that is %s', (_, overrides, expected) => {
  const circuit = {latitude: 45, longitude: 7, lengthM: 1500};
  expect(isSameCircuit(circuit, {...circuit, ...overrides})).toBe(expected);
});
