import {
  addRides,
  buildFetchedRecording,
  buildWorkout,
  getMatches,
  importRecordings,
  NOW,
  toDateTime,
} from '../../../test/recordings';
import {buildCreateChange, buildDeleteChange} from '../records/recordChanges';
import {getRideResult} from '../rides/rides';
import {
  buildProviderImportChanges,
  buildStravaRemovalChanges,
  convertWorkouts,
} from './providerChanges';
import {buildRematchChanges} from './rematching';

const RECORDING = buildFetchedRecording('a', '12:00', {polyline: '_p~iF~ps|U_ulLnnqC'});
const MATCHED = importRecordings(addRides(['11:00', '13:30']), RECORDING);

const getRide = snapshot => snapshot.getRecord('rides', '11:00');
const listIds = (snapshot, collection) => snapshot.listAll(collection).map(({id}) => id);
const importEmptyList = (snapshot, options) =>
  snapshot.applyChanges(
    buildProviderImportChanges({
      snapshot,
      provider: 'strava',
      recordings: [],
      now: NOW,
      ...options,
    }),
  );

test.each([{kind: 'other'}, {isIndoor: true}])('a workout with %j is no recording', overrides => {
  expect(convertWorkouts('strava', [buildWorkout('a', toDateTime('10:00'), overrides)])).toEqual(
    [],
  );
});

test('a workout of 4 hours with 2.5 hours moving lasts 4 hours', () => {
  expect(
    buildFetchedRecording('a', '10:00', {durationMin: 150, endTime: toDateTime('14:00')})
      .durationMin,
  ).toBe(240);
});

test('a recording that matches no ride is not stored', () => {
  expect(importRecordings(addRides([]), RECORDING).listCollections()).toEqual([]);
});

describe('a later import', () => {
  test('changes nothing', () => {
    expect(importRecordings(MATCHED, RECORDING)).toBe(MATCHED);
  });

  test('follows an edit at the provider and keeps what the rider typed', () => {
    const typed = MATCHED.applyChanges([buildCreateChange('rides', '11:00', {distanceKm: 41})]);
    const snapshot = importRecordings(typed, {...RECORDING, distanceKm: 30, elevationM: 900});
    expect(getRideResult(getRide(snapshot))).toMatchObject({distanceKm: 41, elevationM: 900});
  });

  test('neither restores a deleted ride nor reuses its recordings', () => {
    const remaining = addRides(['12:00'], {}, MATCHED).applyChanges([
      buildDeleteChange('rides', '11:00'),
    ]);
    const snapshot = importRecordings(
      remaining,
      RECORDING,
      buildFetchedRecording('watch', '12:01', {provider: 'health'}),
    );
    expect(getMatches(snapshot)).toEqual({'12:00': [], '13:30': []});
  });

  test('removes an activity that was deleted on Strava, with its route', () => {
    const snapshot = importEmptyList(MATCHED);
    expect(getRideResult(getRide(snapshot)).distanceKm).toBeNull();
    expect(snapshot.listCollections()).toEqual(['rides']);
  });

  test('keeps an activity that is too old for Strava’s list', () => {
    expect(importEmptyList(MATCHED, {now: new Date('2027-07-20')})).toBe(MATCHED);
  });

  test('keeps a workout that Health lists on another phone only', () => {
    const snapshot = importRecordings(
      addRides(['11:00']),
      buildFetchedRecording('watch', '11:00', {provider: 'health'}),
    );
    expect(importEmptyList(snapshot, {provider: 'health'})).toBe(snapshot);
  });
});

test('removing Strava removes its route', () => {
  const both = importRecordings(
    MATCHED,
    buildFetchedRecording('watch', '12:00', {provider: 'health', distanceKm: 37}),
  );
  const snapshot = both.applyChanges(buildStravaRemovalChanges(both));
  expect(listIds(both, 'tracks')).toEqual(['strava:a']);
  expect(listIds(snapshot, 'tracks')).toEqual([]);
});

test('removing Strava keeps the recording from Health', () => {
  const both = importRecordings(
    MATCHED,
    buildFetchedRecording('watch', '12:00', {provider: 'health', distanceKm: 37}),
  );
  const snapshot = both.applyChanges(buildStravaRemovalChanges(both));
  expect(listIds(snapshot, 'recordings')).toEqual(['health:watch']);
  expect(getRideResult(getRide(snapshot)).distanceKm).toBe(37);
});

describe('a match of format 1 that today’s rules would refuse', () => {
  const times = {externalId: 'a', startTime: toDateTime('08:30'), endTime: toDateTime('08:50')};
  const stravaActivity = {...times, distanceKm: 9.5, durationMin: 18};
  const storedSnapshot = addRides(['11:00'], {status: 'completed', stravaActivity}).applyChanges([
    buildCreateChange('activityLinks', 'strava:a', {
      ...times,
      date: '2027-06-15',
      provider: 'strava',
      rideId: '11:00',
    }),
  ]);
  const rematchRecordings = snapshot =>
    snapshot.applyChanges(buildRematchChanges({snapshot, now: NOW}));
  const migrated = rematchRecordings(storedSnapshot);

  test('becomes a recording and keeps its values', () => {
    expect(migrated.listAll('recordings')).toMatchObject([{rideId: '11:00', distanceKm: 9.5}]);
    expect(getRide(migrated)).toMatchObject({status: 'completed', stravaActivity});
  });

  test('does not return after its deletion on Strava', () => {
    expect(rematchRecordings(importEmptyList(migrated)).listCollections()).toEqual(['rides']);
  });
});
