import {sumValues} from '../statistics';
import {roundToDecimals} from '../units';

export const MACRO_NAMES = ['proteinG', 'carbsG', 'fatG'];

export const KCAL_PER_G = {proteinG: 4, carbsG: 4, fatG: 9};

export const PER_100G_FIELDS = {
  kcal: 'kcalPer100g',
  proteinG: 'proteinPer100g',
  carbsG: 'carbsPer100g',
  fatG: 'fatPer100g',
};

const NUTRIENT_NAMES = Object.keys(PER_100G_FIELDS);
// Enough for the typed values of a 3,000 g serving to read back unchanged.
const PER_100G_DECIMALS = 4;

/** Energy is a whole number, so that the displayed rows add up to the displayed total. */
function buildNutrients(getValue) {
  return Object.fromEntries(
    NUTRIENT_NAMES.map(name => [name, roundToDecimals(getValue(name), name === 'kcal' ? 0 : 1)]),
  );
}

/** Returns `{kcal, proteinG, carbsG, fatG}` from `values`, with 0 for an empty one. */
export function pickNutrients(values) {
  return buildNutrients(name => values[name] ?? 0);
}

export function sumNutrients(entries) {
  return buildNutrients(name => sumValues(entries.map(entry => entry[name])));
}

export function scaleNutrients(food, grams) {
  return buildNutrients(name => (food[PER_100G_FIELDS[name]] * grams) / 100);
}

/**
 * Returns a food entry with the totals of its amount. Its stored totals are a copy, which is out of
 * date after two phones have edited the entry. Only a quick-add entry has totals of its own.
 */
export function resolveEntryTotals(entry) {
  const hasAmount = ['grams', ...Object.values(PER_100G_FIELDS)].every(name => entry[name] != null);
  const totals = hasAmount ? scaleNutrients(entry, entry.grams) : entry;
  return NUTRIENT_NAMES.every(name => totals[name] === entry[name]) ? entry : {...entry, ...totals};
}

/** Returns the per-100 g fields of a food of which `grams` contain `nutrients`. */
export function convertToPer100g(nutrients, grams) {
  return Object.fromEntries(
    NUTRIENT_NAMES.map(name => [
      PER_100G_FIELDS[name],
      roundToDecimals(((nutrients[name] ?? 0) * 100) / grams, PER_100G_DECIMALS),
    ]),
  );
}
