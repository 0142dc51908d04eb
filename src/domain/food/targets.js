import {isAdult} from '../profile';
import {getRideDurationMin, isRideCounted} from '../rides/rides';
import {sumValues} from '../statistics';
import {KCAL_PER_G} from './nutrients';

const ACTIVITY_FACTOR = 1.4;
const SEX_OFFSET_KCAL = {male: 5, female: -161};
// For a value from a newer release: the midpoint of the two.
const UNKNOWN_SEX_OFFSET_KCAL = -78;
const GOAL_KCAL = {lose: -400, maintain: 0, gain: 300};
const RIDE_KCAL_PER_MIN = 8;
const REFERENCE_INTENSITY = 3;
const MIN_TARGET_KCAL = 1200;
const PROTEIN_G_PER_KG = 1.8;
const FAT_ENERGY_FRACTION = 0.25;

/** The Mifflin–St Jeor equation, rounded to 0.01 kcal. */
function calculateRestingKcal({weightKg, heightCm, age, sex}) {
  const offsetKcal = SEX_OFFSET_KCAL[sex] ?? UNKNOWN_SEX_OFFSET_KCAL;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + offsetKcal;
  return Math.round(restingKcal * 100) / 100;
}

export function calculateRideKcal(ride) {
  return (getRideDurationMin(ride) * RIDE_KCAL_PER_MIN * ride.intensity) / REFERENCE_INTENSITY;
}

/**
 * Returns the Targets fields for one day's `rides`. The first parameter holds every term that
 * depends on the profile, so a stored Targets record can be passed to recalculate a past day.
 */
export function calculateTargetsFromTerms(
  {weightKg, restingKcal, goalKcal, adjustmentKcal},
  rides,
) {
  const rideKcal = sumValues(rides.filter(isRideCounted).map(calculateRideKcal));
  const unboundedKcal = restingKcal * ACTIVITY_FACTOR + rideKcal + goalKcal + adjustmentKcal;
  const kcal = Math.max(Math.round(unboundedKcal), Math.ceil(restingKcal), MIN_TARGET_KCAL);
  const proteinG = PROTEIN_G_PER_KG * weightKg;
  const fatKcal = kcal * FAT_ENERGY_FRACTION;
  const carbsKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_G.proteinG);
  return {
    kcal,
    proteinG: Math.round(proteinG),
    carbsG: Math.round(carbsKcal / KCAL_PER_G.carbsG),
    fatG: Math.round(fatKcal / KCAL_PER_G.fatG),
    weightKg,
    restingKcal,
    rideKcal: Math.round(rideKcal),
    goalKcal,
    adjustmentKcal,
  };
}

/** Returns the first parameter of calculateTargetsFromTerms. */
export function calculateProfileTerms(profile, adjustmentKcal) {
  const minOffsetKcal = isAdult(profile) ? -Infinity : 0;
  const goalKcal = Math.max(GOAL_KCAL[profile.goal] ?? 0, minOffsetKcal);
  return {
    weightKg: profile.weightKg,
    restingKcal: calculateRestingKcal(profile),
    goalKcal,
    adjustmentKcal: Math.max(adjustmentKcal, minOffsetKcal - goalKcal),
  };
}

/** Returns the Targets fields for a day with `rides` and the weight-trend `adjustmentKcal`. */
export function calculateTargets({profile, rides = [], adjustmentKcal = 0}) {
  return calculateTargetsFromTerms(calculateProfileTerms(profile, adjustmentKcal), rides);
}

/**
 * Splits `kcal`, less `carbLoadKcal`, into integer terms that sum to it, or returns null for a record
 * without terms. `baseKcal` is the resting rate × 1.4; `minimumKcal` is what the lower bound added.
 */
export function getTargetBreakdown({
  kcal,
  restingKcal,
  rideKcal,
  goalKcal,
  adjustmentKcal,
  carbLoadKcal,
}) {
  if (restingKcal == null) {
    return null;
  }
  const remainderKcal = kcal - rideKcal - goalKcal - adjustmentKcal - (carbLoadKcal ?? 0);
  const excessKcal = remainderKcal - Math.round(restingKcal * ACTIVITY_FACTOR);
  // An excess of 1 kcal is a rounding difference and belongs to the base term.
  const minimumKcal = excessKcal > 1 ? excessKcal : 0;
  return {baseKcal: remainderKcal - minimumKcal, rideKcal, goalKcal, adjustmentKcal, minimumKcal};
}
