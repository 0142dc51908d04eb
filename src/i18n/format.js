import {t} from 'i18next';
import moment from 'moment';
import {countDaysBetween, toLocalTime} from '../domain/dates';
import {roundToDecimals} from '../domain/units';

export const MISSING_VALUE_TEXT = '–';

const RELATIVE_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};
const DATE_FORMATS = {
  full: 'dddd D MMMM',
  medium: 'ddd D MMM',
  short: 'D MMM',
  dayMonth: 'D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM YYYY',
  weekday: 'dddd',
  weekdayDay: 'ddd D',
  weekdayShort: 'ddd',
};
const MONTH_FIRST_DATE_FORMATS = {
  ...DATE_FORMATS,
  full: 'dddd, MMMM D',
  medium: 'ddd, MMM D',
  short: 'MMM D',
  dayMonth: 'MMMM D',
  dayMonthYear: 'MMMM D, YYYY',
};

let is24HourClock = true;
let isMonthFirst = false;

/** Formats with thousands separators and at most `decimals` fraction digits. */
export function formatNumber(value, decimals = 0) {
  return String(roundToDecimals(value, decimals))
    .replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

export function formatSignedNumber(value, decimals) {
  const text = formatNumber(value, decimals);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

/** Formats a metric value in `unit`, without the symbol. */
export function formatValue(metricValue, unit) {
  return formatNumber(unit.toDisplay(metricValue), unit.decimals);
}

/** Formats a metric value in `unit`, with a no-break space and the symbol: "2,080 ml". */
export function formatQuantity(metricValue, unit) {
  const separator = ['', '%'].includes(unit.symbol) ? '' : '\u00A0';
  return formatValue(metricValue, unit) + separator + unit.symbol;
}

/** Formats as "2 h 30 min", "2 h" or "45 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) {
    return t('duration.minutes', {minutes});
  }
  return t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', {hours, minutes});
}

/** Formats whole seconds as m:ss, or whole minutes as h:mm: 90 is "1:30". */
export function formatDigitalDuration(unitCount) {
  return `${Math.floor(unitCount / 60)}:${String(unitCount % 60).padStart(2, '0')}`;
}

/** Formats a YYYY-MM-DD date or an instant. `formatName` is a key of DATE_FORMATS. */
export function formatDate(date, formatName) {
  return moment(date).format((isMonthFirst ? MONTH_FIRST_DATE_FORMATS : DATE_FORMATS)[formatName]);
}

/** Formats as "7–13 June", "June 7–13" or "28 Jun – 4 Jul". */
export function formatDateRange(startDate, endDate) {
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
    return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
  }
  return isMonthFirst
    ? `${formatDate(startDate, 'dayMonth')}–${Number(endDate.slice(8))}`
    : `${Number(startDate.slice(8))}–${formatDate(endDate, 'dayMonth')}`;
}

/** Adds `year` to a formatted date or range: "7 June 2027" or "June 7, 2027". */
export function appendYear(dateText, year) {
  return `${dateText}${isMonthFirst ? ',' : ''} ${year}`;
}

/** Sets the order that formatDate uses. The entry points pass that of the device's region. */
export function setIsMonthFirst(isFirst) {
  isMonthFirst = isFirst;
}

/** Sets the clock that formatTime uses. The entry points pass the device's setting. */
export function setIs24HourClock(is24Hour) {
  is24HourClock = is24Hour;
}

/** Formats an HH:mm `time` as "17:30" or "5:30 PM". */
export function formatTime(time) {
  if (is24HourClock) {
    return time;
  }
  const [hour, minute] = time.split(':');
  return t(Number(hour) < 12 ? 'clock.am' : 'clock.pm', {hour: Number(hour) % 12 || 12, minute});
}

/** Formats the local time of `instant` as "17:30" or "5:30 PM". */
export function formatLocalTime(instant) {
  return formatTime(toLocalTime(instant));
}

/** Formats as "Yesterday", "Today", "Tomorrow", a weekday of the coming week, or a date. */
export function formatRelativeDay(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset in RELATIVE_DAY_KEYS) {
    return t(`relativeDays.${RELATIVE_DAY_KEYS[dayOffset]}`);
  }
  if (dayOffset > 0 && dayOffset < 7) {
    return formatDate(date, 'weekday');
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'dayMonthYear');
}

/** Joins the `parts` that are not empty with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
