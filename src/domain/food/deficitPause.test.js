import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRide} from '../../../test/rideRecords';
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
  ['logged', [], [buildSaturdayRace({status: 'completed'})], 2052],
])('a past day keeps its target when a race is %s later', (_name, rides, laterRides, kcal) => {
  const target = {collection: 'targets', id: THURSDAY, fields: getTargets(rides, THURSDAY)};
  expect(getTargets([target, ...laterRides], THURSDAY, '2027-06-20').kcal).toBe(kcal);
});
