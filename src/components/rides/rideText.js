import {t} from 'i18next';
import moment from 'moment';
import {countDaysBetween} from '../../domain/dates';
import {getRideDate, getRideTime} from '../../domain/rides';
import {formatDate, formatValue} from '../../i18n/format';

export const MISSING_VALUE_TEXT = '–';

const RELATIVE_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** Joins the `parts` that are not empty with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getRideTitle(ride) {
  return ride.name || t(`rides:untitled.${ride.type}`);
}

export function formatRelativeDay(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset in RELATIVE_DAY_KEYS) {
    return t(`rides:days.${RELATIVE_DAY_KEYS[dayOffset]}`);
  }
  if (dayOffset > 0 && dayOffset < 7) {
    return formatDate(date, 'weekday');
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'dayMonthYear');
}

/** Formats as "Tomorrow · 17:30", "Thursday · 17:30" or "Sat 26 Jun · 09:00". */
export function formatRideStart(ride, today) {
  return joinDetails(formatRelativeDay(getRideDate(ride), today), getRideTime(ride));
}

/** Formats as hours and minutes: "2:35". */
export function formatElapsedTime(totalMinutes) {
  const minutes = Math.round(totalMinutes);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function formatOptionalValue(metricValue, unit) {
  return metricValue == null ? MISSING_VALUE_TEXT : formatValue(metricValue, unit);
}

/** Formats as "7th". i18next's ordinals need Intl.PluralRules, which Hermes lacks. */
export function formatPosition(position) {
  return moment.localeData().ordinal(position);
}
