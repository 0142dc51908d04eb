import {t} from 'i18next';
import {formatNumber} from '../../i18n/format';

/** Formats as "3.5 of 8 h". */
export function formatWeekHours({doneMin, plannedMin}) {
  const [done, planned] = [doneMin, plannedMin].map(minutes => formatNumber(minutes / 60, 1));
  return t('season:hours.doneOfPlanned', {done, planned});
}
