import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {calculateTargets, getTargetBreakdown} from './targets';

const PLANNED_RIDE = {status: 'planned', plannedMin: 120, intensity: 3};
const SMALL_PROFILE = {sex: 'female', weightKg: 42, heightCm: 150, age: 60, goal: 'lose'};

const calculateRiderTargets = (overrides, options) =>
  calculateTargets({profile: createProfileRecord(overrides).fields, ...options});

test('a rest day is the resting rate × 1.4, split into macros', () => {
  expect(calculateRiderTargets({})).toMatchObject({
    restingKcal: 1780,
    kcal: 2492,
    proteinG: 144,
    fatG: 69,
    carbsG: 323,
  });
});

test('the resting rate of a woman uses the female offset', () => {
  expect(calculateRiderTargets({sex: 'female', weightKg: 65, heightCm: 170}).restingKcal).toBe(
    1401.5,
  );
});

test.each([
  ['lose', 2092],
  ['gain', 2792],
])('the goal %s gives %i kcal', (goal, expected) => {
  expect(calculateRiderTargets({goal}).kcal).toBe(expected);
});

test.each([
  ['a planned ride', {}, 3452],
  ['a ride at intensity 5', {intensity: 5}, 4092],
  ['a logged duration', {status: 'completed', durationMin: 60}, 2972],
  ['an imported duration', {status: 'completed', stravaActivity: {durationMin: 90}}, 3212],
  ['a cancelled ride', {status: 'cancelled'}, 2492],
  ['an unanswered group ride', {groupRideId: 'g1'}, 2492],
])('the target with %s', (_name, overrides, expected) => {
  expect(calculateRiderTargets({}, {rides: [{...PLANNED_RIDE, ...overrides}]}).kcal).toBe(expected);
});

test('the target is never below the resting rate', () => {
  const profile = {sex: 'female', weightKg: 65, heightCm: 170, goal: 'lose'};
  expect(calculateRiderTargets(profile, {adjustmentKcal: -300}).kcal).toBe(1402);
});

test('the target is never below 1,200 kcal', () => {
  expect(calculateRiderTargets(SMALL_PROFILE).kcal).toBe(1200);
});

test('carbohydrate is never negative', () => {
  const profile = {sex: 'female', weightKg: 200, heightCm: 50, age: 90, goal: 'lose'};
  expect(calculateRiderTargets(profile, {adjustmentKcal: -300}).carbsG).toBe(0);
});

test('a rider under 18 gets no deficit from the goal or the trend', () => {
  expect(calculateRiderTargets({age: 17, goal: 'lose'}, {adjustmentKcal: -200}).kcal).toBe(2583);
});

test('the breakdown reports what the lower bound added', () => {
  expect(getTargetBreakdown(calculateRiderTargets(SMALL_PROFILE))).toEqual({
    baseKcal: 1255,
    rideKcal: 0,
    goalKcal: -400,
    adjustmentKcal: 0,
    minimumKcal: 345,
  });
});
