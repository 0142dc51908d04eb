import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, buildMeal, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {findBestImprovement, listLargeShortfalls} from './improvements';
import {evaluateSlot} from './slotScores';

const TODAY = '2027-06-15';
const YESTERDAY = '2027-06-14';

function evaluateMorning({consumedKcal = 2492, date = TODAY, ...readings}) {
  const snapshot = createSnapshot([
    createProfileRecord(),
    buildMeal(YESTERDAY, consumedKcal),
    buildCheckIn(date, 'morning', {...OPTIMAL_READINGS, waterMl: 2800, ...readings}),
  ]);
  return evaluateSlot({snapshot, date: TODAY, slot: 'morning', today: TODAY});
}

test.each([
  [{waterMl: 2400}, {input: 'waterMl', difference: 400, points: 2}],
  [{waterMl: 250}, {input: 'waterMl', difference: 500, points: 3}],
  [
    {waterMl: 2000, sleepHours: 6},
    {input: 'sleepHours', difference: 2, points: 7},
  ],
  [{consumedKcal: 500}, {input: 'consumedKcal', difference: 600, points: 5}],
  [{consumedKcal: 4000}, {input: 'consumedKcal', difference: -600, points: 5}],
  [{sleepHours: 10, waterMl: 4000}, null],
  [{sleepHours: 6, date: YESTERDAY}, null],
])('the best improvement for %j is %j', (overrides, expected) => {
  expect(findBestImprovement(evaluateMorning(overrides))).toEqual(expected);
});

test.each([
  [{waterMl: 2300, consumedKcal: 1892}, []],
  [{waterMl: 2299, consumedKcal: 1891}, ['waterMl', 'consumedKcal']],
  [{waterMl: null, consumedKcal: 4000}, []],
])('the large shortfalls of %j are %j', (overrides, expected) => {
  expect(listLargeShortfalls(evaluateMorning(overrides))).toEqual(expected);
});
