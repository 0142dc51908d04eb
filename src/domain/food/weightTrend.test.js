import fc from 'fast-check';
import {buildWeightEntry} from '../../../test/readinessRecords';
import {addDays, listDates} from '../dates';
import {createSnapshot} from '../records/recordSnapshot';
import {getAdjustmentKcal} from './weightTrend';

const MONDAY = '2027-06-14';

const buildTrend = changeKg => [
  buildWeightEntry('2027-06-01', 80),
  buildWeightEntry('2027-06-13', 80 + changeKg),
];
const getAdjustment = (records, profile, date = MONDAY) =>
  getAdjustmentKcal({snapshot: createSnapshot(records), profile, date});

test.each([
  ['lose', 0.4, -100],
  ['lose', 0.3, 0],
  ['lose', -1, 0],
  ['gain', -0.4, 100],
  ['gain', 1, 0],
  ['maintain', 0.4, -100],
  ['maintain', -0.4, 100],
])('the goal %s with a change of %d kg adjusts by %i kcal', (goal, changeKg, expected) => {
  expect(getAdjustment(buildTrend(changeKg), {goal})).toBe(expected);
});

test('weights that span fewer than seven days adjust nothing', () => {
  const records = [buildWeightEntry('2027-06-07', 80), buildWeightEntry('2027-06-13', 83)];
  expect(getAdjustment(records, {goal: 'lose'})).toBe(0);
});

test('the fitted line absorbs a single outlier', () => {
  const records = listDates('2027-05-31', '2027-06-13').map(date =>
    buildWeightEntry(date, date === '2027-06-13' ? 80.6 : 80),
  );
  expect(getAdjustment(records, {goal: 'lose'})).toBe(0);
});

test('weights entered after Monday do not affect that week', () => {
  const records = [buildWeightEntry('2027-06-08', 80), buildWeightEntry('2027-06-18', 82)];
  expect(getAdjustment(records, {goal: 'lose'}, '2027-06-20')).toBe(0);
});

test('the steps of consecutive Mondays add up', () => {
  const records = [buildWeightEntry('2027-05-24', 79), ...buildTrend(1)];
  expect(getAdjustment(records, {goal: 'lose'})).toBe(-200);
});

test('one typing error among five weigh-ins adjusts nothing', () => {
  const records = ['01', '04', '07', '10', '13'].map(day =>
    buildWeightEntry(`2027-06-${day}`, day === '13' ? 88 : 80),
  );
  expect(getAdjustment(records, {goal: 'lose'})).toBe(0);
});

test('adjustments stop at 300 kcal', () => {
  const records = listDates('2027-04-01', '2027-06-13').map((date, index) =>
    buildWeightEntry(date, 80 + index * 0.1),
  );
  expect(getAdjustment(records, {goal: 'lose'})).toBe(-300);
});

test('the adjustment persists through weeks without records', () => {
  expect(getAdjustment(buildTrend(1), {goal: 'lose'}, '2028-06-14')).toBe(-100);
});

test('weights from before the goal started are ignored', () => {
  const records = buildTrend(1);
  expect(getAdjustment(records, {goal: 'lose', goalStartDate: '2027-06-12'})).toBe(0);
});

test('any sequence of edits gives the adjustment of its final weights', () => {
  const editArbitrary = fc.record({
    operation: fc.constantFrom('create', 'create', 'delete'),
    dayIndex: fc.nat(41),
    kg: fc.integer({min: 78, max: 82}),
  });
  const profile = {goal: 'maintain'};
  fc.assert(
    fc.property(fc.array(editArbitrary, {minLength: 20}), edits => {
      let snapshot = createSnapshot();
      const adjustmentsKcal = edits.map(({operation, dayIndex, kg}) => {
        const entry = buildWeightEntry(addDays('2027-05-03', dayIndex), kg);
        snapshot = snapshot.applyChanges([{operation, ...entry}]);
        return getAdjustmentKcal({snapshot, profile, date: MONDAY});
      });
      const records = snapshot
        .listAll('weightEntries')
        .map(({date, kg}) => buildWeightEntry(date, kg));
      expect(adjustmentsKcal.at(-1)).toBe(getAdjustment(records, profile));
    }),
  );
});

describe('in a snapshot without the old months', () => {
  const buildTarget = (date, fields) => ({
    collection: 'targets',
    id: date,
    fields: {date, ...fields},
  });
  const STORED_TARGET = buildTarget('2027-06-12', {adjustmentKcal: -100});

  test.each([
    ['the stored adjustment continues', [], {}, -100],
    ['a later Monday adds its step', buildTrend(0.4), {}, -200],
    [
      'a paused target is skipped',
      [buildTarget('2027-06-13', {adjustmentKcal: 0, goalPause: 'race'})],
      {},
      -100,
    ],
    ['a target of an earlier goal is ignored', [], {goalStartDate: '2027-06-13'}, 0],
  ])('%s', (_description, records, fields, expectedKcal) => {
    const snapshot = {...createSnapshot([STORED_TARGET, ...records]), isPartial: true};
    const profile = {goal: 'lose', ...fields};
    expect(getAdjustmentKcal({snapshot, profile, date: MONDAY})).toBe(expectedKcal);
  });
});
