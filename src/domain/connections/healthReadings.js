// `samples` is `{sleep: [{startTime, endTime}], restingHr: [{time, value}], hrv: [{time, value}]}`,
// with ISO 8601 times. Readings are the daily values of each type: `{sleep: {[date]: hours}, …}`.
import moment from 'moment';
import {addDays, HOUR_MS, listDates, toLocalDate, toLocalTime} from '../dates';
import fieldBounds from '../fieldBounds.json';
import {BASELINE_DAY_COUNT} from '../readiness/scoreInputs';
import {getSlotId} from '../readiness/slots';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {calculateMean, sumValues} from '../statistics';
import {roundToDecimals} from '../units';

export const HEALTH_DATA_TYPES = ['sleep', 'restingHr', 'hrv', 'workouts'];

const CHECK_IN_FIELDS = {
  sleep: 'healthSleepHours',
  restingHr: 'healthRestingHr',
  hrv: 'healthHrvMs',
};

const MAX_SLEEP_GAP_MS = HOUR_MS;
// Evening sleep that ends from 21:00 on is the first part of the next day's night.
const SLEEP_DATE_OFFSET_MS = 3 * HOUR_MS;
const NAP_START_TIME = '12:00';
const MIN_MAIN_SLEEP_MS = 3 * HOUR_MS;
const NIGHT_START_TIME = '18:00';

const listReadingDates = today => listDates(addDays(today, -BASELINE_DAY_COUNT), today);

/** Returns `{startTime, endTime}` from local midnight `dayCount` days ago until `now`. */
export function getRecentRange(now, dayCount) {
  const start = moment(now).subtract(dayCount, 'days').startOf('day');
  return {startTime: start.toISOString(), endTime: now.toISOString()};
}

/** Starts one day before the first reading's date, because a night begins the evening before. */
export function getSampleRange(now) {
  return getRecentRange(now, BASELINE_DAY_COUNT + 1);
}

const isMainSleep = period => period.asleepMs >= MIN_MAIN_SLEEP_MS;

function getSleepDate(period) {
  const isDaytimeSleep = isMainSleep(period) && toLocalTime(period.startMs) < NIGHT_START_TIME;
  return toLocalDate(period.endMs + (isDaytimeSleep ? 0 : SLEEP_DATE_OFFSET_MS));
}

/** Joins `intervals` into periods. `asleepMs` is their union, since devices overlap. */
function listSleepPeriods(intervals) {
  const periods = [];
  intervals
    .map(({startTime, endTime}) => ({startMs: Date.parse(startTime), endMs: Date.parse(endTime)}))
    .sort((first, second) => first.startMs - second.startMs)
    .forEach(({startMs, endMs}) => {
      const period = periods.at(-1);
      if (!period || startMs - period.endMs > MAX_SLEEP_GAP_MS) {
        periods.push({startMs, endMs, asleepMs: endMs - startMs});
      } else if (endMs > period.endMs) {
        period.asleepMs += endMs - Math.max(startMs, period.endMs);
        period.endMs = endMs;
      }
    });
  return periods.map(period => ({...period, date: getSleepDate(period)}));
}

function calculateSleepHours(periods, date) {
  const napStartMs = moment(`${date}T${NAP_START_TIME}`).valueOf();
  const night = periods.filter(
    period => period.date === date && (isMainSleep(period) || period.startMs < napStartMs),
  );
  const hours = roundToDecimals(sumValues(night.map(period => period.asleepMs)) / HOUR_MS, 2);
  return Math.min(hours, fieldBounds.CheckIn.healthSleepHours.max) || null;
}

function listValidSamples(samples, type) {
  const {min, max} = fieldBounds.CheckIn[CHECK_IN_FIELDS[type]];
  return samples[type]
    .filter(({value}) => value >= min && value <= max)
    .map(({time, value}) => ({timeMs: Date.parse(time), value}));
}

function calculateDailyMean(samples, date) {
  const [startMs, endMs] = [date, addDays(date, 1)].map(day => moment(day).valueOf());
  const daySamples = samples.filter(({timeMs}) => timeMs >= startMs && timeMs < endMs);
  const mean = calculateMean(daySamples.map(({value}) => value));
  return mean === null ? null : Math.round(mean);
}

/** Returns the readings of today and the 14 days before, oldest first. Empty days are absent. */
export function calculateReadings(samples, today) {
  const calculateByDate = (calculateValue, items) =>
    Object.fromEntries(
      listReadingDates(today)
        .map(date => [date, calculateValue(items, date)])
        .filter(([, value]) => value !== null),
    );
  return {
    sleep: calculateByDate(calculateSleepHours, listSleepPeriods(samples.sleep)),
    restingHr: calculateByDate(calculateDailyMean, listValidSamples(samples, 'restingHr')),
    hrv: calculateByDate(calculateDailyMean, listValidSamples(samples, 'hrv')),
  };
}

/**
 * Stores `readings` in each morning's check-in, in fields that typed values never share.
 * `hrvMethod` is 'sdnn' or 'rmssd'.
 */
export function buildReadingChanges({snapshot, readings, hrvMethod, today}) {
  return listReadingDates(today).flatMap(date => {
    const id = getSlotId(date, 'morning');
    const checkIn = snapshot.getRecord('checkIns', id);
    // A new time zone moves old samples to other days, which must not rewrite past scores.
    const isFinal = date < addDays(today, -1);
    const entries = Object.entries(CHECK_IN_FIELDS)
      .map(([type, field]) => [field, readings[type][date]])
      .filter(([field, value]) => value != null && !(isFinal && checkIn?.[field] != null));
    const fields = Object.fromEntries(entries);
    const hrvMs = fields.healthHrvMs ?? checkIn?.healthHrvMs;
    if (hrvMs != null && hrvMs === readings.hrv[date]) {
      fields.healthHrvMethod = hrvMethod;
    }
    if (Object.keys(fields).length === 0) {
      return [];
    }
    return checkIn
      ? buildUpdateChanges('checkIns', checkIn, fields)
      : [buildCreateChange('checkIns', id, {date, slot: 'morning', source: 'health', ...fields})];
  });
}
