import {toLocalTime} from '../dates';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'];

const MEAL_TIMES = [
  {meal: 'breakfast', startTime: '04:00', endTime: '10:30'},
  {meal: 'lunch', startTime: '11:30', endTime: '14:30'},
  {meal: 'dinner', startTime: '17:30', endTime: '21:30'},
];

export function getDefaultMeal(now) {
  const time = toLocalTime(now);
  const range = MEAL_TIMES.find(({startTime, endTime}) => time >= startTime && time < endTime);
  return range?.meal ?? 'snack';
}

const getLoggedAtMs = entry => (entry.loggedAt ? Date.parse(entry.loggedAt) : 0);

/** Lists the food entries of `date` in the order in which they were logged. */
export function listDayEntries(snapshot, date) {
  return [...snapshot.listOnDate('foodEntries', date)].sort(
    (first, second) => getLoggedAtMs(first) - getLoggedAtMs(second),
  );
}
