import {buildRally} from '../../../test/eventRecords';
import {buildRide} from '../../../test/rideRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {
  buildPriorityChanges,
  findGoalRace,
  listCalendarRaces,
  needsPriorityChoice,
} from './racePriorities';

const TODAY = '2027-06-01';

const buildJuneRace = (day, priority) => ({
  ...buildRide(0, {type: 'race', dateTime: `2027-06-${day}T10:00:00+02:00`, priority}),
  id: day,
});
const listRaces = records => listCalendarRaces(createSnapshot(records), TODAY);

test('the goal race is the nearest one marked primary', () => {
  const races = listRaces([
    buildJuneRace('06'),
    ...buildRally('2027-08-03T07:00', {priority: 'primary'}),
  ]);
  expect(findGoalRace(races)).toMatchObject({collection: 'events', name: 'Carpathian Rally'});
});

test.each([
  ['three unmarked weekends', true, [['06'], ['13'], ['20']]],
  ['two unmarked weekends', false, [['06'], ['13']]],
  ['a free weekend between', false, [['06'], ['13'], ['27']]],
  ['a training race between', false, [['06'], ['13', 'tertiary'], ['20']]],
  [
    'three marked weekends',
    false,
    [
      ['06', 'secondary'],
      ['13', 'secondary'],
      ['20', 'primary'],
    ],
  ],
])('with %s, the need to choose priorities is %s', (_, expected, races) => {
  expect(needsPriorityChoice(listRaces(races.map(race => buildJuneRace(...race))))).toBe(expected);
});

test('a priority is stored on the race, or once on the event', () => {
  const snapshot = createSnapshot([buildJuneRace('06'), ...buildRally('2027-08-03T07:00')]);
  const calendarRaces = listCalendarRaces(snapshot, TODAY);
  expect(buildPriorityChanges({snapshot, calendarRaces, priority: 'tertiary'})).toMatchObject([
    {collection: 'rides', id: '06', fields: {priority: 'tertiary'}},
    {collection: 'events', id: 'rally', fields: {priority: 'tertiary'}},
  ]);
});
