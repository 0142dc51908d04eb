// A food is `{name, source, portions, brand?, barcode?, dataset?, lastGrams?, amountUnit?,
// isDrink?, recipeId?}` with the four per-100 g values. An item is `{food, grams}`.
import fieldBounds from '../fieldBounds.json';
import {convertToPer100g, PER_100G_FIELDS, scaleNutrients} from './nutrients';

export const REFERENCE_GRAMS = 100;
export const SERVING_LABEL = '1 serving';

const FOOD_FIELDS = ['name', 'source', 'brand', 'barcode', ...Object.values(PER_100G_FIELDS)];

/** Returns the fields that a food shares with its entries. An absent one is null. */
export function pickFoodFields(food) {
  return Object.fromEntries(FOOD_FIELDS.map(name => [name, food[name] ?? null]));
}

/** Identifies a food or the food of an entry. An estimated "Banana" is not the database's. */
export function getFoodKey({recipeId, barcode, source, name, brand}) {
  return recipeId ?? barcode ?? [source, name, brand].join('\n').toLowerCase();
}

export function getDefaultGrams(food) {
  return food.lastGrams ?? food.portions[0]?.grams ?? REFERENCE_GRAMS;
}

/** Whether the rider typed `food` for a barcode that could not be looked up. */
export function isTypedProduct(food) {
  return Boolean(food.barcode) && food.source === 'manual';
}

export function isValidAmount(grams) {
  const {min, max} = fieldBounds.FoodEntry.grams;
  return grams >= min && grams <= max;
}

/** Returns the nutrients of an item in a form, which are 0 while its amount is invalid. */
export function calculateItemNutrients({food, grams}) {
  return scaleNutrients(food, isValidAmount(grams) ? grams : 0);
}

/** `response` is from the food API, whose `source` names the data set. */
export function convertFoodResponse(response, source) {
  return {...response, dataset: response.source, source};
}

export function convertEstimateItem({name, grams, ...nutrients}) {
  return {food: {name, source: 'ai', portions: [], ...convertToPer100g(nutrients, grams)}, grams};
}
