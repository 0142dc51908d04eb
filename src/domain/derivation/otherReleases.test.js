import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {getDayTargets} from '../food/dayTargets';
import {createSnapshot} from '../records/recordSnapshot';
import {buildRefreshChanges} from './derivedRecords';

const TODAY = '2027-06-15';
const NOW = new Date(`${TODAY}T07:00`);

function createScoredSnapshot(formulaVersion) {
  const score = {date: TODAY, slot: 'morning', total: 61, band: 'steady', formulaVersion};
  const target = {date: TODAY, kcal: 2700, proteinG: 150, carbsG: 350, fatG: 75, formulaVersion};
  return createSnapshot([
    createProfileRecord(),
    buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS),
    {collection: 'scores', id: `${TODAY}:morning`, fields: score},
    {collection: 'targets', id: TODAY, fields: target},
  ]);
}

const listRecalculatedIds = snapshot =>
  buildRefreshChanges({snapshot, now: NOW})
    .filter(({operation}) => operation !== 'create')
    .map(({id}) => id);

test('a score and a target of a newer formula are not recalculated', () => {
  expect(listRecalculatedIds(createScoredSnapshot(99))).toEqual([]);
});

test('a score and a target of an older formula are recalculated', () => {
  expect(listRecalculatedIds(createScoredSnapshot(1))).toEqual([TODAY, `${TODAY}:morning`]);
});

test('the target of a newer formula is the one shown', () => {
  const snapshot = createScoredSnapshot(99);
  expect(getDayTargets({snapshot, date: TODAY, today: TODAY}).kcal).toBe(2700);
});

test.each([
  [{goal: 'recomposition'}, 2492],
  [{sex: 'unspecified'}, 2376],
])('the unknown profile value %j gives a target of %i kcal', (fields, expectedKcal) => {
  const snapshot = createSnapshot([createProfileRecord(fields)]);
  expect(getDayTargets({snapshot, date: TODAY, today: TODAY}).kcal).toBe(expectedKcal);
});
