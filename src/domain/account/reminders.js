import moment from 'moment';
import {addDays, listDates, toLocalDate, toLocalTime} from '../dates';
import {getCurrentSlot, getSlotId, SLOTS} from '../readiness/slots';
import {isEntitlementValid} from './entitlement';

// 42 notifications; iOS keeps at most 64 pending.
const SCHEDULED_DAY_COUNT = 21;

/** Returns the Date at which the device's wall clock shows `time` (HH:mm) on `date`. */
export function toLocalInstant(date, time) {
  return moment(`${date}T${time}`).toDate();
}

/**
 * Lists the reminders after `now` as `{id, slot, timestampMs}`, except those whose id is in
 * `answeredIds`. Each fires once, so that they end with the entitlement even if the app stays closed.
 */
export function listReminders({times, entitlement, answeredIds, now}) {
  const today = toLocalDate(now);
  return listDates(today, addDays(today, SCHEDULED_DAY_COUNT - 1))
    .flatMap(date =>
      SLOTS.map(slot => ({
        id: getSlotId(date, slot),
        slot,
        timestampMs: toLocalInstant(date, times[`${slot}Time`]).getTime(),
      })),
    )
    .filter(({timestampMs}) => timestampMs > now && isEntitlementValid(entitlement, timestampMs))
    .filter(({id}) => !answeredIds.includes(id));
}

/** Returns the slot whose reminder would open the other slot's check-in on `date`, if any. */
export function findConflictingSlot(times, date) {
  return SLOTS.find(
    slot => getCurrentSlot(times, toLocalInstant(date, times[`${slot}Time`])) !== slot,
  );
}

/**
 * Returns the `{date, slot}` that a reminder pressed at `now` opens. Until the morning reminder is
 * due, the pressed one is the previous evening's.
 */
export function getPressedReminderSlot(times, now) {
  const today = toLocalDate(now);
  return toLocalTime(now) < times.morningTime
    ? {date: addDays(today, -1), slot: 'evening'}
    : {date: today, slot: getCurrentSlot(times, now)};
}
