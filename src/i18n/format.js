import {t} from 'i18next';
import moment from 'moment';
import {roundToDecimals} from '../domain/units';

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
  weekdayShort: 'ddd',
};

/** Formats with thousands separators and at most `decimals` fraction digits. */
export function formatNumber(value, decimals = 0) {
  return String(roundToDecimals(value, decimals))
    .replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

/** Formats a metric value in `unit`, without the symbol. */
export function formatValue(metricValue, unit) {
  return formatNumber(unit.toDisplay(metricValue), unit.decimals);
}

/** Formats a metric value in `unit`, with the symbol: "2,080 ml". */
export function formatQuantity(metricValue, unit) {
  const separator = ['', '%'].includes(unit.symbol) ? '' : ' ';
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

/** Formats a YYYY-MM-DD date or an instant. `formatName` is a key of DATE_FORMATS. */
export function formatDate(date, formatName) {
  return moment(date).format(DATE_FORMATS[formatName]);
}
