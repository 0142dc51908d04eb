import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildCheckIn, buildWeightEntry} from '../../../test/readinessRecords';
import {buildRide} from '../../../test/rideRecords';
import {addDays} from '../dates';
import {createSnapshot} from '../records/recordSnapshot';
import {getTargetFields} from './dayTargets';
import {calculateTargets} from './targets';

const THURSDAY = '2027-06-17';
const PROFILE = createProfileRecord({
  goal: 'lose',
  goalStartDate: '2027-06-01',
  weightGoal: {goal: 'lose', weeklyRateKg: 0.4},
});

const buildSaturdayRace = fields =>
  buildRide(0, {type: 'race', dateTime: '2027-06-19T10:00:00+00:00', ...fields});
const getTargets = (records, date, today = date) =>
  getTargetFields({snapshot: createSnapshot([PROFILE, ...records]), date, today});

test.each([
  [60, {goalKcal: -440, adjustmentKcal: -200}],
  [59.9, {goalKcal: 0, adjustmentKcal: 0}],
])('the deficit ends at a BMI of 18.5: %d kg at 180 cm gives %j', (weightKg, expected) => {
  const profile = {...PROFILE.fields, weightKg};
  expect(calculateTargets({profile, adjustmentKcal: -200})).toMatchObject(expected);
});

test.each([
  ['2027-06-16', 2052],
  ['2027-06-17', 2492],
  ['2027-06-19', 3452],
  ['2027-06-20', 2052],
])('with a race on 19 June, the target of %s is %i kcal', (date, expectedKcal) => {
  expect(getTargets([buildSaturdayRace()], date).kcal).toBe(expectedKcal);
});

test.each([[{status: 'cancelled'}], [{type: 'training'}]])(
  'a ride %j keeps the deficit',
  fields => {
    expect(getTargets([buildSaturdayRace(fields)], THURSDAY).kcal).toBe(2052);
  },
);

test.each([
  ['cancelled', [buildSaturdayRace()], [buildSaturdayRace({status: 'cancelled'})], 2492],
  ['deleted', [buildSaturdayRace()], [], 2492],
  ['moved', [buildSaturdayRace()], [buildSaturdayRace({dateTime: '2027-06-26T10:00:00Z'})], 2492],
  ['logged', [], [buildSaturdayRace({status: 'completed'})], 2052],
])('a past day keeps its target when a race is %s later', (_name, rides, laterRides, kcal) => {
  const target = {collection: 'targets', id: THURSDAY, fields: getTargets(rides, THURSDAY)};
  expect(getTargets([target, ...laterRides], THURSDAY, '2027-06-20').kcal).toBe(kcal);
});

test.each([
  ['2027-06-17', {goalKcal: 0, goalPause: 'illness'}],
  ['2027-06-18', {goalKcal: -440, goalPause: null}],
])('with an illness from 15 to 17 June, the target of %s has %j', (date, expected) => {
  const records = [
    buildCheckIn('2027-06-15', 'morning', {isIll: true}),
    buildCheckIn('2027-06-18', 'morning', {isIll: false}),
  ];
  expect(getTargets(records, date)).toMatchObject(expected);
});

describe('a goal weight of 80 kg', () => {
  /** `weeklyKg` are weigh-ins a week apart, the last on THURSDAY. */
  function getGoalKcal(weeklyKg, {goal = 'lose', date, ...fields} = {}) {
    const profile = createProfileRecord({goal, weightGoal: {goal, kg: 80, date}, ...fields});
    const entries = weeklyKg.map((kg, index) =>
      buildWeightEntry(addDays(THURSDAY, 7 * (index + 1 - weeklyKg.length)), kg),
    );
    const snapshot = createSnapshot([profile, ...entries]);
    return getTargetFields({snapshot, date: THURSDAY, today: THURSDAY}).goalKcal;
  }

  test.each([
    ['keeps the deficit until it is reached', [81, 80.1], -400],
    ['ends the deficit once it is reached', [81, 80], 0],
    ['stays reached within 1 kg', [81, 80, 80.9], 0],
    ['restarts the deficit beyond 1 kg', [80, 81.1], -400],
    ['must then be reached again', [80, 81.1, 80.5], -400],
  ])('%s', (_description, weeklyKg, expectedKcal) => {
    expect(getGoalKcal(weeklyKg)).toBe(expectedKcal);
  });

  test('ends a surplus too', () => {
    expect(getGoalKcal([79, 80.2], {goal: 'gain'})).toBe(0);
  });

  test('is not reached by a weigh-in from before it was set', () => {
    expect(getGoalKcal([79.8, 80.5], {date: THURSDAY})).toBe(-400);
  });

  test('stays reached when another energy setting changes', () => {
    expect(getGoalKcal([79.8, 80.5], {date: '2027-06-01', energyStartDate: THURSDAY})).toBe(0);
  });
});
