import {DAY_MS, toLocalDate} from '../dates';
import {listSlotCheckIns} from '../readiness/scoreInputs';
import {getCurrentSlot, getSlotId} from '../readiness/slots';

const BAND_LIFETIME_MS = DAY_MS;

/** Returns the member's band, or null if it is missing or older than 24 hours. */
export function getMemberBand(member, now) {
  return now - Date.parse(member.updatedAt) <= BAND_LIFETIME_MS ? member.band : null;
}

/** Counts each rider once, however many of `groups` they are in. */
export function countRidersByBand(groups, now) {
  const members = groups.flatMap(group => group.members);
  const counts = {push: 0, steady: 0, back_off: 0, none: 0};
  new Map(members.map(member => [member.userId, member])).forEach(member => {
    counts[getMemberBand(member, now) ?? 'none'] += 1;
  });
  return counts;
}

/** Returns the band that Today shows, or null if it rests on averages alone. */
export function getShareableBand({snapshot, today, slot}) {
  const hasCheckedIn = listSlotCheckIns(snapshot, today, slot).length > 0;
  const score = hasCheckedIn ? snapshot.getRecord('scores', getSlotId(today, slot)) : null;
  return score?.band ?? null;
}

/** Returns the `status:update` payload that brings `sharedStatus` up to `status`, or null. */
export function buildStatusUpdate({status, sharedStatus, profile, now}) {
  const {updatedAt} = sharedStatus;
  const isFromToday = updatedAt !== null && toLocalDate(updatedAt) === toLocalDate(now);
  const isFromThisSlot =
    isFromToday && getCurrentSlot(profile, updatedAt) === getCurrentSlot(profile, now);
  // Yesterday's band is left to expire, and an unchanged one is renewed once per slot.
  const shouldSendBand = status.band
    ? status.band !== sharedStatus.band || !isFromThisSlot
    : sharedStatus.band !== null && isFromToday;
  const shouldSendWorkout = status.lastWorkoutDate !== sharedStatus.lastWorkoutDate;

  if (!shouldSendBand && !shouldSendWorkout) {
    return null;
  }
  return shouldSendBand ? status : {lastWorkoutDate: status.lastWorkoutDate};
}
