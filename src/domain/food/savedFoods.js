// One `savedFoods` record exists per distinct food, so no lookup reads the history of entries.
import {v5 as createNameUuid} from 'uuid';
import {addDays, countDaysBetween, listDates} from '../dates';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {sortByName} from './foodNames';
import {getFoodKey, pickFoodFields} from './foods';
import {listDayEntries} from './meals';
import {convertQuickAddToItem, convertRecipeToFood} from './recipes';

const ID_NAMESPACE = '0b0f6f0e-6c1d-4a53-9d0a-5f1e7c2b8a44';
const RECENT_DAY_COUNT = 30;
const MAX_RECENT_COUNT = 20;
const MAX_RECIPE_COUNT = 6;
const SAME_MEAL_WEIGHT = 4;

// A key can be longer than a record id may be.
const getSavedFoodId = food => createNameUuid(getFoodKey(food), ID_NAMESPACE);

/** `food` is a food, an entry or `{barcode}`. */
export function findSavedFood(snapshot, food) {
  return snapshot.getRecord('savedFoods', getSavedFoodId(food));
}

/** A `create` merges into an existing record, so fields that are not passed keep their values. */
export function buildSavedFoodChange(food, fields) {
  return buildCreateChange('savedFoods', getSavedFoodId(food), {
    ...pickFoodFields(food),
    portions: food.portions,
    dataset: food.dataset ?? null,
    isDrink: food.isDrink ?? null,
    amountUnit: food.amountUnit ?? null,
    ...fields,
  });
}

/** The values of a food that is already saved stay as they are. */
export function buildFavoriteChanges({snapshot, food, isFavorite, today}) {
  const savedFood = findSavedFood(snapshot, food);
  const fields = {date: today, isFavorite};
  return savedFood
    ? buildUpdateChanges('savedFoods', savedFood, fields)
    : [buildSavedFoodChange(food, fields)];
}

/** Replaces `savedFood` by `food`. A new name can change the id of the record. */
export function buildSavedFoodEditChanges({savedFood, food}) {
  const {date, lastGrams = null, isFavorite = null} = savedFood;
  const change = buildSavedFoodChange(food, {date, lastGrams, isFavorite});
  return change.id === savedFood.id
    ? buildUpdateChanges('savedFoods', savedFood, change.fields)
    : [buildDeleteChange('savedFoods', savedFood.id), change];
}

/** Returns the food as `entry` recorded it, or null for a quick-add entry. */
export function getEntryFood(snapshot, entry) {
  if (entry.kcalPer100g == null) {
    return null;
  }
  const {recipeId, amountUnit, gramsPerMl, waterMlPer100g} = entry;
  const recipe = recipeId && snapshot.getRecord('recipes', recipeId);
  const currentFood = recipe ? convertRecipeToFood(recipe) : findSavedFood(snapshot, entry);
  const {portions = [], dataset, isDrink} = currentFood ?? {};
  return {
    ...pickFoodFields(entry),
    ...(recipeId && {recipeId, waterMlPer100g}),
    portions,
    dataset,
    isDrink,
    amountUnit,
    gramsPerMl,
  };
}

export function convertEntryToItem(snapshot, entry) {
  const food = getEntryFood(snapshot, entry);
  return food && entry.grams ? {food, grams: entry.grams} : convertQuickAddToItem(entry);
}

export function listFavoriteFoods(snapshot) {
  return sortByName(snapshot.listAll('savedFoods').filter(food => food.isFavorite));
}

/** Lists the foods of the last 30 days by frequency and recency, preferring those of `meal`. */
export function listRecentFoods({snapshot, meal, today}) {
  const usageByKey = new Map();
  listDates(addDays(today, 1 - RECENT_DAY_COUNT), today).forEach((date, index) => {
    listDayEntries(snapshot, date)
      .filter(entry => entry.kcalPer100g != null && !entry.recipeId)
      .forEach(entry => {
        const key = getFoodKey(entry);
        const weight = (entry.meal === meal ? SAME_MEAL_WEIGHT : 1) / (RECENT_DAY_COUNT - index);
        usageByKey.set(key, {entry, score: weight + (usageByKey.get(key)?.score ?? 0)});
      });
  });
  return [...usageByKey.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RECENT_COUNT)
    .flatMap(({entry}) => findSavedFood(snapshot, entry) ?? []);
}

/** Lists the recipes that were last logged or edited, as foods in the order of their names. */
export function listRecentRecipes({snapshot, today}) {
  const entries = snapshot
    .listBetween('foodEntries', addDays(today, 1 - RECENT_DAY_COUNT), today)
    .filter(entry => entry.recipeId);
  const logDateById = new Map(entries.map(entry => [entry.recipeId, entry.date]));
  const getLastDate = ({id, editDate}) =>
    logDateById.get(id) > editDate ? logDateById.get(id) : editDate;
  const recipes = [...snapshot.listAll('recipes')]
    .sort((first, second) => countDaysBetween(getLastDate(first), getLastDate(second)))
    .slice(0, MAX_RECIPE_COUNT);
  return sortByName(recipes).map(convertRecipeToFood);
}

export function excludeFoods(foods, excludedFoods) {
  const excludedKeys = new Set(excludedFoods.map(getFoodKey));
  return foods.filter(food => !excludedKeys.has(getFoodKey(food)));
}
