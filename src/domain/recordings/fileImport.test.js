import {simulateCircuit, simulateTrail} from '../../../dev/history/simulatedRides';
import {
  addRides,
  buildFetchedRecording,
  importRecordings,
  NOW,
  toDateTime,
} from '../../../test/recordings';
import {buildDeleteChange} from '../records/recordChanges';
import {getRideResult} from '../rides/rides';
import {buildFileImportChanges, createFileRecording, listAffectedRecordings} from './fileImport';
import {addRecordingErasure} from './riderChanges';
import {listEarlierCircuitRides} from './rideRecordings';

function buildFile(time, {day, elapsedSec = 7200, ...overrides} = {}) {
  const session = {
    startTime: toDateTime(time, day),
    elapsedSec,
    ridingSec: elapsedSec,
    distanceKm: 38,
    points: [],
  };
  return createFileRecording({...session, ...overrides}, NOW);
}

const importFiles = (snapshot, ...recordings) =>
  snapshot.applyChanges(buildFileImportChanges({snapshot, recordings, now: NOW}));
const listDistances = snapshot =>
  snapshot.listAll('rides').map(ride => getRideResult(ride).distanceKm);

test('a file that matches no ride becomes one', () => {
  const snapshot = importFiles(addRides([]), buildFile('09:00', {name: 'Quarry'}));
  expect(snapshot.listAll('rides')).toMatchObject([
    {name: 'Quarry', status: 'completed', plannedMin: 120, fileActivity: {distanceKm: 38}},
  ]);
});

test('two files within a planned ride join it', () => {
  const rides = addRides(['09:00'], {plannedMin: 360});
  expect(
    listDistances(importFiles(rides, buildFile('09:00'), buildFile('12:30', {distanceKm: 44}))),
  ).toEqual([82]);
});

test('eight files that join a ride one by one take under 15 kB', () => {
  const points = simulateTrail({durationSec: 7200, distanceKm: 40, stepSec: 10});
  const startTimes = ['02:00', '04:10', '06:20', '08:30', '10:40', '12:50', '15:00', '17:10'];
  let storedSnapshot = addRides(['02:00'], {plannedMin: 1080});
  startTimes.forEach(time => {
    // The app's snapshot holds no tracks.
    const snapshot = storedSnapshot.applyChanges(
      storedSnapshot.listAll('tracks').map(({id}) => buildDeleteChange('tracks', id)),
    );
    const options = {snapshot, recordings: [buildFile(time, {points})], now: NOW};
    const storedTracks = listAffectedRecordings(options).map(({id}) =>
      storedSnapshot.getRecord('tracks', id),
    );
    storedSnapshot = storedSnapshot.applyChanges(
      buildFileImportChanges({...options, storedTracks}),
    );
  });
  expect(listDistances(storedSnapshot)).toEqual([304]);
  expect(JSON.stringify(storedSnapshot.listAll('tracks')).length).toBeLessThan(15_000);
});

test.each([
  ['the same file', buildFile('09:00')],
  ['the same ride in another format', buildFile('09:01', {distanceKm: 37.2})],
])('%s imports once, together or later', (_, copy) => {
  const snapshot = importFiles(addRides([]), buildFile('09:00'), copy);
  expect(snapshot.listAll('recordings')).toHaveLength(1);
  expect(importFiles(snapshot, copy)).toBe(snapshot);
});

describe('a truncated file', () => {
  const truncatedFile = buildFile('09:00', {elapsedSec: 1800, distanceKm: 9});

  test('is replaced by its intact copy', () => {
    const snapshot = importFiles(addRides([]), truncatedFile);
    expect(listDistances(importFiles(snapshot, buildFile('09:00')))).toEqual([38]);
  });

  test('never replaces its intact copy', () => {
    const snapshot = importFiles(addRides([]), buildFile('09:00'));
    expect(importFiles(snapshot, truncatedFile)).toBe(snapshot);
  });
});

test('the file of a ride from Strava joins that ride, with the device’s totals', () => {
  const matched = importRecordings(
    addRides(['09:00']),
    buildFetchedRecording('a', '09:00', {durationMin: 120}),
  );
  expect(listDistances(importFiles(matched, buildFile('09:00')))).toEqual([38]);
});

test('a file can be imported again after its ride is deleted', () => {
  const imported = importFiles(addRides(['09:00']), buildFile('09:00'));
  const deleted = imported.applyChanges(
    addRecordingErasure(imported, [buildDeleteChange('rides', '09:00')]),
  );
  expect(deleted.listCollections()).toEqual([]);
  expect(listDistances(importFiles(deleted, buildFile('09:00')))).toEqual([38]);
});

test('only earlier rides on the same circuit are compared', () => {
  const buildTrackDay = (day, lapSec, radiusM) =>
    buildFile('09:00', {day, points: simulateCircuit({motos: [Array(4).fill(lapSec)], radiusM})});
  const files = [
    buildTrackDay(10, 118),
    buildTrackDay(11, 60, 90),
    buildTrackDay(12, 115),
    buildTrackDay(13, 111),
  ];
  const snapshot = importFiles(addRides([]), ...files);
  const options = {
    snapshot,
    ride: snapshot.listAll('rides')[2],
    circuit: files[2].lapSummary.circuit,
  };
  expect(listEarlierCircuitRides(options)).toMatchObject([{lapCount: 3, bestSec: 118}]);
});
