import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRide} from '../../../test/rideRecords';
import {buildSession, getOffsetDate} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {listActivities, sumLoads} from './activityLoad';

function getLoad(record) {
  const snapshot = createSnapshot([createProfileRecord({age: 30}), record]);
  return sumLoads(listActivities(snapshot, getOffsetDate(-1), getOffsetDate(0)));
}

const getRideLoad = fields => getLoad(buildRide(-1, {status: 'completed', ...fields}));

test('seven hours at effort 6 is 2,520', () => {
  expect(getRideLoad({durationMin: 420, effort: 6, healthActivity: {avgHr: 180}})).toBe(2520);
});

test.each([
  [1, 200],
  [2, 300],
  [3, 500],
  [4, 700],
  [5, 900],
])('100 unrated minutes at intensity %d are %d', (intensity, expectedLoad) => {
  expect(getRideLoad({plannedMin: 100, intensity})).toBe(expectedLoad);
});

test('the heart rate of an unrated ride replaces its planned intensity', () => {
  expect(getRideLoad({durationMin: 100, intensity: 1, healthActivity: {avgHr: 155}})).toBe(700);
});

test.each([{status: 'planned'}, {status: 'cancelled'}, {type: 'race', raceOutcome: 'dns'}])(
  'a ride with %j has no load',
  fields => {
    expect(getRideLoad(fields)).toBe(0);
  },
);

test.each([
  [{kind: 'strength'}, 300],
  [{kind: 'cardio', focus: 'intervals'}, 350],
  [{kind: 'cardio', focus: 'steady_endurance'}, 200],
  [{kind: 'mobility'}, 100],
  [{kind: 'strength', effort: 9}, 450],
  [{kind: 'kind_of_a_newer_release'}, 250],
])('a 50-minute workout with %j is %d', (overrides, expectedLoad) => {
  const fields = {date: getOffsetDate(-1), status: 'done', durationMin: 50, ...overrides};
  expect(getLoad({collection: 'workouts', id: 'workout', fields})).toBe(expectedLoad);
});

test.each(['planned', 'skipped'])('a %s session has no load', status => {
  expect(getLoad(buildSession(-1, {status}))).toBe(0);
});
