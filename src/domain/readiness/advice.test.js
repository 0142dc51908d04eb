import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, buildMeal, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {findBestImprovement, getAdviceTopic, getEaseOffReason} from './advice';
import {evaluateSlot} from './slotScores';

const TODAY = '2027-06-15';
const YESTERDAY = '2027-06-14';

function buildSnapshot({consumedKcal = 2492, date = TODAY, ...readings}) {
  return createSnapshot([
    createProfileRecord(),
    buildMeal(YESTERDAY, consumedKcal),
    buildCheckIn(date, 'morning', {...OPTIMAL_READINGS, waterMl: 2800, ...readings}),
  ]);
}

const evaluateWith = overrides =>
  evaluateSlot({snapshot: buildSnapshot(overrides), date: TODAY, slot: 'morning', today: TODAY});

test.each([
  [{sleepHours: 4.9}, 'short_sleep'],
  [{sleepHours: 5}, null],
  [{sleepHours: null, healthSleepHours: 4}, 'short_sleep'],
  [{soreness: 5}, 'very_sore'],
  [{soreness: 4}, null],
  [{soreness: 5, date: YESTERDAY}, null],
])('the reason to ease off for %j is %s', (overrides, expected) => {
  expect(getEaseOffReason({snapshot: buildSnapshot(overrides), date: TODAY})).toBe(expected);
});

test('a reason to ease off is the advice even in the Push band', () => {
  const evaluation = evaluateWith({sleepHours: 4});
  expect(evaluation.score.band).toBe('push');
  expect(getAdviceTopic(evaluation, 'short_sleep')).toBe('short_sleep');
});

test.each([
  [{}, 'balanced'],
  [{waterMl: 2000}, 'hydration'],
  [{waterMl: 1500, sleepHours: 5.5}, 'sleep'],
  [{date: YESTERDAY}, 'estimate'],
  [{soreness: null}, 'unrated'],
])('the advice topic for %j is %s', (overrides, expected) => {
  expect(getAdviceTopic(evaluateWith(overrides), null)).toBe(expected);
});

test.each([
  [{waterMl: 2000}, {input: 'waterMl', difference: 800, points: 4}],
  [
    {waterMl: 2000, sleepHours: 6},
    {input: 'sleepHours', difference: 2, points: 7},
  ],
  [{consumedKcal: 3115}, {input: 'consumedKcal', difference: -623, points: 5}],
  [{sleepHours: 10, waterMl: 4000}, null],
  [{sleepHours: 6, date: YESTERDAY}, null],
])('the best improvement for %j is %j', (overrides, expected) => {
  expect(findBestImprovement(evaluateWith(overrides))).toEqual(expected);
});
