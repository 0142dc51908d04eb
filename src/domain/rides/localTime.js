// Wall-clock arithmetic on a ride's `dateTime`: a 10:00 start stays at 10:00 across a
// daylight-saving change. A result has the phone's UTC offset.
import {countDaysBetween, MINUTE_MS, toOffsetDateTime} from '../dates';

export const MINUTES_PER_DAY = 1440;

const parseWallClock = dateTime => Date.parse(`${dateTime.slice(0, 16)}Z`);

export function addLocalMinutes(dateTime, minuteCount) {
  const wallClock = new Date(parseWallClock(dateTime) + minuteCount * MINUTE_MS);
  return toOffsetDateTime(wallClock.toISOString().slice(0, 16));
}

export function countLocalMinutesBetween(startDateTime, endDateTime) {
  return (parseWallClock(endDateTime) - parseWallClock(startDateTime)) / MINUTE_MS;
}

/** Counts the weekly repeats after `dateTime`, up to and including `endDate` if there is one. */
export function countWeeklyRepeats(dateTime, endDate) {
  return endDate ? Math.floor(countDaysBetween(dateTime.slice(0, 10), endDate) / 7) : 0;
}

export function listWeeklyRepeats(dateTime, endDate) {
  return Array.from({length: countWeeklyRepeats(dateTime, endDate)}, (_, index) =>
    addLocalMinutes(dateTime, (index + 1) * 7 * MINUTES_PER_DAY),
  );
}
