import {createPoints} from '../../../dev/history/simulatedRides';
import {calculateClimbM, calculateDistanceKm, calculateRidingSec} from './pointTotals';

const samplePoints = (length, getSample) =>
  createPoints(Array.from({length}, (_, index) => ({x: 0, y: 0, ...getSample(index)})));

describe('riding time', () => {
  test.each([
    [19, 3600],
    [25, 2100],
  ])('an hour with a stop of %d minutes is %d seconds', (stopMin, expectedSec) => {
    const points = samplePoints(3601, index => ({
      y: 50 * (Math.min(index, 600) + Math.max(0, index - 600 - stopMin * 60)),
    }));
    expect(calculateRidingSec({points, elapsedSec: 3600})).toBe(expectedSec);
  });

  test('pushing the bike at 0.2 km/h is riding', () => {
    const points = samplePoints(3601, index => ({y: index / 18}));
    expect(calculateRidingSec({points, elapsedSec: 3600})).toBe(3600);
  });

  test('a watch paused for 30 minutes is a stop', () => {
    const points = samplePoints(3601, index => ({y: index * 50})).filter(
      (_, index) => index <= 600 || index >= 2400,
    );
    expect(calculateRidingSec({points, elapsedSec: 3600})).toBe(1800);
  });

  test.each([
    [3600, 7200],
    [3599, 3599],
  ])('a two-hour summary with %d moving seconds is %d seconds', (movingSec, expectedSec) => {
    expect(calculateRidingSec({elapsedSec: 7200, movingSec})).toBe(expectedSec);
  });
});

test('GPS drift at a standstill adds no distance or climb', () => {
  const points = samplePoints(600, index => ({y: (index % 2) * 3, altitudeM: 300 + (index % 5)}));
  expect([calculateDistanceKm(points), calculateClimbM(points)]).toEqual([0, 0]);
});

test('a position that jumps 5 km away and back adds no distance', () => {
  expect(calculateDistanceKm(samplePoints(9, index => ({x: index === 4 ? 5000 : 0})))).toBe(0);
});

test('nothing counts across the gap between two segments', () => {
  const points = samplePoints(60, index =>
    index < 30 ? {altitudeM: 300} : {y: 50, altitudeM: 400},
  );
  points[30].isSegmentStart = true;
  expect([calculateDistanceKm(points), calculateClimbM(points)]).toEqual([0, 0]);
});

test('a steady climb of 100 m counts in full', () => {
  expect(calculateClimbM(samplePoints(600, index => ({altitudeM: Math.min(100, index / 5)})))).toBe(
    100,
  );
});
