import {getRideDurationMin, isRideCounted} from '../rides/rides';
import {clamp, sumValues} from '../statistics';
import {findProfilePause} from './deficitPause';
import {KCAL_PER_G} from './nutrients';
import {getWeightGoal, GOAL_SIGNS, KCAL_PER_BODY_KG} from './weightGoal';

export const ACTIVITY_FACTOR = 1.4;
export const RESTING_KCAL = {perKg: 10, perCm: 6.25, perYear: 5};
export const SEX_OFFSET_KCAL = {male: 5, female: -161};
// For a value from a newer release: the midpoint of the two.
const UNKNOWN_SEX_OFFSET_KCAL = -78;
export const GOAL_KCAL = {lose: -400, maintain: 0, gain: 300};
export const RIDE_KCAL_PER_MIN = 8;
export const REFERENCE_INTENSITY = 3;
export const MIN_TARGET_KCAL = 1200;
export const MAX_EXPENDITURE_DEVIATION = 0.2;
export const PROTEIN_G_PER_KG = 1.8;
export const FAT_ENERGY_FRACTION = 0.25;

/** The Mifflin–St Jeor equation, rounded to 0.01 kcal. */
function calculateRestingKcal({weightKg, heightCm, age, sex}) {
  const offsetKcal = SEX_OFFSET_KCAL[sex] ?? UNKNOWN_SEX_OFFSET_KCAL;
  const {perKg, perCm, perYear} = RESTING_KCAL;
  const restingKcal = perKg * weightKg + perCm * heightCm - perYear * age + offsetKcal;
  return Math.round(restingKcal * 100) / 100;
}

/** Returns the formula's daily expenditure before riding. */
export function calculateFormulaKcal(profile) {
  return Math.round(calculateRestingKcal(profile) * ACTIVITY_FACTOR);
}

export function clampExpenditureKcal(profile, kcal) {
  const formulaKcal = calculateFormulaKcal(profile);
  const marginKcal = Math.floor(formulaKcal * MAX_EXPENDITURE_DEVIATION);
  return clamp(kcal, formulaKcal - marginKcal, formulaKcal + marginKcal);
}

export function calculateRideKcal(ride) {
  return (getRideDurationMin(ride) * RIDE_KCAL_PER_MIN * ride.intensity) / REFERENCE_INTENSITY;
}

export function sumRideKcal(rides) {
  return sumValues(rides.filter(isRideCounted).map(calculateRideKcal));
}

const getBaseKcal = ({expenditureKcal, restingKcal}) =>
  expenditureKcal ?? restingKcal * ACTIVITY_FACTOR;

/**
 * Returns the Targets fields for one day's `rides`. The first parameter holds every term that
 * depends on the profile, so a stored Targets record can be passed to recalculate a past day.
 */
export function calculateTargetsFromTerms(terms, rides) {
  const {weightKg, restingKcal, goalKcal, adjustmentKcal} = terms;
  const {weeklyRateKg = null, expenditureKcal = null, goalPause = null} = terms;
  const rideKcal = sumRideKcal(rides);
  const restDayKcal = getBaseKcal(terms) + goalKcal + adjustmentKcal;
  const floorKcal = Math.max(Math.ceil(restingKcal), MIN_TARGET_KCAL);
  const kcal = Math.round(
    weeklyRateKg || expenditureKcal
      ? Math.max(restDayKcal, floorKcal) + rideKcal
      : Math.max(restDayKcal + rideKcal, floorKcal),
  );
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
    goalPause,
    adjustmentKcal,
    weeklyRateKg,
    expenditureKcal,
  };
}

/** Returns the daily deficit or surplus of the goal, before any pause (see findGoalPause). */
export function calculateGoalKcal(profile) {
  const {weeklyRateKg} = getWeightGoal(profile);
  return weeklyRateKg
    ? GOAL_SIGNS[profile.goal] * Math.round((weeklyRateKg * KCAL_PER_BODY_KG) / 7)
    : (GOAL_KCAL[profile.goal] ?? 0);
}

/** A reached goal weight pauses a surplus too. Every other pause applies to a deficit only. */
function findGoalPause(profile, dayPause, offsetKcal) {
  if (dayPause === 'reached') {
    return dayPause;
  }
  return offsetKcal < 0 ? (findProfilePause(profile) ?? dayPause) : null;
}

/** Returns the first parameter of calculateTargetsFromTerms. `dayPause` is from findDayPause. */
export function calculateProfileTerms(profile, options = {}) {
  const {expenditureKcal = null, dayPause = null} = options;
  const goalKcal = calculateGoalKcal(profile);
  const adjustmentKcal = expenditureKcal ? 0 : (options.adjustmentKcal ?? 0);
  const goalPause = findGoalPause(profile, dayPause, goalKcal + adjustmentKcal);
  return {
    weightKg: profile.weightKg,
    restingKcal: calculateRestingKcal(profile),
    goalKcal: goalPause ? 0 : goalKcal,
    goalPause,
    adjustmentKcal: goalPause ? 0 : adjustmentKcal,
    weeklyRateKg: goalPause ? null : getWeightGoal(profile).weeklyRateKg,
    expenditureKcal,
  };
}

/**
 * Returns the Targets fields for a day with `rides`. A measured `expenditureKcal` replaces the
 * formula and the weight-trend `adjustmentKcal`.
 */
export function calculateTargets({profile, rides = [], adjustmentKcal, expenditureKcal}) {
  const terms = calculateProfileTerms(profile, {adjustmentKcal, expenditureKcal});
  return calculateTargetsFromTerms(terms, rides);
}

/**
 * Splits `kcal`, less `carbLoadKcal`, into integer terms that sum to it, or returns null for a record
 * without terms. `baseKcal` is the expenditure before riding; `minimumKcal` is what the floor added.
 */
export function getTargetBreakdown(targets) {
  const {kcal, restingKcal, rideKcal, goalKcal, adjustmentKcal, carbLoadKcal} = targets;
  if (restingKcal == null) {
    return null;
  }
  const remainderKcal = kcal - rideKcal - goalKcal - adjustmentKcal - (carbLoadKcal ?? 0);
  const excessKcal = remainderKcal - Math.round(getBaseKcal(targets));
  // An excess of 1 kcal is a rounding difference and belongs to the base term.
  const minimumKcal = excessKcal > 1 ? excessKcal : 0;
  return {baseKcal: remainderKcal - minimumKcal, rideKcal, goalKcal, adjustmentKcal, minimumKcal};
}
