import {addDays, countDaysBetween} from '../dates';
import {getProfile} from '../profile';
import {calculateMean, calculateMedian} from '../statistics';
import {getWeightGoal, GOAL_SIGNS, projectWeightGoal} from './weightGoal';
import {fitWeightTrend} from './weightTrend';

const MEAN_DAY_COUNT = 7;
const RATE_DAY_COUNT = 28;
// Water moves a weigh-in by less than this, so a larger difference is a typing error.
export const MAX_WEIGH_IN_DEVIATION = 0.05;
// Glycogen and its water return when a deficit ends, which must not restart the deficit.
export const GOAL_HYSTERESIS_KG = 1;

function calculateMeanWithoutOutliers(weights) {
  const medianKg = calculateMedian(weights);
  const inliers = weights.filter(kg => Math.abs(kg / medianKg - 1) <= MAX_WEIGH_IN_DEVIATION);
  return calculateMean(inliers) ?? medianKg;
}

function listWeightPoints({snapshot, today, dayCount}) {
  const startDate = addDays(today, 1 - dayCount);
  const entries = snapshot
    .listBetween('weightEntries', addDays(startDate, 1 - MEAN_DAY_COUNT), today)
    .map(entry => ({...entry, dayIndex: countDaysBetween(startDate, entry.date)}));
  return entries
    .map((entry, index) => {
      const weights = entries
        .slice(Math.max(0, index + 1 - MEAN_DAY_COUNT), index + 1)
        .filter(({dayIndex}) => entry.dayIndex - dayIndex < MEAN_DAY_COUNT)
        .map(({kg}) => kg);
      return {...entry, meanKg: calculateMeanWithoutOutliers(weights)};
    })
    .filter(({dayIndex}) => dayIndex >= 0);
}

/**
 * Returns the weights of the `dayCount` days up to `today` as `{points, changeKg}`. A point is an
 * entry with its `dayIndex` and `meanKg`, the mean of the seven days that end on its date.
 * `changeKg` is the fitted change over the range, or null (see fitWeightTrend).
 */
export function getWeightHistory({snapshot, today, dayCount}) {
  const points = listWeightPoints({snapshot, today, dayCount});
  return {points, changeKg: fitWeightTrend(points)?.changeKg ?? null};
}

const getTrendKg = (profile, points) => points.at(-1)?.meanKg ?? profile.weightKg;

/**
 * Whether the seven-day mean has reached the goal weight in the 28 days up to `date`, since the goal
 * was set, and has stayed within GOAL_HYSTERESIS_KG of it.
 */
export function isGoalWeightReached({snapshot, profile, date}) {
  const goalKg = getWeightGoal(profile).kg;
  if (goalKg === null) {
    return false;
  }
  const points = listWeightPoints({snapshot, today: date, dayCount: RATE_DAY_COUNT});
  const remainingKg = points
    .filter(point => point.date >= (profile.weightGoal.date ?? ''))
    .map(point => point.meanKg)
    .concat(getTrendKg(profile, points))
    .map(meanKg => (goalKg - meanKg) * GOAL_SIGNS[profile.goal])
    .findLast(kg => kg <= 0 || kg > GOAL_HYSTERESIS_KG);
  return remainingKg <= 0;
}

/**
 * Returns `{trendKg, weeklyChangeKg, projection}` from the last 28 days: the latest seven-day mean,
 * the fitted rate or null, and the result of projectWeightGoal.
 */
export function getWeightProgress({snapshot, today}) {
  const profile = getProfile(snapshot);
  const points = listWeightPoints({snapshot, today, dayCount: RATE_DAY_COUNT});
  const trendKg = getTrendKg(profile, points);
  const kgPerDay = fitWeightTrend(points)?.kgPerDay ?? null;
  return {
    trendKg,
    weeklyChangeKg: kgPerDay === null ? null : kgPerDay * 7,
    projection: isGoalWeightReached({snapshot, profile, date: today})
      ? {goalKg: getWeightGoal(profile).kg, status: 'reached'}
      : projectWeightGoal(profile, {date: today, kg: trendKg, kgPerDay}),
  };
}
