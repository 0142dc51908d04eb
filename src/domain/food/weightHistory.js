import {addDays, countDaysBetween} from '../dates';
import {getProfile} from '../profile';
import {calculateMean} from '../statistics';
import {projectWeightGoal} from './weightGoal';
import {fitWeightTrend} from './weightTrend';

const MEAN_DAY_COUNT = 7;
const RATE_DAY_COUNT = 28;

/**
 * Returns the weights of the `dayCount` days up to `today` as `{points, changeKg}`. A point is an
 * entry with its `dayIndex` and `meanKg`, the mean of the seven days that end on its date.
 * `changeKg` is the fitted change over the range, or null (see fitWeightTrend).
 */
export function getWeightHistory({snapshot, today, dayCount}) {
  const startDate = addDays(today, 1 - dayCount);
  const entries = snapshot
    .listBetween('weightEntries', addDays(startDate, 1 - MEAN_DAY_COUNT), today)
    .map(entry => ({...entry, dayIndex: countDaysBetween(startDate, entry.date)}));
  const points = entries
    .map((entry, index) => {
      const weights = entries
        .slice(Math.max(0, index + 1 - MEAN_DAY_COUNT), index + 1)
        .filter(({dayIndex}) => entry.dayIndex - dayIndex < MEAN_DAY_COUNT)
        .map(({kg}) => kg);
      return {...entry, meanKg: calculateMean(weights)};
    })
    .filter(({dayIndex}) => dayIndex >= 0);
  return {points, changeKg: fitWeightTrend(points)?.changeKg ?? null};
}

/**
 * Returns `{trendKg, weeklyChangeKg, projection}` from the last 28 days: the latest seven-day mean,
 * the fitted rate or null, and the result of projectWeightGoal.
 */
export function getWeightProgress({snapshot, today}) {
  const profile = getProfile(snapshot);
  const {points} = getWeightHistory({snapshot, today, dayCount: RATE_DAY_COUNT});
  const trendKg = points.at(-1)?.meanKg ?? profile.weightKg;
  const kgPerDay = fitWeightTrend(points)?.kgPerDay ?? null;
  return {
    trendKg,
    weeklyChangeKg: kgPerDay === null ? null : kgPerDay * 7,
    projection: projectWeightGoal(profile, {date: today, kg: trendKg, kgPerDay}),
  };
}
