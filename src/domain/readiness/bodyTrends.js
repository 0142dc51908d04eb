// A reading is `{date, value}`. A trend compares the mean of the last seven days with the usual
// range, which comes from the 28 days before them.
import {addDays, listDates} from '../dates';
import {calculateMean, calculateStandardDeviation} from '../statistics';
import {findReading} from './scoreInputs';

export const MIN_BASELINE_READING_COUNT = 10;

const RECENT_DAY_COUNT = 7;
const BASELINE_DAY_COUNT = 28;
const MIN_RECENT_READING_COUNT = 3;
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
function listHrvReadings(snapshot, startDate, endDate) {
  const checkIns = snapshot
    .listBetween('checkIns', startDate, endDate)
    .filter(checkIn => checkIn.healthHrvMs != null);
  return checkIns
    .filter(checkIn => checkIn.healthHrvMethod === checkIns.at(-1).healthHrvMethod)
    .map(({date, healthHrvMs}) => ({date, value: healthHrvMs}));
}

function listReadings({snapshot, metric, startDate, endDate}) {
  if (metric === 'hrvMs') {
    return listHrvReadings(snapshot, startDate, endDate);
  }
  return listDates(startDate, endDate)
    .map(date => ({date, value: findReading(snapshot.listOnDate('checkIns', date), metric)?.value}))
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

/**
 * Lists the `dayCount` days up to `today` as `{date, value, mean}`, with the mean of the seven days
 * that end on each. A missing value or mean is null.
 */
export function listBodyDays({snapshot, metric, today, dayCount}) {
  const startDate = addDays(today, 2 - dayCount - RECENT_DAY_COUNT);
  const readings = listReadings({snapshot, metric, startDate, endDate: today});
  const valuesByDate = new Map(readings.map(({date, value}) => [date, value]));
  const dates = listDates(startDate, today);
  const values = dates.map(date => valuesByDate.get(date) ?? null);
  return dates.slice(-dayCount).map((date, index) => {
    const weekValues = values.slice(index, index + RECENT_DAY_COUNT);
    const recordedValues = weekValues.filter(value => value !== null);
    return {date, value: weekValues.at(-1), mean: calculateMetricMean(metric, recordedValues)};
  });
}
