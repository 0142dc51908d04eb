import {simulateCircuit, simulateTrail} from '../../../dev/history/simulatedRides';
import {analyzeSession} from './createTrack';
import {joinTracks} from './rideTrack';
import {fitTracksToBudget} from './trackBudget';

const createTrack = points => analyzeSession({points, distanceKm: null}).track;
const TRAIL_TRACK = createTrack(simulateTrail({durationSec: 7200, distanceKm: 40, stepSec: 5}));
const MOTO_TRACK = createTrack(simulateCircuit({motos: [Array(12).fill(101.3)]}));
const copyTrack = (track, count) => Array.from({length: count}, () => ({...track}));

test.each([
  ['seven trail rides', copyTrack(TRAIL_TRACK, 7)],
  ['twelve trail rides', copyTrack(TRAIL_TRACK, 12)],
  ['ten motos', copyTrack(MOTO_TRACK, 10)],
])('%s fit in 15 kB', (_, tracks) => {
  expect(JSON.stringify(fitTracksToBudget(tracks)).length).toBeLessThan(15_000);
});

test('tracks within the budget are unchanged', () => {
  expect(fitTracksToBudget([TRAIL_TRACK, MOTO_TRACK])).toEqual([TRAIL_TRACK, MOTO_TRACK]);
});

test('a reduced route keeps its last position and time', () => {
  const getRouteEnd = ([track]) => joinTracks([track]).routes[0].at(-1);
  const {latitude, longitude, timeSec} = getRouteEnd([TRAIL_TRACK]);
  expect(getRouteEnd(fitTracksToBudget(copyTrack(TRAIL_TRACK, 12)))).toMatchObject({
    latitude,
    longitude,
    timeSec,
  });
});

test('a reduced track keeps its laps and heart-rate histogram', () => {
  const [{motos, histogram}] = fitTracksToBudget(copyTrack(MOTO_TRACK, 20));
  expect({motos, histogram}).toEqual({motos: MOTO_TRACK.motos, histogram: MOTO_TRACK.histogram});
});
