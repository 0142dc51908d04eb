import {toLocalDate} from '../dates';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {getRecordFields} from '../records/recordFields';
import {findPortionLabel, getGramsPerMl} from './amounts';
import {getWaterMlPer100g} from './drinks';
import {pickFoodFields} from './foods';
import {resolveEntryTotals, scaleNutrients} from './nutrients';
import {buildSavedFoodChange, findSavedFood} from './savedFoods';

function getAmountFields(item) {
  const {food, grams} = item;
  return {
    ...pickFoodFields(food),
    grams,
    portionLabel: findPortionLabel(item),
    amountUnit: food.amountUnit ?? null,
    gramsPerMl: food.amountUnit ? getGramsPerMl(food) : null,
    waterMlPer100g: getWaterMlPer100g(food) || null,
    recipeId: food.recipeId ?? null,
  };
}

/** Returns the FoodEntry fields of `item`, without its date and meal. */
export function buildEntryFields(item) {
  return {...getAmountFields(item), ...scaleNutrients(item.food, item.grams)};
}

/** Updates the stored copy of an entry's totals, which the export and API clients read. */
export function buildEntryTotalChanges(entry) {
  const resolvedEntry = resolveEntryTotals(entry);
  return resolvedEntry === entry ? [] : buildUpdateChanges('foodEntries', entry, resolvedEntry);
}

function buildLastUseChanges({food, grams}, now) {
  return food.recipeId
    ? []
    : [buildSavedFoodChange(food, {date: toLocalDate(now), lastGrams: grams})];
}

/** Creates `entries`, given as fields or as records to copy, on `date` in `meal` or their own. */
export function buildEntryCreations({entries, date, meal, now, createId}) {
  return entries.map(getRecordFields).map((fields, index) => {
    // One millisecond apart, which preserves the order of entries that are saved together.
    const loggedAt = new Date(now.getTime() + index).toISOString();
    return buildCreateChange('foodEntries', createId(), {
      ...fields,
      date,
      meal: meal ?? fields.meal,
      loggedAt,
    });
  });
}

/** Like buildEntryCreations, for `items`, whose foods are also saved. */
export function buildItemCreations({items, ...options}) {
  return [
    ...buildEntryCreations({entries: items.map(buildEntryFields), ...options}),
    ...items.flatMap(item => buildLastUseChanges(item, options.now)),
  ];
}

/**
 * A correction is saved for the next use of the food. Otherwise the saved values stay, since they
 * can be newer than the entry's, and the saved amount follows the entry that set it.
 */
function buildSavedFoodUpdate({snapshot, entry, item, now}) {
  const isCorrected =
    buildUpdateChanges('foodEntries', entry, pickFoodFields(item.food)).length > 0;
  if (isCorrected) {
    return buildLastUseChanges(item, now);
  }
  const savedFood = findSavedFood(snapshot, entry);
  if (!savedFood) {
    return [];
  }
  const {portions, isDrink, amountUnit} = item.food;
  const lastAmount = savedFood.lastGrams === entry.grams && {lastGrams: item.grams, amountUnit};
  return buildUpdateChanges('savedFoods', savedFood, {portions, isDrink, ...lastAmount});
}

/** Sets `fields` of `entry`. `item` is passed when its food or amount was edited. */
export function buildEntryUpdate({snapshot, entry, fields, item, now}) {
  return [
    ...buildUpdateChanges('foodEntries', entry, {...fields, ...(item && getAmountFields(item))}),
    ...(item ? buildSavedFoodUpdate({snapshot, entry, item, now}) : []),
  ];
}
