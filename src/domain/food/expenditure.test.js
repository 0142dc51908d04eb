import {createRandomSource} from '../../../dev/history/createHistory';
import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildMeal, buildWeightEntry} from '../../../test/readinessRecords';
import {listDates} from '../dates';
import {createSnapshot} from '../records/recordSnapshot';
import {calculateMedian} from '../statistics';
import {getDayTargets} from './dayTargets';
import {estimateExpenditureKcal, getExpenditureOffer} from './expenditure';

const DATES = listDates('2027-05-17', '2027-06-13');

/** 2,200 kcal a day with 300 kcal of riding while losing 0.5 kg a week. */
function buildDays(getOverrides = () => null) {
  return DATES.map((date, index) => ({
    date,
    consumedKcal: 2200,
    rideKcal: 300,
    weightKg: 82 - index / 14,
    ...getOverrides(index),
  }));
}

test.each([
  ['complete records', () => null, 2450],
  ['20 logged days', index => index < 8 && {consumedKcal: null}, 2450],
  ['19 logged days', index => index < 9 && {consumedKcal: 0}, null],
  ['days under half the median intake', index => index < 5 && {consumedKcal: 1099}, 2450],
  ['14 weigh-ins', index => index % 2 === 0 && {weightKg: null}, 2450],
  ['13 weigh-ins', index => (index % 2 === 0 || index === 9) && {weightKg: null}, null],
  ['weigh-ins that span 21 days', index => index < 6 && {weightKg: null}, 2450],
  ['weigh-ins that span 20 days', index => index < 7 && {weightKg: null}, null],
  ['a mistyped weight', index => index === 27 && {weightKg: 88}, 2450],
])('the estimate with %s', (_description, getOverrides, expectedKcal) => {
  expect(estimateExpenditureKcal(buildDays(getOverrides))).toBe(expectedKcal);
});

test('days before the last 28 are ignored, in any order', () => {
  const oldDay = {date: '2027-05-16', consumedKcal: 9000, rideKcal: 0, weightKg: 90};
  expect(estimateExpenditureKcal([...buildDays(), oldDay])).toBe(2450);
});

test('no days give no estimate', () => {
  expect(estimateExpenditureKcal([])).toBeNull();
});

test('500 simulated riders are measured with a median error under 100 kcal', () => {
  const random = createRandomSource(1);
  const sampleNormal = deviation =>
    deviation * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const sampleDates = count => {
    const dates = [...DATES];
    return Array.from(
      {length: count},
      () => dates.splice(Math.floor(random() * dates.length), 1)[0],
    );
  };

  function simulateErrorKcal() {
    const expenditureKcal = 2000 + 1200 * random();
    const balanceKcal = -600 + 900 * random();
    const [weighInDates, missedDates, partialDates] = [20, 4, 2].map(sampleDates);
    let weightKg = 65 + 40 * random();
    const days = DATES.map(date => {
      const rideKcal = random() < 2 / 7 ? 500 + 1000 * random() : 0;
      const intakeKcal = expenditureKcal + balanceKcal + 0.7 * rideKcal + sampleNormal(250);
      const loggedKcal = partialDates.includes(date) ? intakeKcal / 4 : intakeKcal;
      const day = {
        date,
        rideKcal,
        consumedKcal: missedDates.includes(date) ? null : loggedKcal,
        weightKg: weighInDates.includes(date) ? weightKg + sampleNormal(0.5) : null,
      };
      weightKg += (intakeKcal - rideKcal - expenditureKcal) / 7700;
      return day;
    });
    return Math.abs(estimateExpenditureKcal(days) - expenditureKcal);
  }

  expect(calculateMedian(Array.from({length: 500}, simulateErrorKcal))).toBeLessThan(100);
});

describe('an expenditure of 2,700 kcal accepted on Wednesday 9 June, measured since as 3,200', () => {
  function getTargets(date, fields) {
    const snapshot = createSnapshot([
      createProfileRecord({acceptedExpenditure: {date: '2027-06-09', kcal: 2700}, ...fields}),
      ...listDates('2027-05-10', '2027-07-12').flatMap((day, index) => [
        buildMeal(day, 2650),
        buildWeightEntry(day, 84 - index / 14),
      ]),
    ]);
    return getDayTargets({snapshot, date, today: date});
  }

  test.each([
    ['replaces the formula and the weekly adjustment', '2027-06-13', 2700],
    ['moves by 100 kcal on Monday', '2027-06-14', 2800],
    ['moves again a week later', '2027-06-21', 2900],
    ['stays within 20% of the formula', '2027-07-12', 2990],
  ])('%s', (_description, date, expectedKcal) => {
    expect(getTargets(date).kcal).toBe(expectedKcal);
  });

  test('is ignored under 18', () => {
    expect(getTargets('2027-06-13', {age: 17}).expenditureKcal).toBeNull();
  });
});

test('a day with only a ride’s pack is not a logged day', () => {
  const pack = {...buildMeal('2027-06-13', 1800), id: 'pack:r1'};
  const snapshot = createSnapshot([createProfileRecord(), buildMeal('2027-06-12', 2200), pack]);
  expect(getExpenditureOffer({snapshot, today: '2027-06-14'}).loggedDayCount).toBe(1);
});
