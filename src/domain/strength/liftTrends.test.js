import {
  buildDeadliftRecords,
  buildLiftRecords,
  DEADLIFTS,
  getOffsetDate,
  PLANK,
} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getWorkout} from '../training/performedWorkouts';
import {listLiftTrends, listNewRecords} from './liftTrends';

describe('listNewRecords', () => {
  function listRecordTypes(...recordLists) {
    const snapshot = createSnapshot(recordLists.flat());
    const workout = getWorkout(snapshot, `session:${getOffsetDate(0)}`);
    return listNewRecords(snapshot, workout).map(record => record.type);
  }

  it.each([
    [{loadKg: 105, reps: 5}, ['best_set']],
    [{loadKg: 100, reps: 6}, ['best_set']],
    [{loadKg: 105, reps: 2}, ['heaviest']],
    [{loadKg: 100, reps: 5}, []],
  ])('compares %j with an earlier 100 kg × 5', (set, expectedTypes) => {
    expect(
      listRecordTypes(buildDeadliftRecords(-400, 100), buildLiftRecords(0, DEADLIFTS, [set])),
    ).toEqual(expectedTypes);
  });

  it('finds a longer hold', () => {
    expect(
      listRecordTypes(
        buildLiftRecords(-7, PLANK, [{seconds: 40}]),
        buildLiftRecords(0, PLANK, [{seconds: 45}]),
      ),
    ).toEqual(['best_set']);
  });

  it('finds none in a first attempt', () => {
    expect(listRecordTypes(buildDeadliftRecords(0, 100))).toEqual([]);
  });
});

it.each([
  [18, {metric: 'estimated_max', points: [{value: 105}, {value: 140}]}],
  [17, {metric: 'load', points: [{value: 90}, {value: 120}]}],
])('the trend of a lift at age %d is %j', (age, expected) => {
  const snapshot = createSnapshot([
    ...buildDeadliftRecords(-7, 90),
    ...buildDeadliftRecords(0, 120),
  ]);
  const dates = {startDate: getOffsetDate(-30), endDate: getOffsetDate(0)};
  expect(listLiftTrends({snapshot, profile: {age}, ...dates})).toMatchObject([expected]);
});
