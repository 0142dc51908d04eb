import {t} from 'i18next';
import {countDaysBetween} from '../../domain/dates';
import {getMemberBand} from '../../domain/groups/memberStatus';
import {formatDate, formatDuration, joinDetails} from '../../i18n/format';

const MAX_RELATIVE_DAY_COUNT = 30;

/** `rider` is a member, a message or a block. */
export function getRiderName(rider) {
  return rider.displayName ?? t('groups:member.unnamed');
}

export function getMemberLabel(member) {
  return member.isSelf ? t('groups:member.self') : getRiderName(member);
}

export function formatMemberBand(member, now) {
  const band = getMemberBand(member, now);
  return t(band ? `today:bands.${band}` : 'groups:member.noBand');
}

export function formatLastWorkout({lastWorkoutDate}, today) {
  if (!lastWorkoutDate) {
    return t('groups:member.noWorkout');
  }
  // A rider in a later time zone can be a day ahead.
  const dayCount = Math.max(0, countDaysBetween(lastWorkoutDate, today));
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'relativeDays.today' : 'relativeDays.yesterday');
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('groups:member.daysAgo', {dayCount})
    : formatDate(lastWorkoutDate, 'short');
}

export function formatRideEffort({plannedMin, intensity}) {
  return joinDetails(formatDuration(plannedMin), t('groups:rides.intensity', {intensity}));
}

/** `author` is a member or a message. */
export function formatRideLineTitle(author, rideChange) {
  return t('groups:rideChange.line', {context: rideChange.kind, name: getMemberLabel(author)});
}
