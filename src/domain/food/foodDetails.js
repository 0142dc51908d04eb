// The details of a food are what its label prints: `{name, servingGrams, kcal, proteinG, carbsG,
// fatG}`, with `isDrink` and the `grams` eaten.
import fieldBounds from '../fieldBounds.json';
import {filterFields} from '../records/recordFields';
import {sumValues} from '../statistics';
import {isValidAmount, REFERENCE_GRAMS, SERVING_LABEL} from './foods';
import {convertToPer100g, MACRO_NAMES, PER_100G_FIELDS, scaleNutrients} from './nutrients';

const NO_NUTRIENTS = {kcal: null, proteinG: null, carbsG: null, fatG: null};
const NEW_FOOD = {source: 'manual', portions: []};
// Labels round each value, so the macros can slightly outweigh a small serving.
const MAX_MACRO_FRACTION = 1.1;

/** Without `item`, returns the empty details of a new food called `name`. */
export function getFoodDetails({item, servingGrams = REFERENCE_GRAMS, name = ''}) {
  return {
    name: item?.food.name ?? name,
    servingGrams,
    ...(item ? scaleNutrients(item.food, servingGrams) : NO_NUTRIENTS),
    isDrink: item?.food.isDrink ?? null,
    grams: isValidAmount(item?.grams) ? item.grams : null,
  };
}

/** Returns the nutrients that still show `food` at `previousGrams`, scaled to the new serving. */
export function rescaleUneditedNutrients({details, food, previousGrams}) {
  const previousNutrients = scaleNutrients(food, previousGrams);
  return filterFields(
    scaleNutrients(food, details.servingGrams),
    name => details[name] === previousNutrients[name],
  );
}

/** Whether a serving cannot hold nutrient `name`. An excess of all macros is that of the largest. */
export function isNutrientTooHigh(details, name) {
  const field = PER_100G_FIELDS[name];
  const macroGrams = MACRO_NAMES.map(macroName => details[macroName] ?? 0);
  const largestName = MACRO_NAMES[macroGrams.indexOf(Math.max(...macroGrams))];
  return (
    convertToPer100g(details, details.servingGrams)[field] > fieldBounds.FoodEntry[field].max ||
    (name === largestName && sumValues(macroGrams) > details.servingGrams * MAX_MACRO_FRACTION)
  );
}

function addServingPortion(portions, grams) {
  if (grams === REFERENCE_GRAMS || portions.some(portion => portion.grams === grams)) {
    return portions;
  }
  return [{label: SERVING_LABEL, grams}, ...portions.filter(({label}) => label !== SERVING_LABEL)];
}

/** Empty `grams` is one serving. Details are rounded, so unedited ones do not replace `food`'s. */
export function convertDetailsToItem({details, food = NEW_FOOD}) {
  const {name, servingGrams, isDrink, grams} = details;
  const nutrients = scaleNutrients(food, servingGrams);
  const editedFields = Object.keys(nutrients)
    .filter(nutrientName => details[nutrientName] !== nutrients[nutrientName])
    .map(nutrientName => PER_100G_FIELDS[nutrientName]);
  return {
    food: {
      ...food,
      ...filterFields(convertToPer100g(details, servingGrams), field =>
        editedFields.includes(field),
      ),
      ...(editedFields.length > 0 && {dataset: null}),
      name: name.trim(),
      isDrink,
      portions: addServingPortion(food.portions, servingGrams),
    },
    grams: grams ?? servingGrams,
  };
}
