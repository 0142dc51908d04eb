import {REFERENCE_RIDE} from '../../../test/rideRecords';
import {calculateRidePlan} from './ridePlan';

const calculatePlan = (rideFields, profileFields) =>
  calculateRidePlan({
    ride: {...REFERENCE_RIDE, ...rideFields},
    profile: {weightKg: 80, sweatRateLph: 1, ...profileFields},
  });

test.each([
  [59, 5, 0],
  [60, 3, 45],
  [150, 3, 113],
  [151, 3, 151],
  [300, 3, 300],
  [59, 2, 0],
  [60, 2, 30],
  [300, 1, 150],
])('%i minutes at intensity %i take %i g of carbohydrate', (plannedMin, intensity, expected) => {
  expect(calculatePlan({plannedMin, intensity}).carbsG).toBe(expected);
});

test.each([
  [150, 45],
  [180, 90],
])('with 90 g/h chosen for long rides, %i minutes take %i g/h', (plannedMin, expected) => {
  expect(calculatePlan({plannedMin}, {longRideCarbsGPerHour: 90}).carbsGPerHour).toBe(expected);
});

test.each([
  ['measured', 1.6, 6400],
  ['edited after its measurement', 1.2, 5040],
])('five cold hours at a rate that was %s', (_, measuredSweatRateLph, expectedMl) => {
  const plan = calculatePlan(
    {plannedMin: 300, tempC: 5},
    {sweatRateLph: 1.6, measuredSweatRateLph},
  );

  expect(plan.fluidMl).toBe(expectedMl);
});
