// An input is `{value, source}`. Its source is 'manual' (typed in a check-in), 'health', 'drinks',
// 'food', 'mean' (of the previous seven days) or 'missing', in which case the value is null.
import {addDays, listDates} from '../dates';
import {getTargetFields} from '../food/dayTargets';
import {calculateMean, sumValues} from '../statistics';
import {getSlotId} from './slots';
import {getDayWater} from './water';

export const MEAN_DAY_COUNT = 7;
export const BASELINE_DAY_COUNT = 14;

const MIN_BASELINE_READING_COUNT = 3;
const MISSING_INPUT = {value: null, source: 'missing'};
const HEALTH_FIELDS = {sleepHours: 'healthSleepHours', restingHr: 'healthRestingHr'};
const MANUAL_FIELDS = ['sleepHours', 'sleepQuality', 'soreness', 'restingHr', 'waterMl'];
const READING_FIELDS = [...MANUAL_FIELDS, ...Object.values(HEALTH_FIELDS)];

/** Whether the rider answered `checkIn`, as opposed to a record that holds Health data only. */
export function isCheckInAnswered(checkIn) {
  return MANUAL_FIELDS.some(field => checkIn?.[field] != null);
}

/** Whether `input` was recorded for the scored day, as opposed to estimated or missing. */
export function isInputRecorded({source}) {
  return source !== 'mean' && source !== 'missing';
}

/** Lists the check-ins with readings that the score of `date` and `slot` uses, morning first. */
export function listSlotCheckIns(snapshot, date, slot) {
  return (slot === 'evening' ? ['morning', 'evening'] : ['morning'])
    .map(checkInSlot => snapshot.getRecord('checkIns', getSlotId(date, checkInSlot)))
    .filter(checkIn => READING_FIELDS.some(field => checkIn?.[field] != null));
}

/** Returns the latest manual value of `field` in one day's `checkIns`, else Health's, else null. */
export function findReading(checkIns, field) {
  const findValue = name => checkIns.findLast(checkIn => checkIn[name] != null)?.[name];
  const manualValue = findValue(field);
  if (manualValue != null) {
    return {value: manualValue, source: 'manual'};
  }
  const healthValue = field in HEALTH_FIELDS ? findValue(HEALTH_FIELDS[field]) : null;
  return healthValue == null ? null : {value: healthValue, source: 'health'};
}

/** A total typed on the next morning replaces what was logged on `date`. */
function findFinalWater(snapshot, date) {
  const nextMorning = snapshot.getRecord('checkIns', getSlotId(addDays(date, 1), 'morning'));
  return nextMorning?.waterMl == null
    ? getDayWater(snapshot, date)
    : {value: nextMorning.waterMl, source: 'manual'};
}

function findConsumedKcal(snapshot, date) {
  const entries = snapshot.listOnDate('foodEntries', date);
  return entries.length === 0
    ? null
    : {value: sumValues(entries.map(entry => entry.kcal)), source: 'food'};
}

function readCompletedDay(snapshot, date) {
  const checkIns = listSlotCheckIns(snapshot, date, 'evening');
  return {
    sleepHours: findReading(checkIns, 'sleepHours'),
    sleepQuality: findReading(checkIns, 'sleepQuality'),
    soreness: findReading(checkIns, 'soreness'),
    restingHr: findReading(checkIns, 'restingHr'),
    waterMl: findFinalWater(snapshot, date),
    consumedKcal: findConsumedKcal(snapshot, date),
  };
}

const listValues = (days, name) => days.filter(day => day[name]).map(day => day[name].value);

function estimateInput(days, name) {
  const value = calculateMean(listValues(days, name));
  return value === null ? MISSING_INPUT : {value, source: 'mean'};
}

/**
 * Returns `gatherInputs(date, slot)` for dates from `startDate` to `endDate`. Consecutive scores
 * share most of their 14-day window, so each day's records are read once.
 */
export function createInputGatherer({snapshot, startDate, endDate, today}) {
  const dates = listDates(addDays(startDate, -BASELINE_DAY_COUNT), endDate);
  const days = dates.map(date => readCompletedDay(snapshot, date));

  return function gatherInputs(date, slot) {
    const index = dates.indexOf(date);
    const isEvening = slot === 'evening';
    const intakeIndex = isEvening ? index : index - 1;
    const previousWeek = days.slice(index - MEAN_DAY_COUNT, index);
    const heartRates = listValues(days.slice(index - BASELINE_DAY_COUNT, index), 'restingHr');
    const checkIns = listSlotCheckIns(snapshot, date, slot);
    const ownCheckIns = checkIns.filter(checkIn => checkIn.slot === slot);
    const water = isEvening ? getDayWater(snapshot, date) : days[intakeIndex].waterMl;
    const targets = getTargetFields({snapshot, date, today});
    const intakeTargets = isEvening
      ? targets
      : getTargetFields({snapshot, date: dates[intakeIndex], today});

    return {
      inputs: {
        sleepHours:
          findReading(checkIns, 'sleepHours') ?? estimateInput(previousWeek, 'sleepHours'),
        sleepQuality:
          findReading(checkIns, 'sleepQuality') ?? estimateInput(previousWeek, 'sleepQuality'),
        // Soreness changes during a day, so the morning's value only joins the evening's mean.
        soreness:
          findReading(ownCheckIns, 'soreness') ??
          estimateInput(isEvening ? [...previousWeek, days[index]] : previousWeek, 'soreness'),
        restingHr: findReading(checkIns, 'restingHr') ?? MISSING_INPUT,
        waterMl: water ?? estimateInput(previousWeek, 'waterMl'),
        consumedKcal: days[intakeIndex].consumedKcal ?? estimateInput(previousWeek, 'consumedKcal'),
      },
      references: {
        weightKg: targets.weightKg,
        targetKcal: intakeTargets.kcal,
        restingHrBaseline:
          heartRates.length < MIN_BASELINE_READING_COUNT ? null : calculateMean(heartRates),
      },
    };
  };
}
