// Foods, and builders for the `{collection, id, fields}` records that logging them creates.
import {buildEntryFields} from '../src/domain/food/foodChanges';
import {convertFoodResponse} from '../src/domain/food/foods';
import {convertItemToIngredient} from '../src/domain/food/recipes';
import {buildSavedFoodChange} from '../src/domain/food/savedFoods';

export const OAT_BAR_RESPONSE = {
  name: 'Oat bar',
  kcalPer100g: 410,
  proteinPer100g: 8,
  carbsPer100g: 62,
  fatPer100g: 14,
  barcode: '05012345678900',
  source: 'open_food_facts',
  portions: [{label: '1 bar', grams: 50}],
};

export const OAT_BAR = convertFoodResponse(OAT_BAR_RESPONSE, 'barcode');

export function buildFoodResponse(name) {
  const nutrients = {kcalPer100g: 100, proteinPer100g: 5, carbsPer100g: 20, fatPer100g: 0};
  return {name, ...nutrients, source: 'usda_sr28', portions: []};
}

export function buildFood(name) {
  return convertFoodResponse(buildFoodResponse(name), 'search');
}

export function buildFoodEntry({date, meal = 'snack', food = OAT_BAR, grams = 50}) {
  const fields = {...buildEntryFields({food, grams}), date, meal};
  return {collection: 'foodEntries', id: `${date}-${meal}-${food.name}`, fields};
}

export function buildSavedFood(food, savedFields) {
  const {collection, id, fields} = buildSavedFoodChange(food, {date: '2022-06-01', ...savedFields});
  return {collection, id, fields};
}

/** Returns the entry and the saved food that logging creates. */
export function buildLoggedFood({food = OAT_BAR, grams = 50, ...options}) {
  return [
    buildFoodEntry({food, grams, ...options}),
    buildSavedFood(food, {date: options.date, lastGrams: grams}),
  ];
}

/** Four servings of 300 g and 455 kcal. */
export function buildRecipe(fields) {
  const items = [
    {food: buildFood('Beans'), grams: 1000},
    {food: OAT_BAR, grams: 200},
  ];
  const ingredients = items.map(convertItemToIngredient);
  return {
    collection: 'recipes',
    id: 'chilli',
    fields: {name: 'Chilli', servingCount: 4, editDate: '2027-06-01', ingredients, ...fields},
  };
}
