import {createPoints, simulateCircuit, simulateTrail} from '../../../dev/history/simulatedRides';
import {analyzeSession} from './createTrack';
import {findPosition, joinTracks, summarizeHeartRate} from './rideTrack';

const createTrack = points => analyzeSession({points, distanceKm: null}).track;
/** Ten minutes north at 10 m/s: four at 100 bpm, then six at 170 bpm. */
const STRAIGHT_TRACK = createTrack(
  createPoints(
    Array.from({length: 601}, (_, index) => ({
      x: 0,
      y: index * 10,
      heartRate: index < 240 ? 100 : 170,
    })),
  ),
);

test.each([
  ['24 hours of trail', () => [simulateTrail({durationSec: 86_400, distanceKm: 600, stepSec: 5})]],
  ['eight hours of laps', () => [simulateCircuit({motos: Array(8).fill(Array(30).fill(101.3))})]],
  [
    'three recordings of two hours',
    () => Array(3).fill(simulateTrail({durationSec: 7200, distanceKm: 40})),
  ],
])('%s take under 15 kB', (_, createRecordings) => {
  expect(JSON.stringify(createRecordings().map(createTrack)).length).toBeLessThan(15_000);
});

test('time in zones adds up over the recordings of a ride', () => {
  const {histograms} = joinTracks([STRAIGHT_TRACK, STRAIGHT_TRACK]);
  expect(summarizeHeartRate(histograms, 40)).toEqual({zonesSec: [480, 0, 0, 0, 720], peakHr: 170});
});

test('the cursor halfway through the second recording is halfway along its route', () => {
  const {latitude} = findPosition(joinTracks([STRAIGHT_TRACK, STRAIGHT_TRACK]), 900);
  expect(latitude).toBeCloseTo(45.027, 3);
});

test('the cursor is off the circuit during a stop', () => {
  const track = createTrack(simulateCircuit({motos: [Array(5).fill(100)]}));
  expect(findPosition(joinTracks([track]), 900)).toBeNull();
});
