// A `date` is a local calendar day as YYYY-MM-DD. Day arithmetic runs in UTC, where every day has
// 24 hours, and avoids moment because it is called in loops over records.
import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
export const MAX_DATE = '9999-12-31';

export function toLocalDate(instant) {
  return moment(instant).format('YYYY-MM-DD');
}

/** Returns the local wall-clock time of `instant` as HH:mm. */
export function toLocalTime(instant) {
  return moment(instant).format('HH:mm');
}

/** Returns ISO 8601 text with the device's UTC offset, such as 2027-06-17T17:30:00+02:00. */
export function toOffsetDateTime(instant) {
  return moment(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({length}, (_, index) => addDays(startDate, index));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** Returns the Sunday on or after `date`. */
export function getWeekEnd(date) {
  return addDays(getWeekStart(date), 6);
}
