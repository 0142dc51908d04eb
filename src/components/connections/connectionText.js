import {t} from 'i18next';
import {toLocalDate} from '../../domain/dates';
import {
  formatDuration,
  formatLocalTime,
  formatQuantity,
  formatRelativeDay,
  joinDetails,
} from '../../i18n/format';

/** Formats `instant` in the device's time zone, as "Today, 07:02". */
export function formatDayAndTime(instant, today) {
  const day = formatRelativeDay(toLocalDate(instant), today);
  return t('connections:dayAndTime', {day, time: formatLocalTime(instant)});
}

export function getConnectionName(connection) {
  return t(`connections:names.${connection.name}`);
}

/** Formats as "Strava" or "Strava and Health". */
export function formatProviders(recordings) {
  const names = recordings.map(({provider}) =>
    t([`connections:names.${provider}`, 'connections:names.file']),
  );
  return [...new Set(names)].reduce((first, second) =>
    t('connections:names.both', {first, second}),
  );
}

/** Returns null for a connection that has never synced. */
export function formatLastSync({lastSyncAt}, today) {
  return lastSyncAt ? t('connections:lastSync', {time: formatDayAndTime(lastSyncAt, today)}) : null;
}

/** Formats as "38.4 km · 1,120 m · 2 h 35 min · 152 bpm". Lines break only between values. */
export function formatMeasurements({distanceKm, elevationM, durationMin, avgHr}, units) {
  const parts = [
    distanceKm != null && formatQuantity(distanceKm, units.distance),
    elevationM != null && formatQuantity(elevationM, units.elevation),
    durationMin != null && formatDuration(durationMin),
    avgHr != null && formatQuantity(avgHr, units.bpm),
  ];
  return joinDetails(...parts.filter(Boolean).map(part => part.replaceAll(' ', '\u00A0')));
}

/** Formats the sources and name of `activity`, and on a second line its measurements. */
export function describeActivity(activity, units) {
  const name = activity.recordings.find(recording => recording.name)?.name;
  return `${joinDetails(formatProviders(activity.recordings), name)}\n${formatMeasurements(activity, units)}`;
}
