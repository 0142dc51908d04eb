// The details of a food are what its label prints: `{name, servingGrams, kcal, proteinG, carbsG,
// fatG}`, with the `grams` eaten.
import {isValidAmount, REFERENCE_GRAMS} from './foods';
import {convertToPer100g, PER_100G_FIELDS, scaleNutrients} from './nutrients';

const NO_NUTRIENTS = {kcal: null, proteinG: null, carbsG: null, fatG: null};
const NEW_FOOD = {source: 'manual', portions: []};

/** Without `item`, returns the empty details of a new food called `name`. */
export function getFoodDetails({item, servingGrams = REFERENCE_GRAMS, name = ''}) {
  return {
    name: item?.food.name ?? name,
    servingGrams,
    ...(item ? scaleNutrients(item.food, servingGrams) : NO_NUTRIENTS),
    grams: isValidAmount(item?.grams) && item.grams !== servingGrams ? item.grams : null,
  };
}

/** Empty `grams` is one serving. Details are rounded, so unedited ones do not replace `food`'s. */
export function convertDetailsToItem({details, initialDetails, food = NEW_FOOD}) {
  const isNutritionEdited = ['servingGrams', ...Object.keys(PER_100G_FIELDS)].some(
    name => details[name] !== initialDetails[name],
  );
  return {
    food: {
      ...food,
      ...(isNutritionEdited && {...convertToPer100g(details, details.servingGrams), dataset: null}),
      name: details.name.trim(),
    },
    grams: details.grams ?? details.servingGrams,
  };
}
