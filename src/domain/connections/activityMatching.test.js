import {buildRecording} from '../../../test/recordings';
import {REFERENCE_RIDE} from '../../../test/rideRecords';
import {buildCreateChange, buildDeleteChange} from '../records/recordChanges';
import {createSnapshot} from '../records/recordSnapshot';
import {getRideResult} from '../rides/rides';
import {buildManualMatchChanges, buildStravaRemovalChanges} from './activityChanges';
import {buildImportChanges, listSelectableActivities} from './activityMatching';
import {getRideActivity} from './recordings';

const now = new Date('2027-06-17T20:00:00+02:00');

const toDateTime = (time, day = 15) => `2027-06-${day}T${time}:00+02:00`;
const buildStrava = (id, time, overrides) =>
  buildRecording(id, toDateTime(time), {durationMin: 30, ...overrides});
const buildHealth = (id, time, overrides) =>
  buildStrava(id, time, {provider: 'health', kind: 'generic', ...overrides});

/** Each ride's id is its start time. */
function createRides(times, overrides) {
  return createSnapshot(
    times.map(time => ({
      collection: 'rides',
      id: time,
      fields: {...REFERENCE_RIDE, dateTime: toDateTime(time), ...overrides},
    })),
  );
}

function runImport(snapshot, ...recordings) {
  return snapshot.applyChanges(buildImportChanges({snapshot, recordings, now}));
}

function chooseActivity(snapshot, rideId, activity) {
  return snapshot.applyChanges(
    buildManualMatchChanges(snapshot.getRecord('rides', rideId), activity),
  );
}

const listIds = activity => activity.map(recording => recording.externalId);

function getMatches(snapshot) {
  return Object.fromEntries(
    snapshot.listAll('rides').map(ride => [ride.id, listIds(getRideActivity(ride))]),
  );
}

describe('pairing', () => {
  test('a match completes the ride with the imported values', () => {
    const snapshot = runImport(createRides(['10:00']), buildStrava('a', '10:20'));
    const ride = snapshot.getRecord('rides', '10:00');
    expect(ride.status).toBe('completed');
    expect(getRideResult(ride)).toEqual({
      distanceKm: 38.4,
      elevationM: 1120,
      durationMin: 30,
      avgHr: 152,
    });
  });

  test.each([
    ['06:59', []],
    ['07:00', ['a']],
    ['13:00', ['a']],
    ['13:01', []],
  ])('a start at %s gives a 10:00 ride the recordings %j', (time, expectedIds) => {
    const snapshot = runImport(createRides(['10:00']), buildStrava('a', time));
    expect(getMatches(snapshot)).toEqual({'10:00': expectedIds});
  });

  test('an activity after local midnight does not match the evening before', () => {
    const recording = buildRecording('a', toDateTime('00:30', 16));
    expect(getMatches(runImport(createRides(['23:00']), recording))).toEqual({'23:00': []});
  });

  test('an activity on the same local day matches across midnight UTC', () => {
    const snapshot = runImport(createRides(['03:00']), buildStrava('a', '01:30'));
    expect(getMatches(snapshot)).toEqual({'03:00': ['a']});
  });

  test.each([{kind: 'other'}, {isIndoor: true}])('a recording with %j never matches', overrides => {
    const snapshot = runImport(createRides(['10:00']), buildStrava('a', '10:00', overrides));
    expect(getMatches(snapshot)).toEqual({'10:00': []});
  });

  test.each([
    {status: 'cancelled'},
    {type: 'race', status: 'completed', raceOutcome: 'dns'},
    {groupRideId: 'group', attendance: 'not_going'},
  ])('a ride with %j never matches', overrides => {
    const snapshot = runImport(createRides(['10:00'], overrides), buildStrava('a', '10:00'));
    expect(getMatches(snapshot)).toEqual({'10:00': []});
  });

  test('a future ride does not match', () => {
    const rides = createRides(['20:30'], {dateTime: toDateTime('20:30', 17)});
    const snapshot = runImport(rides, buildRecording('a', toDateTime('18:00', 17)));
    expect(getMatches(snapshot)).toEqual({'20:30': []});
  });

  test('motos at 11:00 and 13:30 match two rides', () => {
    const recordings = [buildStrava('second', '13:35'), buildStrava('first', '11:05')];
    const snapshot = runImport(createRides(['11:00', '13:30']), ...recordings);
    expect(getMatches(snapshot)).toEqual({'11:00': ['first'], '13:30': ['second']});
  });

  test('one activity goes to the closer of two rides', () => {
    const snapshot = runImport(createRides(['11:00', '13:30']), buildStrava('a', '13:00'));
    expect(getMatches(snapshot)).toEqual({'11:00': [], '13:30': ['a']});
  });

  test('an unmatched activity adds no ride', () => {
    const recordings = [buildStrava('a', '10:00')];
    expect(buildImportChanges({snapshot: createRides([]), recordings, now})).toEqual([]);
  });

  test('an impossible value is omitted and the others are kept', () => {
    const snapshot = runImport(createRides(['10:00']), buildStrava('a', '10:00', {avgHr: 255}));
    const result = getRideResult(snapshot.getRecord('rides', '10:00'));
    expect(result).toMatchObject({distanceKm: 38.4, avgHr: null});
  });
});

describe('recordings of one ride', () => {
  const strava = buildStrava('strava', '11:05');
  const health = buildHealth('watch', '11:02', {distanceKm: 37.1, elevationM: 980});
  const rides = createRides(['11:00', '13:30']);
  const mergedMatches = {'11:00': ['strava', 'watch'], '13:30': []};

  test('merge when imported together', () => {
    expect(getMatches(runImport(rides, health, strava))).toEqual(mergedMatches);
  });

  test('merge when imported separately, in either order', () => {
    expect(getMatches(runImport(runImport(rides, health), strava))).toEqual(mergedMatches);
    expect(getMatches(runImport(runImport(rides, strava), health))).toEqual(mergedMatches);
  });

  test('keep the more complete of two from the same provider', () => {
    const copy = buildHealth('copy', '11:00', {avgHr: undefined});
    expect(getMatches(runImport(rides, copy, health, strava))).toEqual(mergedMatches);
  });

  test.each([{distanceKm: 12}, {elevationM: 300}])(
    'do not merge with %j, and the spare one fills no other ride',
    overrides => {
      const snapshot = runImport(rides, strava, buildHealth('watch', '11:10', overrides));
      expect(getMatches(snapshot)).toEqual({'11:00': ['strava'], '13:30': []});
    },
  );
});

describe('a later import', () => {
  const recording = buildStrava('a', '12:00');
  const snapshot = runImport(createRides(['11:00', '13:30']), recording);
  const updateRide = fields =>
    snapshot.applyChanges([{operation: 'update', collection: 'rides', id: '11:00', fields}]);

  test('changes nothing, even after the server reordered the stored keys', () => {
    const entries = Object.entries(snapshot.getRecord('rides', '11:00').stravaActivity);
    const pulled = updateRide({stravaActivity: Object.fromEntries(entries.reverse())});
    expect(buildImportChanges({snapshot: pulled, recordings: [recording], now})).toEqual([]);
  });

  test('follows an edit at the provider and keeps what the rider typed', () => {
    const edited = {...recording, distanceKm: 30, elevationM: 900};
    const ride = runImport(updateRide({distanceKm: 41}), edited).getRecord('rides', '11:00');
    expect(getRideResult(ride)).toMatchObject({distanceKm: 41, elevationM: 900});
  });

  test('replaces an automatic match with a closer activity, which frees the first', () => {
    const result = runImport(snapshot, recording, buildStrava('closer', '11:05'));
    expect(getMatches(result)).toEqual({'11:00': ['closer'], '13:30': ['a']});
  });

  test('does not reuse a recording whose start was moved by several days', () => {
    const fields = {...REFERENCE_RIDE, dateTime: toDateTime('12:00', 10)};
    const withEarlierRide = snapshot.applyChanges([buildCreateChange('rides', 'earlier', fields)]);
    const result = runImport(withEarlierRide, buildRecording('a', toDateTime('12:00', 10)));
    expect(getMatches(result)).toEqual({earlier: [], '11:00': ['a'], '13:30': []});
  });

  test('keeps a manual match', () => {
    const chosen = chooseActivity(snapshot, '11:00', [recording]);
    const result = runImport(chosen, recording, buildStrava('closer', '10:15'));
    expect(getMatches(result)['11:00']).toEqual(['a']);
  });

  test('keeps the choice of no recording', () => {
    const result = runImport(chooseActivity(snapshot, '11:00', []), recording);
    expect(getMatches(result)['11:00']).toEqual([]);
  });

  test('neither restores a deleted ride nor reuses its recordings', () => {
    const remaining = snapshot.applyChanges([buildDeleteChange('rides', '11:00')]);
    const result = runImport(remaining, recording, buildHealth('watch', '12:01'));
    expect(getMatches(result)).toEqual({'13:30': []});
  });
});

test('the picker lists the current activity, then the unmatched rides by closeness', () => {
  const recordings = [
    buildStrava('evening', '19:00'),
    buildStrava('dawn', '05:00'),
    buildStrava('run', '06:00', {kind: 'other'}),
    buildStrava('own', '11:00'),
    buildStrava('taken', '13:30'),
  ];
  const snapshot = runImport(createRides(['11:00', '13:30']), ...recordings);
  const ride = snapshot.getRecord('rides', '11:00');
  const activities = listSelectableActivities({snapshot, recordings, ride});
  expect(activities.flatMap(listIds)).toEqual(['own', 'dawn', 'evening']);
});

test('removing Strava keeps the recording and link from Health', () => {
  const recordings = [buildStrava('a', '10:00'), buildHealth('watch', '10:00')];
  const snapshot = runImport(createRides(['10:00']), ...recordings);
  const result = snapshot.applyChanges(buildStravaRemovalChanges(snapshot));
  expect(getMatches(result)).toEqual({'10:00': ['watch']});
  expect(result.listAll('activityLinks').map(link => link.id)).toEqual(['health:watch']);
});
