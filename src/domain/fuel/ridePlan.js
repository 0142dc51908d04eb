import {getRideHeat} from '../rides/heat';
import {calculateHydrationPlan, SWEAT_SODIUM_MG_PER_L} from '../rides/hydration';
import {hasRideConditions} from '../rides/rides';
import {DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR, getCarbsGPerHour} from './carbohydrate';

/** Returns the profile's terms of a ride plan, with the defaults for those that are not set. */
export function getFuelNeeds(profile) {
  return {
    sweatRateLph: profile.sweatRateLph,
    // Any later edit of the rate, also by an older release, makes it an estimate again.
    isSweatRateMeasured: profile.sweatRateLph === profile.measuredSweatRateLph,
    sodiumMgPerL: profile.sweatSodiumMgPerL ?? SWEAT_SODIUM_MG_PER_L.average,
    longRideCarbsGPerHour: profile.longRideCarbsGPerHour ?? DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR,
  };
}

/**
 * Returns the inputs and results of calculateHydrationPlan with `heat`, `carbsG` and
 * `carbsGPerHour`, or null for a ride without conditions. `heartRate` is from findRecentHeartRate.
 */
export function calculateRidePlan({ride, profile, heartRate, lastRecoveryScore}) {
  if (!hasRideConditions(ride)) {
    return null;
  }
  const {plannedMin, tempC, humidityPct} = ride;
  const inputs = {
    plannedMin,
    tempC,
    humidityPct,
    lastRecoveryScore,
    intensity: heartRate && !ride.isManualIntensity ? heartRate.intensity : ride.intensity,
    weightKg: profile.weightKg,
    ...getFuelNeeds(profile),
  };
  const carbsGPerHour = getCarbsGPerHour(inputs);
  return {
    ...inputs,
    ...calculateHydrationPlan(inputs),
    heat: getRideHeat(ride),
    carbsGPerHour,
    carbsG: Math.round((carbsGPerHour * plannedMin) / 60),
  };
}
