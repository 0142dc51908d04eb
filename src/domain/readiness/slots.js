import {toLocalTime} from '../dates';
import {MINUTES_PER_DAY} from '../rides/localTime';

export const SLOTS = ['morning', 'evening'];

const EVENING_LEAD_MIN = 120;

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the record id of the check-in and of the score for `date` and `slot`. */
export function getSlotId(date, slot) {
  return `${date}:${slot}`;
}

/** The evening slot runs from two hours before `profile.eveningTime` until midnight. */
export function getCurrentSlot(profile, now) {
  const startMinute =
    (toMinuteOfDay(profile.eveningTime) - EVENING_LEAD_MIN + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return toMinuteOfDay(toLocalTime(now)) >= startMinute ? 'evening' : 'morning';
}
