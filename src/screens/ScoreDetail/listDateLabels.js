import {t} from 'i18next';
import {addDays, countDaysBetween} from '../../domain/dates';
import {formatDate} from '../../i18n/format';

/** Returns the axis labels of a chart from `startDate` to `today`: its start, middle and end. */
export function listDateLabels(startDate, today) {
  const middleDate = addDays(startDate, Math.ceil(countDaysBetween(startDate, today) / 2));
  return [
    ...[startDate, middleDate].map(date => formatDate(date, 'short')),
    t('relativeDays.today'),
  ];
}
