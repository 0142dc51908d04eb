import {addDays, toLocalDate, toLocalTime} from '../dates';
import {isPackIntake} from '../fuel/packIntakeId';
import {sumValues} from '../statistics';
import {resolveEntryTotals} from './nutrients';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'];

export const BREAKFAST_END_TIME = '10:30';

const MEAL_TIMES = [
  {meal: 'breakfast', startTime: '04:00', endTime: BREAKFAST_END_TIME},
  {meal: 'lunch', startTime: '11:30', endTime: '14:30'},
  {meal: 'dinner', startTime: '17:30', endTime: '21:30'},
];

export function getDefaultMeal(now) {
  const time = toLocalTime(now);
  const range = MEAL_TIMES.find(({startTime, endTime}) => time >= startTime && time < endTime);
  return range?.meal ?? 'snack';
}

/** Whether the breakfast after `date` has begun at `now`. */
export function isMealDayOver(date, now) {
  const isNight = toLocalTime(now) < MEAL_TIMES[0].startTime;
  return addDays(toLocalDate(now), isNight ? -1 : 0) > date;
}

const getLoggedAtMs = entry => (entry.loggedAt ? Date.parse(entry.loggedAt) : 0);

const entriesByDayRecords = new WeakMap();

/** Lists the food entries of `date` in the order of logging: the same array until one changes. */
export function listDayEntries(snapshot, date) {
  const records = snapshot.listOnDate('foodEntries', date);
  if (!entriesByDayRecords.has(records)) {
    const entries = records
      .map(resolveEntryTotals)
      .sort((first, second) => getLoggedAtMs(first) - getLoggedAtMs(second));
    entriesByDayRecords.set(records, entries);
  }
  return entriesByDayRecords.get(records);
}

/** Returns the energy eaten on `date`, or null with no entry other than a ride's pack. */
export function getLoggedKcal(snapshot, date) {
  const entries = listDayEntries(snapshot, date);
  return entries.every(isPackIntake) ? null : sumValues(entries.map(entry => entry.kcal));
}
