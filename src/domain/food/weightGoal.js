import {addDays} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {isAdult} from '../profile';

export const KCAL_PER_BODY_KG = 7700;
export const GOAL_SIGNS = {lose: -1, gain: 1};

export const MIN_BMI = 18.5;
export const MAX_WEEKLY_RATE_FRACTION = 0.007;
const MAX_PROJECTION_DAY_COUNT = 730;

export function calculateMinGoalKg({heightCm}) {
  return MIN_BMI * (heightCm / 100) ** 2;
}

export function getWeeklyRateBounds({weightKg}) {
  return {...fieldBounds.WeightGoal.weeklyRateKg, max: MAX_WEEKLY_RATE_FRACTION * weightKg};
}

export function isGoalWeightOffered(profile) {
  return profile.goal === 'gain' || (profile.goal === 'lose' && isAdult(profile));
}

/**
 * Returns the `{kg, weeklyRateKg}` in effect, each null if unset. The limits are applied on read,
 * because the goal, weight, height and age can change after `profile.weightGoal` was saved.
 */
export function getWeightGoal(profile) {
  const isCurrent = profile.weightGoal?.goal === profile.goal && isGoalWeightOffered(profile);
  const {kg, weeklyRateKg} = isCurrent ? profile.weightGoal : {};
  return {
    kg: kg ? Math.max(kg, calculateMinGoalKg(profile)) : null,
    weeklyRateKg:
      weeklyRateKg && isAdult(profile)
        ? Math.min(weeklyRateKg, getWeeklyRateBounds(profile).max)
        : null,
  };
}

/**
 * Returns `{goalKg, status, date?}` for `trend` ({date, kg, kgPerDay}), or null without a goal
 * weight. `status` is 'reached', 'unknown' (no slope), 'stalled' or 'approaching', which has `date`.
 */
export function projectWeightGoal(profile, trend) {
  const goalKg = getWeightGoal(profile).kg;
  if (goalKg === null) {
    return null;
  }
  if ((goalKg - trend.kg) * GOAL_SIGNS[profile.goal] <= 0) {
    return {goalKg, status: 'reached'};
  }
  if (trend.kgPerDay === null) {
    return {goalKg, status: 'unknown'};
  }
  const dayCount = (goalKg - trend.kg) / trend.kgPerDay;
  return dayCount > 0 && dayCount <= MAX_PROJECTION_DAY_COUNT
    ? {goalKg, status: 'approaching', date: addDays(trend.date, Math.max(1, Math.round(dayCount)))}
    : {goalKg, status: 'stalled'};
}
