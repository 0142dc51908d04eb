import {addDays, countDaysBetween, getWeekStart} from '../dates';
import {calculateSlope, clamp} from '../statistics';

const TREND_DAY_COUNT = 14;
const MIN_SPAN_DAY_COUNT = 7;
const TOLERANCE_KG = 0.3;
const STEP_KCAL = 100;
const MAX_ADJUSTMENT_KCAL = 300;
const MAX_LOOKBACK_WEEK_COUNT = 26;

/**
 * Returns the change in kg along the least-squares line from the first to the last of `entries`
 * (sorted by date), or null when they span fewer than seven days.
 */
export function calculateWeightChangeKg(entries) {
  const points = entries.map(({date, kg}) => ({x: countDaysBetween(entries[0].date, date), y: kg}));
  const spanDayCount = points.at(-1)?.x ?? 0;
  if (spanDayCount < MIN_SPAN_DAY_COUNT) {
    return null;
  }
  return Math.round(calculateSlope(points) * spanDayCount * 1000) / 1000;
}

function getStepKcal(goal, changeKg) {
  if (changeKg > TOLERANCE_KG && goal !== 'gain') {
    return -STEP_KCAL;
  }
  return changeKg < -TOLERANCE_KG && goal !== 'lose' ? STEP_KCAL : 0;
}

/**
 * Returns the accumulated weight-trend adjustment in effect on `date`. It continues from the latest
 * stored target of an earlier week, so the cost does not depend on the length of the history.
 */
export function getAdjustmentKcal({snapshot, profile, date}) {
  const goalStartDate = profile.goalStartDate ?? '';

  const listBefore = (collection, monday, dayCount) =>
    snapshot
      .listBetween(collection, addDays(monday, -dayCount), addDays(monday, -1))
      .filter(record => record.date >= goalStartDate);

  function accumulateAdjustment(monday, remainingWeekCount) {
    if (monday <= goalStartDate || remainingWeekCount === 0) {
      return 0;
    }
    const previousKcal =
      listBefore('targets', monday, 7).at(-1)?.adjustmentKcal ??
      accumulateAdjustment(addDays(monday, -7), remainingWeekCount - 1);
    const changeKg = calculateWeightChangeKg(listBefore('weightEntries', monday, TREND_DAY_COUNT));
    const stepKcal = getStepKcal(profile.goal, changeKg ?? 0);
    return clamp(previousKcal + stepKcal, -MAX_ADJUSTMENT_KCAL, MAX_ADJUSTMENT_KCAL);
  }

  return accumulateAdjustment(getWeekStart(date), MAX_LOOKBACK_WEEK_COUNT);
}
