import {addDays, listDates} from '../../src/domain/dates';
import {findPortionLabel} from '../../src/domain/food/amounts';
import {buildEntryFields} from '../../src/domain/food/foodChanges';
import {sumNutrients} from '../../src/domain/food/nutrients';
import {convertItemToIngredient} from '../../src/domain/food/recipes';
import {buildSavedFoodChange} from '../../src/domain/food/savedFoods';
import {calculateTargets} from '../../src/domain/food/targets';
import {applyChangeToFields} from '../../src/domain/records/recordFields';
import {createSnapshot} from '../../src/domain/records/recordSnapshot';
import {clamp} from '../../src/domain/statistics';
import {createRideHistory} from './rides';
import {SAMPLE_FOODS} from './sampleFoods';
import {createProfileRecord} from './sampleProfile';

/** For each meal, its alternative menus as grams by food. */
const MENUS = {
  breakfast: [
    {oats: 90, banana: 118, yogurt: 170},
    {eggs: 183, bread: 110},
    {bread: 130, peanutButter: 32},
  ],
  lunch: [
    {chicken: 170, rice: 320},
    {tuna: 112, wrap: 140, avocado: 75},
    {chicken: 150, pasta: 280},
  ],
  dinner: [
    {salmon: 180, potato: 320, broccoli: 156},
    {beef: 140, pasta: 300},
    {salmon: 190, rice: 330},
  ],
  snack: [{trailMix: 70}, {chocolateMilk: 500}, {apple: 182, peanutButter: 32}],
};
const RIDE_DAY_SNACKS = {sportsDrink: 1000, energyBar: 68, chocolateMilk: 500};
const PRODUCT_RECORDS = [
  {kind: 'gel', name: 'Cola gel', carbsG: 23, sodiumMg: 60},
  {kind: 'bar', name: 'Flapjack', carbsG: 34, proteinG: 3, fatG: 7, sodiumMg: 80},
].map(fields => ({collection: 'fuelProducts', id: `sample-${fields.kind}`, fields}));
const RECIPES = [
  {name: 'Bolognese', servingCount: 4, gramsByFood: {beef: 500, pasta: 1100, broccoli: 300}},
  {
    name: 'Race-day porridge',
    servingCount: 1,
    gramsByFood: {oats: 100, banana: 118, peanutButter: 16},
  },
];
const TODAY_MEALS = ['breakfast', 'lunch'];
const FAVORITE_FOODS = [SAMPLE_FOODS.banana, SAMPLE_FOODS.energyBar];

const sumKcal = items => sumNutrients(items.map(buildEntryFields)).kcal;

/** Omits the null fields of a change, as the store does. */
function convertToRecord({collection, id, fields}) {
  return {collection, id, fields: applyChangeToFields({}, {fields})};
}

/** Scales the weighed foods towards `intakeKcal`. Whole portions keep their size. */
function createDayItems({intakeKcal, isRideDay, random}) {
  const items = Object.entries(MENUS).flatMap(([meal, menus]) => {
    const menu =
      meal === 'snack' && isRideDay ? RIDE_DAY_SNACKS : menus[Math.floor(random() * menus.length)];
    return Object.entries(menu).map(([key, grams]) => ({meal, food: SAMPLE_FOODS[key], grams}));
  });
  const portionKcal = sumKcal(items.filter(findPortionLabel));
  const scale = clamp((intakeKcal - portionKcal) / (sumKcal(items) - portionKcal), 0.7, 1.9);
  return items.map(item =>
    findPortionLabel(item) ? item : {...item, grams: 5 * Math.round((item.grams * scale) / 5)},
  );
}

export function createFoodHistory({
  today,
  dayCount,
  random,
  // Every builder's `random` has the same seed, so these are the rides of the same history.
  rideRecords = createRideHistory({today, dayCount, random}),
  profile = createProfileRecord().fields,
}) {
  const rideSnapshot = createSnapshot(rideRecords);
  const lastUseByFood = new Map();

  const entries = listDates(addDays(today, 1 - dayCount), today).flatMap(date => {
    const rides = rideSnapshot.listOnDate('rides', date);
    const intakeKcal = calculateTargets({profile, rides}).kcal * (0.88 + random() * 0.2);
    return createDayItems({intakeKcal, isRideDay: rides.length > 0, random})
      .filter(({meal}) => date < today || TODAY_MEALS.includes(meal))
      .map((item, index) => {
        lastUseByFood.set(item.food, {date, lastGrams: item.grams});
        const fields = {...buildEntryFields(item), date, meal: item.meal};
        return {collection: 'foodEntries', id: `food-${date}-${item.meal}-${index}`, fields};
      });
  });
  const savedFoods = [...lastUseByFood].map(([food, lastUse]) =>
    buildSavedFoodChange(food, {...lastUse, isFavorite: FAVORITE_FOODS.includes(food)}),
  );
  const recipes = RECIPES.map(({gramsByFood, ...fields}, index) => {
    const ingredients = Object.entries(gramsByFood).map(([key, grams]) =>
      convertItemToIngredient({food: SAMPLE_FOODS[key], grams}),
    );
    return {
      collection: 'recipes',
      id: `recipe-${index}`,
      fields: {...fields, ingredients, editDate: today},
    };
  });
  return [...entries, ...savedFoods, ...recipes, ...PRODUCT_RECORDS].map(convertToRecord);
}
