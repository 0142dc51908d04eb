import {clamp, sumValues} from '../statistics';
import {calculateWaterTargetMl} from './water';

export const SUB_SCORE_WEIGHTS = {sleep: 0.35, recovery: 0.3, hydration: 0.15, nutrition: 0.2};
export const SUB_SCORE_NAMES = Object.keys(SUB_SCORE_WEIGHTS);
export const BAND_MINIMUMS = {push: 70, steady: 45};
export const FULL_SLEEP_HOURS = 8;
export const POINTS_PER_SLEEP_HOUR = 10;
export const POINTS_PER_QUALITY_STEP = 5;
export const POINTS_PER_SORENESS_STEP = 15;

// Health reports sleep duration but no quality, so an unrated night takes the scale's midpoint.
const DEFAULT_SLEEP_QUALITY = 3;
// Health reports no soreness either, and its resting heart rate must still count.
const DEFAULT_SORENESS = 2;
export const POINTS_PER_BPM = 3;
export const MAX_HEART_RATE_POINTS = 30;
// An exact half can be represented as 69.49999999999999, which must still round up.
const ROUNDING_EPSILON = 1e-9;

const clampScore = value => clamp(value, 0, 100);
const roundScore = value => (value === null ? null : Math.round(value + ROUNDING_EPSILON));

function calculateSleepScore({sleepHours, sleepQuality}) {
  if (sleepHours == null) {
    return null;
  }
  const qualityPoints = ((sleepQuality ?? DEFAULT_SLEEP_QUALITY) - 1) * POINTS_PER_QUALITY_STEP;
  return clampScore(sleepHours * POINTS_PER_SLEEP_HOUR + qualityPoints);
}

function calculateRecoveryScore({soreness, restingHr, restingHrBaseline}) {
  const hasHeartRate = restingHr != null && restingHrBaseline != null;
  if (soreness == null && !hasHeartRate) {
    return null;
  }
  const heartRatePoints = hasHeartRate ? (restingHrBaseline - restingHr) * POINTS_PER_BPM : 0;
  const adjustment = clamp(heartRatePoints, -MAX_HEART_RATE_POINTS, MAX_HEART_RATE_POINTS);
  const sorenessPoints = ((soreness ?? DEFAULT_SORENESS) - 1) * POINTS_PER_SORENESS_STEP;
  return clampScore(100 - sorenessPoints + adjustment);
}

function calculateHydrationScore({waterMl, weightKg}) {
  return waterMl == null ? null : clampScore((waterMl / calculateWaterTargetMl(weightKg)) * 100);
}

function calculateNutritionScore({consumedKcal, targetKcal}) {
  if (consumedKcal == null || targetKcal == null) {
    return null;
  }
  return clampScore(100 - (Math.abs(consumedKcal - targetKcal) / targetKcal) * 100);
}

function getBand(total) {
  if (total >= BAND_MINIMUMS.push) {
    return 'push';
  }
  return total >= BAND_MINIMUMS.steady ? 'steady' : 'back_off';
}

/**
 * Returns the Score fields for `values`, or null when no sub-score can be calculated. A sub-score
 * whose input is null is null too, and its weight is distributed over the others.
 */
export function calculateScore(values) {
  const subScores = {
    sleep: calculateSleepScore(values),
    recovery: calculateRecoveryScore(values),
    hydration: calculateHydrationScore(values),
    nutrition: calculateNutritionScore(values),
  };
  const names = SUB_SCORE_NAMES.filter(name => subScores[name] !== null);
  if (names.length === 0) {
    return null;
  }
  const weightedSum = sumValues(names.map(name => subScores[name] * SUB_SCORE_WEIGHTS[name]));
  const total = roundScore(weightedSum / sumValues(names.map(name => SUB_SCORE_WEIGHTS[name])));
  return {
    total,
    band: getBand(total),
    sleep: roundScore(subScores.sleep),
    recovery: roundScore(subScores.recovery),
    hydration: roundScore(subScores.hydration),
    nutrition: roundScore(subScores.nutrition),
    isPartial:
      names.length < SUB_SCORE_NAMES.length ||
      values.sleepQuality == null ||
      values.soreness == null,
  };
}

/** Returns the fraction of `score.total` that the sub-score `name` determines. */
export function getEffectiveWeight(score, name) {
  const names = SUB_SCORE_NAMES.filter(other => score[other] != null);
  const weightSum = sumValues(names.map(other => SUB_SCORE_WEIGHTS[other]));
  return names.includes(name) ? SUB_SCORE_WEIGHTS[name] / weightSum : 0;
}
