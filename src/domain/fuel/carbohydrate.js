import {isRace} from '../rides/rides';

// The amounts lie within the ranges of the ACSM's 2016 position statement on nutrition.

export const DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR = 60;

const MIN_FUELED_RIDE_MIN = 60;
const LONG_RIDE_MIN = 150;
export const RECOVERY_RIDE_MIN = 90;
const MAX_EASY_INTENSITY = 2;
export const CARBS_G_PER_HOUR = {easy: 30, medium: 45};
export const PRE_RIDE_PER_KG = {carbsG: 2, fluidMl: 6};
export const RECOVERY_PER_KG = {carbsG: 1, proteinG: 0.3};

export function getCarbsGPerHour({plannedMin, intensity, longRideCarbsGPerHour}) {
  if (plannedMin < MIN_FUELED_RIDE_MIN) {
    return 0;
  }
  if (intensity <= MAX_EASY_INTENSITY) {
    return CARBS_G_PER_HOUR.easy;
  }
  return plannedMin > LONG_RIDE_MIN ? longRideCarbsGPerHour : CARBS_G_PER_HOUR.medium;
}

function scaleByWeight(amountsPerKg, weightKg) {
  return Object.fromEntries(
    Object.entries(amountsPerKg).map(([name, amount]) => [name, Math.round(amount * weightKg)]),
  );
}

function includesRaceOrRideOver(rides, durationMin) {
  return rides.some(ride => isRace(ride) || ride.plannedMin > durationMin);
}

/** Returns the `{carbsG, fluidMl}` to take before the first of a day's `rides`, or null. */
export function calculatePreRideMeal(rides, weightKg) {
  return includesRaceOrRideOver(rides, LONG_RIDE_MIN)
    ? scaleByWeight(PRE_RIDE_PER_KG, weightKg)
    : null;
}

/** Returns the `{carbsG, proteinG}` to take after the last of a day's `rides`, or null. */
export function calculateRecoveryMeal(rides, weightKg) {
  return includesRaceOrRideOver(rides, RECOVERY_RIDE_MIN)
    ? scaleByWeight(RECOVERY_PER_KG, weightKg)
    : null;
}
