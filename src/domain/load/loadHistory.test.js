import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRideWithLoad} from '../../../test/readinessRecords';
import {getOffsetDate} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getLoadHistory} from './loadHistory';

function listPeriods(dayCount) {
  const today = getOffsetDate(0);
  const fields = {date: today, kind: 'strength', status: 'done', durationMin: 40};
  const snapshot = createSnapshot([
    createProfileRecord(),
    buildRideWithLoad(-7, 300),
    buildRideWithLoad(-6, 600),
    buildRideWithLoad(0, 900),
    {collection: 'workouts', id: 'workout', fields},
  ]);
  return getLoadHistory({snapshot, today, dayCount}).periods;
}

test.each([
  [30, 30],
  [90, 13],
  [365, 52],
])('%d days have %d periods', (dayCount, expectedCount) => {
  expect(listPeriods(dayCount)).toHaveLength(expectedCount);
});

test('a day separates riding from workouts', () => {
  expect(listPeriods(30).at(-1)).toMatchObject({rideLoad: 900, workoutLoad: 240});
});

test('the last weekly period is the last seven days', () => {
  expect(listPeriods(90).slice(-2)).toMatchObject([{rideLoad: 300}, {rideLoad: 1500}]);
});
