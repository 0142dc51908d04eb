import {t} from 'i18next';
import moment from 'moment';
import {getRideDate, getRideResult, getRideTime} from '../../domain/rides/rides';
import {
  formatDigitalDuration,
  formatDuration,
  formatQuantity,
  formatRelativeDay,
  formatTime,
  joinDetails,
} from '../../i18n/format';

/** Returns the name of a ride, an event or its part, or a default such as "250 B, moto 1". */
export function getRideTitle({name, type, format, partKind, partNumber, raceClass}) {
  const keys = [partKind ?? format, type, 'unknown'].map(kind => `rides:untitled.${kind}`);
  return name || t(keys, {partNumber, raceClass, context: raceClass ? 'class' : undefined});
}

/** Formats the zone of `dateTime` as "UTC+2" or "UTC−3:30", or as "" if it is the phone's. */
export function formatRideZone(dateTime) {
  const offsetMin = moment.parseZone(dateTime).utcOffset();
  if (offsetMin === moment(dateTime).utcOffset()) {
    return '';
  }
  const hoursText = formatDigitalDuration(Math.abs(offsetMin)).replace(':00', '');
  return offsetMin === 0 ? 'UTC' : `UTC${offsetMin < 0 ? '−' : '+'}${hoursText}`;
}

/** Formats the start as "17:30", or as "17:30 UTC+2" on a phone in another zone. */
export function formatRideTime(ride) {
  return `${formatTime(getRideTime(ride))} ${formatRideZone(ride.dateTime)}`.trim();
}

/** Formats as "Tomorrow · 17:30", "Thursday · 17:30" or "Sat 26 Jun · 09:00". */
export function formatRideStart(ride, today) {
  return joinDetails(formatRelativeDay(getRideDate(ride), today), formatRideTime(ride));
}

/** Formats as hours and minutes: "2:35". */
export function formatElapsedTime(totalMinutes) {
  return formatDigitalDuration(Math.round(totalMinutes));
}

/** Formats as "64 km · 1,200 m · 2:35", without the measurements that are missing. */
export function describeMeasurements(ride, units) {
  const {distanceKm, elevationM, durationMin} = getRideResult(ride);
  return joinDetails(
    distanceKm != null && formatQuantity(distanceKm, units.distance),
    elevationM != null && formatQuantity(elevationM, units.elevation),
    durationMin != null &&
      (durationMin < 60 ? formatDuration(durationMin) : formatElapsedTime(durationMin)),
  );
}

/** Formats as "7th". i18next's ordinals need Intl.PluralRules, which Hermes lacks. */
export function formatPosition(position) {
  return moment.localeData().ordinal(position);
}
