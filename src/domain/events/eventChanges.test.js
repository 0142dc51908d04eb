import moment from 'moment-timezone';
import {
  buildMotoDay,
  buildOverall,
  buildRally,
  createFinishFields,
} from '../../../test/eventRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {
  buildAddedPartChanges,
  buildEventDeletionChanges,
  buildEventRepeatChanges,
  buildEventStatusChanges,
  buildEventUpdateChanges,
  buildOverallChanges,
  buildRideDeletionChanges,
} from './eventChanges';
import {createEventRepeatDraft} from './eventDrafts';
import {findEvent} from './events';

moment.tz.setDefault('Europe/Berlin');

const THIRD_OF_22 = {raceOutcome: 'finished', position: 3, fieldSize: 22};
const MOTO_DAY = buildMotoDay('2027-07-11T08:30', {
  tempC: 24,
  partFields: {1: createFinishFields(3)},
});
const SCORED_MOTO_DAY = [...MOTO_DAY, buildOverall('sandhill', '250 B', THIRD_OF_22)];
const RALLY = buildRally('2027-05-04T07:00');

function loadEvent(records) {
  const snapshot = createSnapshot(records);
  return {snapshot, event: findEvent(snapshot, records[0].id)};
}

/** Returns the event of `records` after the changes of `buildChanges`. */
function applyBuilder(records, buildChanges, variables) {
  const {snapshot, event} = loadEvent(records);
  const changes = buildChanges({snapshot, event, idPrefix: 'added', ...variables});
  return findEvent(snapshot.applyChanges(changes), variables.copyId ?? event.id);
}

const updateEvent = (records, values) => applyBuilder(records, buildEventUpdateChanges, {values});
const listPartValues = (event, field) => event.parts.map(part => part[field]);
const listSchedule = event =>
  event.parts.map(part => [part.dateTime.slice(11, 16), part.raceClass, part.partNumber]);

describe('a new event', () => {
  test('a moto day alternates its classes after practice', () => {
    expect(listSchedule(loadEvent(MOTO_DAY).event)).toEqual([
      ['08:30', undefined, undefined],
      ['09:30', '250 B', 1],
      ['10:30', 'Open B', 1],
      ['11:30', '250 B', 2],
      ['12:30', 'Open B', 2],
    ]);
  });

  test('stages keep their start time across a daylight-saving change', () => {
    const {event} = loadEvent(buildRally('2027-03-27T07:00', {dayCount: 2}));
    expect(listPartValues(event, 'dateTime')).toEqual([
      '2027-03-27T07:00:00+01:00',
      '2027-03-28T07:00:00+02:00',
    ]);
  });

  test('weekly repeats are separate events without conditions', () => {
    const {snapshot} = loadEvent(
      buildMotoDay('2027-07-11T08:30', {tempC: 24, repeatUntil: '2027-07-25'}),
    );
    const firstParts = snapshot.listAll('events').map(({id}) => findEvent(snapshot, id).parts[0]);
    expect(firstParts.map(part => [part.dateTime.slice(0, 10), part.tempC])).toEqual([
      ['2027-07-11', 24],
      ['2027-07-18', undefined],
      ['2027-07-25', undefined],
    ]);
  });
});

describe('editing an event', () => {
  test('a new start moves every part', () => {
    const event = updateEvent(RALLY, {dateTime: '2027-05-30T08:00:00+02:00'});
    expect(listPartValues(event, 'dateTime').map(dateTime => dateTime.slice(5, 16))).toEqual([
      '05-30T08:00',
      '05-31T08:00',
      '06-01T08:00',
      '06-02T08:00',
      '06-03T08:00',
    ]);
  });

  test('a new name changes only the event record', () => {
    const values = {name: ' Sandhill MX, round 6 '};
    expect(buildEventUpdateChanges({...loadEvent(SCORED_MOTO_DAY), values})).toMatchObject([
      {collection: 'events', id: 'sandhill', fields: {name: 'Sandhill MX, round 6'}},
    ]);
  });

  test('a new forecast skips the parts already ridden', () => {
    expect(listPartValues(updateEvent(MOTO_DAY, {tempC: 35}), 'tempC')).toEqual([
      35, 24, 35, 35, 35,
    ]);
  });

  test('a renamed class keeps its overall', () => {
    const event = updateEvent(SCORED_MOTO_DAY, {classes: [{name: '250 A', previousName: '250 B'}]});
    expect(event.results).toMatchObject([{raceClass: '250 A', position: 3}, {raceClass: 'Open B'}]);
  });

  test('two classes can exchange names', () => {
    const event = updateEvent(
      [...SCORED_MOTO_DAY, buildOverall('sandhill', 'Open B', {raceOutcome: 'dnf'})],
      {
        classes: [
          {name: 'Open B', previousName: '250 B'},
          {name: '250 B', previousName: 'Open B'},
        ],
      },
    );
    expect(event.results.map(result => [result.raceClass, result.position])).toEqual([
      ['Open B', 3],
      ['250 B', undefined],
    ]);
  });

  test('an added class gets a moto after each round', () => {
    const schedule = listSchedule(updateEvent(MOTO_DAY, {classes: [{name: 'Vet'}]}));
    expect(schedule.filter(([, raceClass]) => raceClass === 'Vet')).toEqual([
      ['11:15', 'Vet', 1],
      ['13:15', 'Vet', 2],
    ]);
  });

  test('an added day follows the last one', () => {
    const event = applyBuilder(RALLY, buildAddedPartChanges, {raceClass: 'Bronze'});
    expect(event.parts.at(-1)).toMatchObject({
      dateTime: '2027-05-09T07:00:00+02:00',
      partNumber: 6,
    });
  });
});

test('a repeat copies the schedule to the next week without results', () => {
  const values = createEventRepeatDraft(loadEvent(MOTO_DAY).event, new Date('2027-07-12T12:00Z'));
  const copy = applyBuilder(SCORED_MOTO_DAY, buildEventRepeatChanges, {copyId: 'copy', values});

  expect(copy.parts[1]).toMatchObject({dateTime: '2027-07-18T09:30:00+02:00', status: 'planned'});
  expect([...copy.parts, ...copy.results].filter(record => record.position)).toEqual([]);
});

test('cancelling keeps the parts already ridden', () => {
  const event = applyBuilder(MOTO_DAY, buildEventStatusChanges, {status: 'cancelled'});
  expect(listPartValues(event, 'status')).toEqual([
    'cancelled',
    'completed',
    'cancelled',
    'cancelled',
    'cancelled',
  ]);
});

describe('deleting', () => {
  test('an event deletes its parts and results', () => {
    const {snapshot, event} = loadEvent(SCORED_MOTO_DAY);
    const changes = buildEventDeletionChanges({snapshot, event});
    expect(snapshot.applyChanges(changes).listCollections()).toEqual([]);
  });

  test('the only part deletes its event', () => {
    const snapshot = createSnapshot(RALLY.slice(0, 2));
    const changes = buildRideDeletionChanges(snapshot, 'rally:0');
    expect(snapshot.applyChanges(changes).listCollections()).toEqual([]);
  });
});

describe('the overall', () => {
  const now = new Date('2027-05-06T12:00Z');
  const saveOverall = (records, raceClass, fields) =>
    applyBuilder(records, buildOverallChanges, {raceClass, fields, now});

  test('two phones that score different classes write different records', () => {
    const {snapshot, event} = loadEvent(MOTO_DAY);
    const changes = [
      ...buildOverallChanges({event, raceClass: '250 B', fields: THIRD_OF_22, now}),
      ...buildOverallChanges({event, raceClass: 'Open B', fields: {position: 6}, now}),
    ];
    const {results} = findEvent(snapshot.applyChanges(changes), 'sandhill');
    expect(results.map(result => result.position)).toEqual([3, 6]);
  });

  test('a field left empty does not clear what another phone typed', () => {
    const {snapshot, event} = loadEvent(MOTO_DAY);
    const changes = [THIRD_OF_22, {...THIRD_OF_22, fieldSize: null}].flatMap(fields =>
      buildOverallChanges({event, raceClass: '250 B', fields, now}),
    );
    expect(findEvent(snapshot.applyChanges(changes), 'sandhill').results[0].fieldSize).toBe(22);
  });

  test('a DNF on day three makes the last two days DNS', () => {
    const event = saveOverall(RALLY, 'Bronze', {raceOutcome: 'dnf'});
    expect(listPartValues(event, 'raceOutcome')).toEqual([
      undefined,
      undefined,
      undefined,
      'dns',
      'dns',
    ]);
  });

  test.each([
    ['dnf', null, 5],
    ['dns', 'finished', 5],
    ['dns', 'dnf', 3],
  ])('a %s corrected to %s leaves %d days planned', (mistake, raceOutcome, expectedCount) => {
    let {snapshot} = loadEvent(RALLY);
    [{raceOutcome: mistake}, {raceOutcome}].forEach(fields => {
      const event = findEvent(snapshot, 'rally');
      snapshot = snapshot.applyChanges(
        buildOverallChanges({event, raceClass: 'Bronze', fields, now}),
      );
    });
    const plannedParts = findEvent(snapshot, 'rally').parts.filter(
      part => part.status === 'planned' && !part.raceOutcome,
    );
    expect(plannedParts).toHaveLength(expectedCount);
  });

  test('a DNS in one class leaves practice and the other class', () => {
    const event = saveOverall(MOTO_DAY, 'Open B', {raceOutcome: 'dns'});
    expect(listPartValues(event, 'raceOutcome')).toEqual([
      undefined,
      'finished',
      'dns',
      undefined,
      'dns',
    ]);
  });
});
