import {t} from 'i18next';
import {findPortionLabel, getAmountUnit} from '../../domain/food/amounts';
import {getDefaultGrams} from '../../domain/food/foods';
import {MEALS} from '../../domain/food/meals';
import {scaleNutrients, sumNutrients} from '../../domain/food/nutrients';
import {FIXED_UNITS} from '../../domain/units';
import {formatDate, formatNumber, formatQuantity, joinDetails} from '../../i18n/format';

const MAX_TITLE_LENGTH = 36;

export const formatKcal = kcal => formatQuantity(kcal, FIXED_UNITS.kcal);

export const formatGrams = grams => t('food:grams', {grams: formatNumber(grams, 1)});

export const listMealOptions = () => MEALS.map(value => ({value, label: t(`food:meals.${value}`)}));

/** Formats `grams` in the unit of `food`, which may be an entry. */
export function formatAmount(food, grams) {
  const unit = getAmountUnit(food);
  return unit === FIXED_UNITS.grams ? formatGrams(grams) : formatQuantity(grams, unit);
}

/** Returns the origin of `food`, its usual amount and the energy of that amount. */
export function describeFood(food) {
  const grams = getDefaultGrams(food);
  return joinDetails(
    food.source === 'ai' ? t('food:estimate.title') : food.brand,
    findPortionLabel({food, grams}) ?? formatAmount(food, grams),
    formatKcal(scaleNutrients(food, grams).kcal),
  );
}

export function summarizeEntries(entries) {
  return joinDetails(formatKcal(sumNutrients(entries).kcal), ...entries.map(entry => entry.name));
}

/** Returns the i18next context that words `value` by its sign. */
export function getSignContext(value) {
  return ['negative', 'none', 'positive'][Math.sign(value) + 1];
}

/** Formats as "Sat 9 Jan", which fits beside the header's buttons, with the year of an older date. */
export function formatDayHeading(date, today) {
  const year = date.slice(0, 4);
  return today.startsWith(year)
    ? formatDate(date, 'medium')
    : `${formatDate(date, 'short')} ${year}`;
}

/**
 * Splits a long name at a comma into `{title, qualifiers}`. USDA names often differ only in their
 * last words, which a truncated title would hide.
 */
export function splitFoodName(name) {
  const index = name.length > MAX_TITLE_LENGTH ? name.lastIndexOf(', ', MAX_TITLE_LENGTH) : -1;
  return index > 0
    ? {title: name.slice(0, index), qualifiers: name.slice(index + 2)}
    : {title: name, qualifiers: null};
}

/** Returns the attribution of the data sets of `foods`, or null if none is from a data set. */
export function formatCredit(foods) {
  const names = foods.filter(food => food.dataset).map(food => t(`food:datasets.${food.dataset}`));
  return names.length > 0 ? t('food:credit', {names: [...new Set(names)].join(', ')}) : null;
}
