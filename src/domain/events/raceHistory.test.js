import {
  buildMotoDay,
  buildOverall,
  buildRally,
  createFinishFields,
} from '../../../test/eventRecords';
import {buildRaceResult} from '../../../test/rideRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {summarizeRaces} from '../rides/races';
import {summarizeRides} from '../rides/rides';
import {joinEvents} from './events';
import {createLastYearLookup, listRaceHistory} from './raceHistory';

const NON_STARTER = {status: 'completed', raceOutcome: 'dns', position: null};
const RIDDEN_MOTO_DAY = buildMotoDay('2026-07-12T08:30', {
  partFields: [{status: 'completed'}, ...[3, 6, 5, 7].map(createFinishFields)],
});

function listHistory(records, now = new Date('2026-12-01T12:00')) {
  const snapshot = createSnapshot(records);
  const rides = snapshot.listAll('rides');
  const eventRecords = snapshot.listAll('events');
  const events = joinEvents({eventRecords, rides, resultRecords: snapshot.listAll('eventResults')});
  return listRaceHistory({rides, events, now});
}

const buildRaceOn = (date, fields) => ({
  ...buildRaceResult(0, {dateTime: `${date}T10:00:00+02:00`, ...fields}),
  id: `${date}:${fields?.raceClass}`,
});

describe('listRaceHistory', () => {
  test('a moto day gives one race per class, with its motos', () => {
    const overall = buildOverall('sandhill', '250 B', {raceOutcome: 'finished', position: 4});
    expect(listHistory([...RIDDEN_MOTO_DAY, overall])).toMatchObject([
      {raceClass: '250 B', position: 4, parts: [{position: 3}, {position: 5}]},
      {raceClass: 'Open B', position: null, parts: [{position: 6}, {position: 7}]},
    ]);
  });

  test('an event in progress is not listed for a provisional standing', () => {
    const records = [
      ...buildRally('2026-05-04T07:00'),
      buildOverall('rally', 'Bronze', {position: 41}),
    ];
    expect(listHistory(records, new Date('2026-05-06T12:00'))).toEqual([]);
  });

  test('a provisional standing never becomes the result by itself', () => {
    const records = [
      ...buildRally('2026-05-04T07:00'),
      buildOverall('rally', 'Bronze', {position: 41}),
    ];
    expect(listHistory(records)).toMatchObject([{raceOutcome: null, position: null}]);
  });

  test('a cancelled event is not listed', () => {
    const partFields = Array(5).fill({status: 'cancelled'});
    expect(listHistory(buildRally('2026-05-04T07:00', {partFields}))).toEqual([]);
  });

  test('a class in which no part was started is a DNS', () => {
    const rally = buildRally('2026-05-04T07:00', {partFields: Array(5).fill(NON_STARTER)});
    expect(listHistory(rally)).toMatchObject([{raceOutcome: 'dns'}]);
  });

  test('a past race without a result is listed, and a future one is not', () => {
    const fields = {status: 'planned', raceOutcome: null, position: null};
    const races = listHistory([
      buildRaceOn('2026-11-29', fields),
      buildRaceOn('2026-12-06', fields),
    ]);
    expect(races).toMatchObject([{dateTime: '2026-11-29T10:00:00+02:00'}]);
  });

  test('a result survives when another phone renamed its class', () => {
    const overall = buildOverall('sandhill', '125 B', {raceOutcome: 'finished', position: 4});
    expect(listHistory([...RIDDEN_MOTO_DAY, overall]).at(-1)).toMatchObject({
      raceClass: '125 B',
      position: 4,
    });
  });

  test('the motos of a deleted event stay as races of their own', () => {
    expect(listHistory(RIDDEN_MOTO_DAY.slice(1)).map(race => race.position)).toEqual([7, 5, 6, 3]);
  });
});

describe('totals', () => {
  const races = listHistory([
    buildRaceOn('2026-04-05'),
    buildRaceOn('2026-04-12', {raceOutcome: 'dnf', position: null}),
    buildRaceOn('2026-04-19', NON_STARTER),
  ]);

  test('a DNS is neither a race nor a ride', () => {
    expect([summarizeRaces(races).raceCount, summarizeRides(races).rideCount]).toEqual([2, 2]);
  });

  test('the finish rate is the finishes among the starts', () => {
    expect(summarizeRaces(races).finishRatePct).toBe(50);
  });

  test('a moto day is one ride', () => {
    expect(summarizeRides(createSnapshot(RIDDEN_MOTO_DAY).listAll('rides')).rideCount).toBe(1);
  });
});

describe('last year’s result', () => {
  function findLastYearsPosition(earlierRecords) {
    const races = listHistory([
      buildRaceOn('2026-05-17', {name: 'Mühlberg Enduro 2026'}),
      ...earlierRecords,
    ]);
    return createLastYearLookup(races)(races[0])?.position;
  }
  const name = 'muhlberg-enduro';

  test('ignores case, accents, punctuation and the year in the name', () => {
    expect(findLastYearsPosition([buildRaceOn('2025-05-18', {name, position: 12})])).toBe(12);
  });

  test('prefers the same class', () => {
    const races = [
      buildRaceOn('2025-05-17', {name, position: 2, raceClass: 'Bronze'}),
      buildRaceOn('2025-05-18', {name, position: 12}),
    ];
    expect(findLastYearsPosition(races)).toBe(12);
  });

  test('takes the round nearest to the anniversary', () => {
    const races = [
      buildRaceOn('2025-05-25', {name, position: 12}),
      buildRaceOn('2025-09-14', {name, position: 2}),
    ];
    expect(findLastYearsPosition(races)).toBe(12);
  });

  test('is not a result from two years ago', () => {
    expect(findLastYearsPosition([buildRaceOn('2024-05-18', {name})])).toBeUndefined();
  });
});
