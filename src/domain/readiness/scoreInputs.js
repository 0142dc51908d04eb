// An input is `{value, source}`. Its source is 'manual' (typed in a check-in), 'suggested' (accepted
// in one), 'health', 'drinks', 'food', 'mean' (of the previous seven days) or 'missing', in which
// case the value is null.
import {addDays, listDates} from '../dates';
import {getTargetFields} from '../food/dayTargets';
import {listFoodDrinks} from '../food/drinks';
import {getLoggedKcal} from '../food/meals';
import {isPackIntake} from '../fuel/packIntakeId';
import {calculateMean, sumValues} from '../statistics';
import {getSlotId} from './slots';
import {getDayWater} from './water';

export const MEAN_DAY_COUNT = 7;
export const BASELINE_DAY_COUNT = 14;
export const MIN_FOOD_DRINKS_ML = 1000;

const MIN_BASELINE_READING_COUNT = 3;
const MISSING_INPUT = {value: null, source: 'missing'};
/** For each reading, its check-in fields and their sources, in order of precedence. */
const READING_SOURCES = {
  sleepHours: [
    ['sleepHours', 'manual'],
    ['healthSleepHours', 'health'],
    ['suggestedSleepHours', 'suggested'],
  ],
  sleepQuality: [['sleepQuality', 'manual']],
  soreness: [['soreness', 'manual']],
  restingHr: [
    ['restingHr', 'manual'],
    ['healthRestingHr', 'health'],
  ],
};
const READING_FIELDS = [
  ...Object.values(READING_SOURCES).flatMap(sources => sources.map(([field]) => field)),
  'waterMl',
];

/** Whether the rider answered `checkIn`. Soreness is the one answer that each slot requires. */
export function isCheckInAnswered(checkIn) {
  return checkIn?.soreness != null;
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

/**
 * Returns the input `name` from one day's `checkIns`, or null. Soreness is the later slot's. The
 * night is the morning record's, although format 1 can hold an earlier answer in the evening's.
 */
export function findReading(checkIns, name) {
  const preferredSlot = name === 'soreness' ? 'evening' : 'morning';
  for (const [field, source] of READING_SOURCES[name]) {
    const candidates = checkIns.filter(checkIn => checkIn[field] != null);
    const checkIn = candidates.find(({slot}) => slot === preferredSlot) ?? candidates[0];
    if (checkIn) {
      return {value: checkIn[field], source};
    }
  }
  return null;
}

// A rider who tracks no water still logs a ride's pack, or the milk of a breakfast. Alone, these do
// not describe the day's water.
function findWaterMl(snapshot, date) {
  const water = getDayWater(snapshot, date);
  const isIncidental =
    water?.source === 'drinks' &&
    snapshot.listOnDate('drinks', date).every(isPackIntake) &&
    sumValues(listFoodDrinks(snapshot, date).map(drink => drink.volumeMl)) < MIN_FOOD_DRINKS_ML;
  return isIncidental ? null : water;
}

function findConsumedKcal(snapshot, date) {
  const value = getLoggedKcal(snapshot, date);
  return value === null ? null : {value, source: 'food'};
}

function readDay(snapshot, date) {
  const checkIns = snapshot.listOnDate('checkIns', date);
  return {
    sleepHours: findReading(checkIns, 'sleepHours'),
    sleepQuality: findReading(checkIns, 'sleepQuality'),
    soreness: findReading(checkIns, 'soreness'),
    restingHr: findReading(checkIns, 'restingHr'),
    waterMl: findWaterMl(snapshot, date),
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
  const days = dates.map(date => readDay(snapshot, date));

  return function gatherInputs(date, slot) {
    const index = dates.indexOf(date);
    const isEvening = slot === 'evening';
    const intakeIndex = isEvening ? index : index - 1;
    const previousWeek = days.slice(index - MEAN_DAY_COUNT, index);
    const heartRates = listValues(days.slice(index - BASELINE_DAY_COUNT, index), 'restingHr');
    const ownCheckIns = snapshot
      .listOnDate('checkIns', date)
      .filter(checkIn => checkIn.slot === slot);
    const targets = getTargetFields({snapshot, date, today});
    const intakeTargets = isEvening
      ? targets
      : getTargetFields({snapshot, date: dates[intakeIndex], today});

    return {
      inputs: {
        sleepHours: days[index].sleepHours ?? estimateInput(previousWeek, 'sleepHours'),
        sleepQuality: days[index].sleepQuality ?? estimateInput(previousWeek, 'sleepQuality'),
        // Soreness changes during a day, so the morning's value only joins the evening's mean.
        soreness:
          findReading(ownCheckIns, 'soreness') ??
          estimateInput(isEvening ? [...previousWeek, days[index]] : previousWeek, 'soreness'),
        restingHr: days[index].restingHr ?? MISSING_INPUT,
        waterMl: days[intakeIndex].waterMl ?? estimateInput(previousWeek, 'waterMl'),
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
