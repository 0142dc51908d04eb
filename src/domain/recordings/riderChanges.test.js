import {
  addRides,
  buildFetchedRecording,
  getMatches,
  importRecordings,
  NOW,
  toDateTime,
} from '../../../test/recordings';
import {buildDeleteChange} from '../records/recordChanges';
import {getRideResult} from '../rides/rides';
import {groupActivities} from './activities';
import {listOfferedActivities, listSelectableActivities} from './offers';
import {buildStravaRemovalChanges} from './providerChanges';
import {
  addRecordingErasure,
  buildDismissalChanges,
  buildRecordedRideChanges,
  buildReopenChanges,
  buildSelectionChanges,
} from './riderChanges';

const MORNING = buildFetchedRecording('morning', '11:00', {polyline: '_p~iF~ps|U_ulLnnqC'});
const EVENING = buildFetchedRecording('evening', '19:00', {
  name: 'Night loop',
  durationMin: 95,
  distanceKm: 21,
});
const EVENING_COPY = buildFetchedRecording('watch', '19:01', {
  provider: 'health',
  durationMin: 90,
  distanceKm: 20,
});
const MATCHED = importRecordings(addRides(['11:00']), MORNING, EVENING);

const getRide = snapshot => snapshot.getRecord('rides', '11:00');
const listIds = activities => activities.map(({id}) => id);
const listOfferIds = (snapshot, fetchedRecordings = [MORNING, EVENING, EVENING_COPY]) =>
  listIds(listOfferedActivities({snapshot, fetchedRecordings, now: NOW}));

function applyBuilder(snapshot, buildChanges, {recordings = [], fields}) {
  const options = {
    snapshot,
    ride: getRide(snapshot),
    activities: groupActivities(recordings),
    fields,
    now: NOW,
  };
  return snapshot.applyChanges(buildChanges(options));
}

describe('offers', () => {
  const addEveningRide = snapshot =>
    applyBuilder(snapshot, buildRecordedRideChanges, {recordings: [EVENING]});

  test('an unmatched recording and its copy are one offer', () => {
    expect(listOfferIds(MATCHED)).toEqual(['strava:evening']);
  });

  test('a false start is not offered', () => {
    expect(listOfferIds(MATCHED, [buildFetchedRecording('a', '19:00', {durationMin: 1})])).toEqual(
      [],
    );
  });

  test('accepting twice adds one completed ride', () => {
    const snapshot = addEveningRide(addEveningRide(addRides([])));
    expect(snapshot.listAll('rides')).toMatchObject([
      {status: 'completed', stravaActivity: {distanceKm: 21}},
    ]);
  });

  test('an accepted recording and its copy are no longer offered', () => {
    const snapshot = addEveningRide(addEveningRide(addRides([])));
    expect(listOfferIds(snapshot, [EVENING, EVENING_COPY])).toEqual([]);
  });

  test('a ride added from Strava takes neither its name nor its duration', () => {
    const [ride] = addEveningRide(addRides([])).listAll('rides');
    expect([ride.name, ride.plannedMin]).toEqual([undefined, 120]);
  });

  test('a dismissal also covers a copy that arrives later', () => {
    const snapshot = MATCHED.applyChanges(buildDismissalChanges(groupActivities([EVENING])[0]));
    expect(listOfferIds(importRecordings(snapshot, MORNING, EVENING, EVENING_COPY))).toEqual([]);
  });

  test('a dismissal stores no values', () => {
    const snapshot = MATCHED.applyChanges(buildDismissalChanges(groupActivities([EVENING])[0]));
    expect(snapshot.getRecord('recordings', 'strava:evening')).not.toHaveProperty('distanceKm');
  });
});

describe('manual selection', () => {
  const selectRecordings = (snapshot, ...recordings) =>
    applyBuilder(snapshot, buildSelectionChanges, {recordings});

  test('the picker lists the free activities by closeness', () => {
    const fetchedRecordings = [MORNING, EVENING, buildFetchedRecording('dawn', '05:00')];
    const lists = listSelectableActivities({
      snapshot: MATCHED,
      fetchedRecordings,
      ride: getRide(MATCHED),
    });
    expect(listIds(lists.heldActivities)).toEqual(['strava:morning']);
    expect(listIds(lists.freeActivities)).toEqual(['strava:dawn', 'strava:evening']);
  });

  test('a chosen recording returns after Strava is disconnected and reconnected', () => {
    const chosen = selectRecordings(MATCHED, EVENING);
    const disconnected = chosen.applyChanges(buildStravaRemovalChanges(chosen));
    expect(getMatches(disconnected)).toEqual({'11:00': []});
    expect(getMatches(importRecordings(disconnected, MORNING, EVENING))).toEqual({
      '11:00': ['evening'],
    });
  });

  test('an import keeps the choice of no recording', () => {
    expect(getMatches(importRecordings(selectRecordings(MATCHED), MORNING))).toEqual({'11:00': []});
  });

  test('a dismissed recording can be chosen, with its values', () => {
    const dismissed = MATCHED.applyChanges(buildDismissalChanges(groupActivities([EVENING])[0]));
    expect(getRideResult(getRide(selectRecordings(dismissed, EVENING))).distanceKm).toBe(21);
  });
});

describe('reopening', () => {
  test.each(['planned', 'cancelled'])(
    'a ride set to %s stays so, and its recording is offered',
    status => {
      const snapshot = importRecordings(
        applyBuilder(MATCHED, buildReopenChanges, {fields: {status}}),
        MORNING,
      );
      expect(getRide(snapshot).status).toBe(status);
      expect(listOfferIds(snapshot, [MORNING])).toEqual(['strava:morning']);
    },
  );

  test('a reopened ride takes another recording', () => {
    const reopened = applyBuilder(MATCHED, buildReopenChanges, {fields: {}});
    expect(
      getMatches(importRecordings(reopened, MORNING, buildFetchedRecording('real', '11:45'))),
    ).toEqual({
      '11:00': ['real'],
    });
  });

  test('a ride moved to a future date is planned, without imported values', () => {
    const ride = getRide(
      applyBuilder(MATCHED, buildReopenChanges, {fields: {dateTime: toDateTime('11:00', 25)}}),
    );
    expect([ride.status, getRideResult(ride).distanceKm]).toEqual(['planned', null]);
  });
});

test('deleting a ride erases its route permanently', () => {
  const deleted = MATCHED.applyChanges(
    addRecordingErasure(MATCHED, [buildDeleteChange('rides', '11:00')]),
  );
  const snapshot = importRecordings(deleted, MORNING);
  expect(snapshot.listAll('tracks')).toEqual([]);
});

test('the recording of a deleted ride is not offered', () => {
  const deleted = MATCHED.applyChanges(
    addRecordingErasure(MATCHED, [buildDeleteChange('rides', '11:00')]),
  );
  const snapshot = importRecordings(deleted, MORNING);
  expect(listOfferIds(snapshot, [MORNING])).toEqual([]);
});
