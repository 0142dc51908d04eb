// A recipe is logged as one food, whose values are calculated from its ingredients on read.
import fieldBounds from '../fieldBounds.json';
import {filterFields} from '../records/recordFields';
import {clamp, sumValues} from '../statistics';
import {roundToDecimals} from '../units';
import {calculateItemWaterMl} from './drinks';
import {pickFoodFields, SERVING_LABEL} from './foods';
import {convertToPer100g, MACRO_NAMES, PER_100G_FIELDS} from './nutrients';

// The energy density of a mixed meal, which gives a quick-add entry the weight that it lacks.
const ASSUMED_KCAL_PER_G = 1.5;

export function listRecipeItems(recipe) {
  return recipe.ingredients.map(({grams, ...food}) => ({food, grams}));
}

export function convertItemToIngredient(item) {
  const fields = {...pickFoodFields(item.food), dataset: item.food.dataset};
  return {
    ...filterFields(fields, name => fields[name] != null),
    portions: [],
    isDrink: !item.food.recipeId && calculateItemWaterMl(item) > 0,
    grams: item.grams,
  };
}

export function convertQuickAddToItem(entry) {
  const {min, max} = fieldBounds.Ingredient.grams;
  const macroGrams = sumValues(MACRO_NAMES.map(name => entry[name]));
  const grams = clamp(Math.ceil(Math.max(entry.kcal / ASSUMED_KCAL_PER_G, macroGrams)), min, max);
  const food = {name: entry.name, source: 'manual', portions: []};
  return {food: {...food, ...convertToPer100g(entry, grams)}, grams};
}

/** Returns one of the `servingCount` servings that `items` make, as an item. */
export function calculateServing(items, servingCount) {
  const totalGrams = sumValues(items.map(item => item.grams));
  const totals = Object.entries(PER_100G_FIELDS).map(([name, field]) => [
    name,
    sumValues(items.map(({food, grams}) => (food[field] * grams) / 100)),
  ]);
  // The liquid in a batch is for cooking; that of a single serving is drunk.
  const waterMl = servingCount === 1 ? sumValues(items.map(calculateItemWaterMl)) : 0;
  return {
    food: {
      ...convertToPer100g(Object.fromEntries(totals), totalGrams),
      waterMlPer100g: roundToDecimals((100 * waterMl) / totalGrams, 2),
    },
    grams: roundToDecimals(totalGrams / servingCount, 2),
  };
}

export function convertRecipeToFood(recipe) {
  const {food, grams} = calculateServing(listRecipeItems(recipe), recipe.servingCount);
  return {
    ...food,
    name: recipe.name,
    source: 'manual',
    recipeId: recipe.id,
    amountUnit: 'serving',
    portions: [{label: SERVING_LABEL, grams}],
  };
}
