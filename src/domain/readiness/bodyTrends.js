// A reading is `{date, value}`. A trend compares the mean of the last seven days with the usual
// range, which comes from the 28 days before them.
import {addDays, listDates} from '../dates';
import {groupItems} from '../groupItems';
import {calculateMean, calculateStandardDeviation} from '../statistics';
import {findReading} from './scoreInputs';

export const MIN_BASELINE_READING_COUNT = 10;

const RECENT_DAY_COUNT = 7;
const BASELINE_DAY_COUNT = 28;
const MIN_RECENT_READING_COUNT = 3;
const MAX_WEEKLY_MEAN_DAY_COUNT = 90;
const RANGE_DEVIATION_COUNT = 0.5;

const LINEAR_SCALE = {transform: value => value, invert: value => value};
/** `minMargin` is the least half-width of the usual range. HRV's only absorbs rounding errors. */
const METRICS = {
  sleepHours: {...LINEAR_SCALE, minMargin: 0.5},
  restingHr: {...LINEAR_SCALE, minMargin: 2},
  hrvMs: {transform: Math.log, invert: Math.exp, minMargin: 1e-9},
};

export const BODY_METRICS = Object.keys(METRICS);

/** SDNN and RMSSD are not comparable, so only readings by the latest one's method are listed. */
function listHrvReadings(checkIns) {
  const hrvCheckIns = checkIns.filter(checkIn => checkIn.healthHrvMs != null);
  const method = hrvCheckIns.at(-1)?.healthHrvMethod;
  return hrvCheckIns
    .filter(checkIn => checkIn.healthHrvMethod === method)
    .map(({date, healthHrvMs}) => ({date, value: healthHrvMs}));
}

function listReadings({snapshot, metric, startDate, endDate}) {
  const checkIns = snapshot.listBetween('checkIns', startDate, endDate);
  if (metric === 'hrvMs') {
    return listHrvReadings(checkIns);
  }
  return [...groupItems(checkIns, checkIn => checkIn.date)]
    .map(([date, dayCheckIns]) => ({date, value: findReading(dayCheckIns, metric)?.value}))
    .filter(({value}) => value != null);
}

function calculateMetricMean(metric, values) {
  const {transform, invert} = METRICS[metric];
  return values.length === 0 ? null : invert(calculateMean(values.map(transform)));
}

function calculateUsualRange(metric, values) {
  if (values.length < MIN_BASELINE_READING_COUNT) {
    return null;
  }
  const {transform, invert, minMargin} = METRICS[metric];
  const scaledValues = values.map(transform);
  const mean = calculateMean(scaledValues);
  const deviation = calculateStandardDeviation(scaledValues);
  const margin = Math.max(minMargin, RANGE_DEVIATION_COUNT * deviation);
  return {min: invert(mean - margin), max: invert(mean + margin)};
}

function getRangeStatus(value, {min, max}) {
  if (value < min) {
    return 'below';
  }
  return value > max ? 'above' : 'usual';
}

/**
 * Returns `{recentMean, usualRange, status}` for `metric`, one of BODY_METRICS. `status` is 'below',
 * 'usual' or 'above'. Each is null while it has too few readings.
 */
export function getBodyTrend({snapshot, metric, today}) {
  const recentStartDate = addDays(today, 1 - RECENT_DAY_COUNT);
  const startDate = addDays(recentStartDate, -BASELINE_DAY_COUNT);
  const readings = listReadings({snapshot, metric, startDate, endDate: today});
  const listValues = isIncluded => readings.filter(isIncluded).map(({value}) => value);
  const recentValues = listValues(({date}) => date >= recentStartDate);
  const baselineValues = listValues(({date}) => date < recentStartDate);

  const recentMean = calculateMetricMean(metric, recentValues);
  const usualRange = calculateUsualRange(metric, baselineValues);
  const hasStatus = usualRange && recentValues.length >= MIN_RECENT_READING_COUNT;
  return {
    recentMean,
    usualRange,
    status: hasStatus ? getRangeStatus(recentMean, usualRange) : null,
  };
}

/** Returns the window of the moving mean for a chart of `dayCount` days. */
export function getMeanDayCount(dayCount) {
  return dayCount > MAX_WEEKLY_MEAN_DAY_COUNT ? BASELINE_DAY_COUNT : RECENT_DAY_COUNT;
}

/**
 * Lists the `dayCount` days up to `today` as `{date, value, mean}`, with the moving mean that ends
 * on each. A missing value or mean is null.
 */
export function listBodyDays({snapshot, metric, today, dayCount}) {
  const {transform, invert} = METRICS[metric];
  const windowSize = getMeanDayCount(dayCount);
  const startDate = addDays(today, 2 - dayCount - windowSize);
  const readings = listReadings({snapshot, metric, startDate, endDate: today});
  const valuesByDate = new Map(readings.map(({date, value}) => [date, value]));
  const dates = listDates(startDate, today);
  let sum = 0;
  let count = 0;
  const updateWindow = (value, sign) => {
    if (value !== undefined) {
      sum += sign * transform(value);
      count += sign;
    }
  };
  return dates
    .map((date, index) => {
      const value = valuesByDate.get(date);
      updateWindow(value, 1);
      updateWindow(valuesByDate.get(dates[index - windowSize]), -1);
      return {date, value: value ?? null, mean: count > 0 ? invert(sum / count) : null};
    })
    .slice(-dayCount);
}
