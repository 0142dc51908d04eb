import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {calculateTargets} from './targets';
import {getWeightGoal, projectWeightGoal} from './weightGoal';

const buildProfile = (weightGoal, fields) =>
  createProfileRecord({goal: 'lose', weightGoal: {goal: 'lose', ...weightGoal}, ...fields}).fields;

test.each([
  ['0.5 kg a week is 550 kcal a day', {weeklyRateKg: 0.5}, {}, -550],
  ['a rate stops at 0.7% of the body weight', {weeklyRateKg: 1}, {}, -616],
  ['a rate of gain is a surplus', {goal: 'gain', weeklyRateKg: 0.2}, {goal: 'gain'}, 220],
  ['a rate of loss is ignored after the goal changes', {weeklyRateKg: 0.5}, {goal: 'gain'}, 300],
  ['a rate is ignored under 18', {goal: 'gain', weeklyRateKg: 0.5}, {goal: 'gain', age: 17}, 300],
  ['a goal weight alone keeps the standard deficit', {kg: 75}, {}, -400],
])('%s', (_description, weightGoal, fields, expectedKcal) => {
  expect(calculateTargets({profile: buildProfile(weightGoal, fields)}).goalKcal).toBe(expectedKcal);
});

test('with a chosen rate, the floor applies before ride energy is added', () => {
  const profile = buildProfile({weeklyRateKg: 0.8}, {weightKg: 120, heightCm: 160, sex: 'female'});
  const rides = [{status: 'planned', plannedMin: 60, intensity: 3}];
  expect(calculateTargets({profile, rides}).kcal).toBe(1889 + 480);
});

test('a goal weight is never below a BMI of 18.5', () => {
  expect(getWeightGoal(buildProfile({kg: 60}, {heightCm: 200})).kg).toBe(74);
});

test('a rider under 18 has no goal weight for loss', () => {
  expect(getWeightGoal(buildProfile({kg: 75}, {age: 17})).kg).toBeNull();
});

test.each([
  [80, -0.1, {status: 'approaching', date: '2027-08-04'}],
  [80, 0.1, {status: 'stalled'}],
  [80, 0, {status: 'stalled'}],
  [80, -0.001, {status: 'stalled'}],
  [80, null, {status: 'unknown'}],
  [74.9, -0.1, {status: 'reached'}],
])('%d kg at %p kg a day towards 75 kg is %j', (kg, kgPerDay, expected) => {
  const projection = projectWeightGoal(buildProfile({kg: 75}), {date: '2027-06-15', kg, kgPerDay});
  expect(projection).toEqual({goalKg: 75, ...expected});
});
