// The food data sets have no usable category, so a drink is recognised by its name and nutrients.
import {sumValues} from '../statistics';
import {roundToDecimals} from '../units';
import {getGramsPerMl} from './amounts';
import {KCAL_PER_G, MACRO_NAMES, PER_100G_FIELDS} from './nutrients';

const MAX_SOLIDS_G_PER_100G = 25;
// Energy that the macros do not explain is alcohol. This much is about 1.5% by volume.
const MAX_ALCOHOL_KCAL_PER_100G = 8;
const DRINK_PATTERN =
  /\b(water|milk|(milk)?shake|juice|smoothie|tea|coffee|espresso|latte|cappuccino|hot chocolate|cola|coke|pepsi|fanta|sprite|soda|lemonade|kombucha|kefir|gatorade|powerade|red bull|beer|drink|beverage)s?\b/i;
const SOLID_PATTERN =
  /\b(chestnut|melon|cheese|yogh?urt|pudding|rice|porridge|cake|loll(y|ie)|bar|sauce)s?$/i;
// What follows qualifies the food: "Tuna, canned in water", "Peaches in juice".
const QUALIFIER_PATTERN = /(,| in | with ).*/i;

function detectDrink(food) {
  const getGrams = name => food[PER_100G_FIELDS[name]];
  const macroKcal = sumValues(MACRO_NAMES.map(name => getGrams(name) * KCAL_PER_G[name]));
  const name = food.name.replace(QUALIFIER_PATTERN, '');
  return (
    (DRINK_PATTERN.test(name) || ['ml', 'fl_oz'].includes(food.amountUnit)) &&
    !SOLID_PATTERN.test(name) &&
    sumValues(MACRO_NAMES.map(getGrams)) <= MAX_SOLIDS_G_PER_100G &&
    food.kcalPer100g - macroKcal <= MAX_ALCOHOL_KCAL_PER_100G
  );
}

/** Returns the volume that 100 g of `food` adds to the day's water. `food.isDrink` overrides it. */
export function getWaterMlPer100g(food) {
  if (food.recipeId && food.isDrink == null) {
    return food.waterMlPer100g ?? 0;
  }
  return (food.isDrink ?? detectDrink(food)) ? roundToDecimals(100 / getGramsPerMl(food), 2) : 0;
}

export function calculateItemWaterMl({food, grams}) {
  return Math.round((getWaterMlPer100g(food) * grams) / 100);
}

/** Lists `{volumeMl, loggedAt}` for each food entry of `date` that counts as water. */
export function listFoodDrinks(snapshot, date) {
  return snapshot
    .listOnDate('foodEntries', date)
    .filter(entry => entry.waterMlPer100g && entry.grams)
    .map(({waterMlPer100g, grams, loggedAt}) => ({
      volumeMl: Math.round((waterMlPer100g * grams) / 100),
      loggedAt,
    }));
}
