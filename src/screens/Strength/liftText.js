import {t} from 'i18next';
import {countDaysBetween} from '../../domain/dates';
import {formatDate, formatSignedNumber} from '../../i18n/format';

export const isLoadMetric = metric => metric === 'estimated_max' || metric === 'load';

/** Formats a trend's change from its first point to its last: "+23%", "+3" or "+25 s". */
export function formatTrendChange({metric, points}) {
  const [first, last] = [points[0].value, points.at(-1).value];
  return isLoadMetric(metric)
    ? t('strength:trend.percent', {change: formatSignedNumber(100 * (last / first - 1))})
    : t(`strength:trend.${metric}`, {change: formatSignedNumber(last - first)});
}

/** Formats a past date to follow a set: "today", "on Monday" or "on 3 March". */
export function formatSetDay(date, today) {
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 2) {
    return t(dayCount === 1 ? 'strength:day.yesterday' : 'strength:day.today');
  }
  const longFormat = date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
  return t('strength:day.earlier', {day: formatDate(date, dayCount < 7 ? 'weekday' : longFormat)});
}
