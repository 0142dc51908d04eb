// One `savedFoods` record exists per distinct food, so no lookup reads the history of entries.
import {v5 as createNameUuid} from 'uuid';
import {addDays, listDates} from '../dates';
import {buildCreateChange} from '../records/recordChanges';
import {getFoodKey, pickFoodFields} from './foods';
import {listDayEntries} from './meals';

const ID_NAMESPACE = '0b0f6f0e-6c1d-4a53-9d0a-5f1e7c2b8a44';
const RECENT_DAY_COUNT = 30;
const MAX_RECENT_COUNT = 20;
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
    ...fields,
  });
}

/** Returns the food as `entry` recorded it, or null for a quick-add entry. */
export function getEntryFood(snapshot, entry) {
  if (entry.kcalPer100g == null) {
    return null;
  }
  const {portions = [], dataset} = findSavedFood(snapshot, entry) ?? {};
  return {...pickFoodFields(entry), portions, dataset, lastGrams: entry.grams};
}

export function listFavoriteFoods(snapshot) {
  return snapshot
    .listAll('savedFoods')
    .filter(food => food.isFavorite)
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Lists the foods of the last 30 days by frequency and recency, preferring those of `meal`. */
export function listRecentFoods({snapshot, meal, today}) {
  const usageByKey = new Map();
  listDates(addDays(today, 1 - RECENT_DAY_COUNT), today).forEach((date, index) => {
    listDayEntries(snapshot, date)
      .filter(entry => entry.kcalPer100g != null)
      .forEach(entry => {
        const key = getFoodKey(entry);
        const weight = (entry.meal === meal ? SAME_MEAL_WEIGHT : 1) / (RECENT_DAY_COUNT - index);
        usageByKey.set(key, {entry, score: weight + (usageByKey.get(key)?.score ?? 0)});
      });
  });
  return [...usageByKey.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RECENT_COUNT)
    .map(({entry}) => findSavedFood(snapshot, entry) ?? getEntryFood(snapshot, entry));
}

export function excludeFoods(foods, excludedFoods) {
  const excludedKeys = new Set(excludedFoods.map(getFoodKey));
  return foods.filter(food => !excludedKeys.has(getFoodKey(food)));
}
