import {t} from 'i18next';
import moment from 'moment';
import {getRideDate, getRideTime} from '../../domain/rides/rides';
import {formatDigitalDuration, formatRelativeDay, formatTime, joinDetails} from '../../i18n/format';

/** Returns the name of a ride, an event or its part, or a default such as "250 B, moto 1". */
export function getRideTitle({name, type, format, partKind, partNumber, raceClass}) {
  const keys = [partKind ?? format, type, 'unknown'].map(kind => `rides:untitled.${kind}`);
  return name || t(keys, {partNumber, raceClass, context: raceClass ? 'class' : undefined});
}

/** Formats as "Tomorrow · 17:30", "Thursday · 17:30" or "Sat 26 Jun · 09:00". */
export function formatRideStart(ride, today) {
  return joinDetails(formatRelativeDay(getRideDate(ride), today), formatTime(getRideTime(ride)));
}

/** Formats as hours and minutes: "2:35". */
export function formatElapsedTime(totalMinutes) {
  return formatDigitalDuration(Math.round(totalMinutes));
}

/** Formats as "7th". i18next's ordinals need Intl.PluralRules, which Hermes lacks. */
export function formatPosition(position) {
  return moment.localeData().ordinal(position);
}
