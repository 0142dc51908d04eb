import {createRideSnapshot} from '../../../test/fuelRecords';
import {REFERENCE_RIDE} from '../../../test/rideRecords';
import {calculateRidePlan, sumPlannedFluidMl} from './ridePlan';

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

test.each([
  ['two rides', {}, 4160],
  ['a ride and a completed one', {status: 'completed'}, 4160],
  ['a ride and a cancelled one', {status: 'cancelled'}, 2080],
  ['a ride and one without conditions', {tempC: null}, 2080],
])('the planned fluid of %s', (_, secondRide, expectedMl) => {
  const snapshot = createRideSnapshot({'11T09:00': {}, '11T15:00': secondRide});

  expect(sumPlannedFluidMl({snapshot, date: '2027-07-11'})).toBe(expectedMl);
});
