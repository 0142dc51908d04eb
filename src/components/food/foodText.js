import {t} from 'i18next';
import {addDays} from '../../domain/dates';
import {FIXED_UNITS} from '../../domain/units';
import {formatDate, formatNumber, formatQuantity} from '../../i18n/format';

export const formatKcal = kcal => formatQuantity(kcal, FIXED_UNITS.kcal);

export const formatGrams = grams => t('food:grams', {grams: formatNumber(grams, 1)});

export function formatSignedNumber(value, decimals) {
  const text = formatNumber(value, decimals);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

/** Returns the i18next context that words `value` by its sign. */
export function getSignContext(value) {
  return ['negative', 'none', 'positive'][Math.sign(value) + 1];
}

export function formatDayName(date, today) {
  if (date === today) {
    return t('food:days.today');
  }
  if (date === addDays(today, -1)) {
    return t('food:days.yesterday');
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'dayMonthYear');
}

/** Returns the attribution of the data sets of `foods`, or null if none is from a data set. */
export function formatCredit(foods) {
  const names = foods.filter(food => food.dataset).map(food => t(`food:datasets.${food.dataset}`));
  return names.length > 0 ? t('food:credit', {names: [...new Set(names)].join(', ')}) : null;
}
