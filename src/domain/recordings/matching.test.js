import fc from 'fast-check';
import {
  addRides,
  buildFetchedRecording,
  getMatches,
  importRecordings,
  NOW,
} from '../../../test/recordings';
import {getRideResult} from '../rides/rides';
import {buildRematchChanges} from './rematching';

const buildHealthRecording = (id, time, overrides) =>
  buildFetchedRecording(id, time, {provider: 'health', kind: 'generic', ...overrides});
const getResult = (snapshot, rideId) => getRideResult(snapshot.getRecord('rides', rideId));

/** Applies the matching that follows every change in the app. */
function rematchRecordings(options) {
  return options.snapshot.applyChanges(buildRematchChanges({...options, now: NOW}));
}

function planRide(previousSnapshot, time, {fetchedRecordings = [], ...overrides}) {
  const snapshot = addRides([time], overrides, previousSnapshot);
  return rematchRecordings({snapshot, previousSnapshot, fetchedRecordings});
}

describe('pairing', () => {
  test('a match completes the ride with the imported values', () => {
    const snapshot = importRecordings(addRides(['10:00']), buildFetchedRecording('a', '10:20'));
    expect(snapshot.getRecord('rides', '10:00').status).toBe('completed');
    expect(getResult(snapshot, '10:00')).toEqual({
      distanceKm: 38.4,
      elevationM: 1120,
      durationMin: 30,
      avgHr: 152,
    });
  });

  test.each([
    ['06:59', 60, []],
    ['07:00', 60, ['a']],
    ['13:00', 60, ['a']],
    ['13:01', 60, []],
    ['13:00', 59, []],
    ['10:30', 3, ['a']],
    ['10:30', 2, []],
  ])(
    'a start at %s for %d minutes gives a two-hour ride at 10:00 %j',
    (time, durationMin, expectedIds) => {
      const snapshot = importRecordings(
        addRides(['10:00']),
        buildFetchedRecording('a', time, {durationMin}),
      );
      expect(getMatches(snapshot)).toEqual({'10:00': expectedIds});
    },
  );

  test('29 minutes outside the planned time do not match a 20-minute moto', () => {
    const snapshot = importRecordings(
      addRides(['10:00'], {plannedMin: 20}),
      buildFetchedRecording('a', '11:00', {durationMin: 29}),
    );
    expect(getMatches(snapshot)).toEqual({'10:00': []});
  });

  test('a commute that ended before a race leaves the race untouched', () => {
    const rides = addRides(['20:30'], {day: 17, type: 'race', plannedMin: 180});
    expect(
      importRecordings(
        rides,
        buildFetchedRecording('commute', '17:45', {day: 17, durationMin: 15}),
      ),
    ).toBe(rides);
  });

  test('an activity after local midnight does not match the evening before', () => {
    const snapshot = importRecordings(
      addRides(['23:00']),
      buildFetchedRecording('a', '00:30', {day: 16}),
    );
    expect(getMatches(snapshot)).toEqual({'23:00': []});
  });

  test('an activity on the same local day matches across midnight UTC', () => {
    const snapshot = importRecordings(
      addRides(['03:00']),
      buildFetchedRecording('a', '01:30', {durationMin: 60}),
    );
    expect(getMatches(snapshot)).toEqual({'03:00': ['a']});
  });

  test.each([
    {status: 'cancelled'},
    {type: 'race', status: 'completed', raceOutcome: 'dns'},
    {groupRideId: 'group', attendance: 'not_going'},
  ])('a ride with %j never matches', overrides => {
    const snapshot = importRecordings(
      addRides(['10:00'], overrides),
      buildFetchedRecording('a', '10:00'),
    );
    expect(getMatches(snapshot)).toEqual({'10:00': []});
  });

  test('a future ride does not match', () => {
    const recording = buildFetchedRecording('a', '18:00', {day: 17, durationMin: 120});
    expect(getMatches(importRecordings(addRides(['20:45'], {day: 17}), recording))).toEqual({
      '20:45': [],
    });
  });

  test('motos at 11:00 and 13:30 match two rides', () => {
    const snapshot = importRecordings(
      addRides(['11:00', '13:30']),
      buildFetchedRecording('second', '13:35'),
      buildFetchedRecording('first', '11:05'),
    );
    expect(getMatches(snapshot)).toEqual({'11:00': ['first'], '13:30': ['second']});
  });

  test('a recording moves to a closer ride that is added later', () => {
    const matched = importRecordings(
      addRides(['11:00'], {plannedMin: 30}),
      buildFetchedRecording('a', '13:30'),
    );
    const snapshot = planRide(matched, '13:30', {plannedMin: 30});
    expect(getMatches(matched)).toEqual({'11:00': ['a']});
    expect(getMatches(snapshot)).toEqual({'11:00': [], '13:30': ['a']});
  });

  test('a ride whose recording moves to another ride is planned again', () => {
    const matched = importRecordings(
      addRides(['11:00'], {plannedMin: 30}),
      buildFetchedRecording('a', '13:30'),
    );
    const snapshot = planRide(matched, '13:30', {plannedMin: 30});
    expect(snapshot.getRecord('rides', '11:00').status).toBe('planned');
    expect(getResult(snapshot, '11:00').distanceKm).toBeNull();
  });

  test('an impossible value is omitted and the others are kept', () => {
    const snapshot = importRecordings(
      addRides(['10:00']),
      buildFetchedRecording('a', '10:00', {avgHr: 255}),
    );
    expect(getResult(snapshot, '10:00')).toMatchObject({distanceKm: 38.4, avgHr: null});
  });
});

describe('several recordings of one ride', () => {
  const rides = addRides(['09:00'], {plannedMin: 360});
  const morning = buildFetchedRecording('morning', '09:00', {
    durationMin: 120,
    distanceKm: 38,
    avgHr: 150,
  });
  const afternoonValues = {durationMin: 180, distanceKm: 44, avgHr: 140};

  test('a one-minute false start adds nothing to 64 km', () => {
    const falseStart = buildFetchedRecording('a', '09:01', {durationMin: 1, distanceKm: 0.1});
    const snapshot = importRecordings(
      rides,
      falseStart,
      buildFetchedRecording('b', '09:10', {durationMin: 240, distanceKm: 64}),
    );
    expect(getResult(snapshot, '09:00').distanceKm).toBe(64);
  });

  test('38 km before lunch and 44 km after it are 82 km', () => {
    const snapshot = importRecordings(
      rides,
      morning,
      buildFetchedRecording('afternoon', '12:30', afternoonValues),
    );
    expect(getResult(snapshot, '09:00')).toEqual({
      distanceKm: 82,
      elevationM: 2240,
      durationMin: 300,
      avgHr: 144,
    });
  });

  test('parts from two providers add up, and only stravaActivity holds Strava’s share', () => {
    const snapshot = importRecordings(
      rides,
      morning,
      buildHealthRecording('afternoon', '12:30', afternoonValues),
    );
    expect(snapshot.getRecord('rides', '09:00')).toMatchObject({
      stravaActivity: {distanceKm: 82},
      healthActivity: {distanceKm: 44},
    });
  });

  test('copies count once, and one fills what the other lacks', () => {
    const copy = buildHealthRecording('watch', '09:02', {
      durationMin: 120,
      distanceKm: 37.1,
      avgHr: 154,
    });
    const snapshot = importRecordings(rides, {...morning, avgHr: undefined}, copy);
    expect(getResult(snapshot, '09:00')).toMatchObject({distanceKm: 38, avgHr: 154});
  });

  test('of a truncated recording of 38 km and a complete one of 82 km, the complete one counts', () => {
    const snapshot = importRecordings(
      rides,
      morning,
      buildHealthRecording('watch', '08:55', {durationMin: 400, distanceKm: 82}),
    );
    expect(getResult(snapshot, '09:00').distanceKm).toBe(82);
  });

  test('a copy with another distance fills no other ride', () => {
    const recordings = [
      buildFetchedRecording('strava', '11:05'),
      buildHealthRecording('watch', '11:10', {distanceKm: 12}),
    ];
    const snapshot = importRecordings(
      addRides(['11:00', '13:30'], {plannedMin: 30}),
      ...recordings,
    );
    expect(getMatches(snapshot)).toEqual({'11:00': ['strava', 'watch'], '13:30': []});
  });
});

test('the result does not depend on the order in which rides and recordings arrive', () => {
  const formatTime = index => `${10 + Math.floor(index / 3)}:${(index % 3) * 2}0`;
  const arrivalArbitrary = fc.record({
    source: fc.constantFrom('ride', 'strava', 'health'),
    time: fc.nat(20).map(formatTime),
    durationMin: fc.constantFrom(1, 15, 30, 90, 300),
  });
  const ordersArbitrary = fc
    .uniqueArray(arrivalArbitrary, {maxLength: 8, selector: ({source, time}) => source + time})
    .chain(arrivals =>
      fc.tuple(fc.constant(arrivals), fc.shuffledSubarray(arrivals, {minLength: arrivals.length})),
    );

  function replayArrivals(arrivals) {
    const fetchedRecordings = [];
    return arrivals.reduce((snapshot, {source, time, durationMin}) => {
      if (source === 'ride') {
        return planRide(snapshot, time, {plannedMin: durationMin, fetchedRecordings});
      }
      fetchedRecordings.push(
        buildFetchedRecording(source + time, time, {provider: source, durationMin}),
      );
      const imported = importRecordings(
        snapshot,
        ...fetchedRecordings.filter(({provider}) => provider === source),
      );
      return rematchRecordings({snapshot: imported, previousSnapshot: snapshot, fetchedRecordings});
    }, addRides([]));
  }

  const property = fc.property(ordersArbitrary, orders => {
    const [first, second] = orders.map(replayArrivals);
    expect(second.listAll('rides')).toEqual(first.listAll('rides'));
  });
  fc.assert(property, {
    seed: 19,
    numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200),
    endOnFailure: true,
  });
});
