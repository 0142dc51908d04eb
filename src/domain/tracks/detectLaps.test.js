import fc from 'fast-check';
import {createPoints, simulateCircuit, simulateTrail} from '../../../dev/history/simulatedRides';
import {detectLaps} from './detectLaps';

const createMoto = (lapCount, lapSec = 112.4) => Array(lapCount).fill(lapSec);
const detectCircuitLaps = (...motos) => detectLaps(simulateCircuit({motos}));

test('laps are timed between points, without the way to and from the circuit', () => {
  const lapTimes = detectCircuitLaps(createMoto(5)).map(lap => lap.durationSec.toFixed(1));
  expect(lapTimes).toEqual(['112.4', '112.4', '112.4', '112.4']);
});

test('a stop ends a moto and is no lap', () => {
  const laps = detectCircuitLaps(createMoto(4), createMoto(3));
  expect(laps.map(lap => lap.motoIndex)).toEqual([0, 0, 0, 1, 1]);
});

test.each([
  [15, [0, 0, 0, 0, 0]],
  [120, [0, 0, 1, 1]],
])('a standstill of %d seconds on the circuit gives the motos %j', (stopSec, expectedIndexes) => {
  const points = simulateCircuit({motos: [createMoto(6, 100)]});
  const delayedPoints = points.map((point, index) => ({
    ...point,
    timeMs: point.timeMs + (index > 360 ? stopSec * 1000 : 0),
  }));
  expect(detectLaps(delayedPoints).map(lap => lap.motoIndex)).toEqual(expectedIndexes);
});

test.each([
  [2, 0],
  [3, 2],
])('a circuit ridden %d times has %d laps between crossings', (passCount, expectedCount) => {
  expect(detectCircuitLaps(createMoto(passCount))).toHaveLength(expectedCount);
});

test.each([
  ['an open route', simulateTrail({durationSec: 3600, distanceKm: 20})],
  [
    'a standstill with GPS drift',
    createPoints(
      Array.from({length: 3600}, (_, index) => ({
        x: 9 * Math.sin(index / 3),
        y: 9 * Math.cos(index / 4),
      })),
    ),
  ],
  ['a recording without positions', createPoints(Array(100).fill({heartRate: 150}))],
  ['an empty recording', []],
])('%s has no laps', (_, points) => {
  expect(detectLaps(points)).toEqual([]);
});

test('two metres of GPS noise move no lap time by a second, on any circuit', () => {
  const circuitArbitrary = fc.record({
    lapCount: fc.integer({min: 4, max: 12}),
    radiusM: fc.integer({min: 80, max: 400}),
    noiseSeed: fc.integer({min: 1, max: 1000}),
  });
  const property = fc.property(circuitArbitrary, ({lapCount, radiusM, noiseSeed}) => {
    const lapSec = radiusM * 0.73;
    const points = simulateCircuit({motos: [createMoto(lapCount, lapSec)], radiusM}).map(
      (point, index) => ({
        ...point,
        latitude: point.latitude + 2e-5 * Math.sin(index ** 2 * noiseSeed),
        longitude: point.longitude + 2e-5 * Math.sin(index ** 2 + noiseSeed),
      }),
    );
    const laps = detectLaps(points);
    expect([lapCount - 1, lapCount]).toContain(laps.length);
    expect(Math.max(...laps.map(lap => Math.abs(lap.durationSec - lapSec)))).toBeLessThan(1);
  });
  fc.assert(property, {seed: 19, numRuns: 40, endOnFailure: true});
});
