// A draft holds the values of the product form. One made from a food has `unitGrams` in place of
// typed macronutrients.
import {calculateItemNutrients} from '../food/foods';

/** Starts from `product`, from `food`, or empty. */
export function createProductDraft({product = {}, food}) {
  return {
    name: product.name ?? food?.name ?? null,
    kind: product.kind ?? null,
    isExcluded: product.isExcluded ?? false,
    carbsG: product.carbsG ?? null,
    sodiumMg: product.sodiumMg ?? null,
    potassiumMg: product.potassiumMg ?? null,
    magnesiumMg: product.magnesiumMg ?? null,
    unitGrams: food?.portions[0]?.grams ?? food?.lastGrams ?? null,
  };
}

/** Returns the FuelProduct fields of a draft. */
export function convertProductDraft({name, unitGrams, ...fields}, food) {
  const {kcal: _kcal, ...macros} = food ? calculateItemNutrients({food, grams: unitGrams}) : {};
  return {...fields, ...macros, name: name?.trim() || null};
}
