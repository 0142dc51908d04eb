import {buildWeightEntry} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getWeightHistory} from './weightHistory';

function getHistory(kgByDate, dayCount) {
  const records = Object.entries(kgByDate).map(([date, kg]) => buildWeightEntry(date, kg));
  return getWeightHistory({snapshot: createSnapshot(records), today: '2027-06-15', dayCount});
}

test('a mean covers the seven days that end on its date, also before the range', () => {
  const {points} = getHistory({'2027-06-08': 90, '2027-06-09': 82, '2027-06-15': 80}, 1);
  expect(points).toMatchObject([{date: '2027-06-15', kg: 80, meanKg: 81}]);
});

test('a mean leaves out a mistyped weigh-in', () => {
  const {points} = getHistory({'2027-06-13': 86, '2027-06-14': 87, '2027-06-15': 68}, 1);
  expect(points).toMatchObject([{kg: 68, meanKg: 86.5}]);
});

test('the change covers the range only', () => {
  const {changeKg} = getHistory({'2027-06-05': 90, '2027-06-06': 81, '2027-06-15': 80}, 10);
  expect(changeKg).toBe(-1);
});
