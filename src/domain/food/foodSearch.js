import {normalizeName} from './foodNames';
import {convertFoodResponse, getFoodKey, isTypedProduct} from './foods';
import {convertRecipeToFood} from './recipes';
import {excludeFoods, findSavedFood} from './savedFoods';

const MAX_SAVED_COUNT = 8;
const WORD_SEPARATOR_PATTERN = /[\s,.()/&-]+/;
const AMOUNT_PATTERN = /(\bx ?)?[\d¼-¾][\d.,/]* ?((x|g|kg|ml|l|oz|fl oz|lbs?|cups?|tbsp|tsp)\b)?/gi;

const wordsByRecord = new WeakMap();

/** Returns `{text, stem}` for each word. A singular and its plural have the same `stem`. */
function splitWords(phrase) {
  return normalizeName(phrase)
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(text => ({text, stem: text.replace(/e?s?$/, '').replace(/i$/, 'y')}));
}

function hasMatchingWord(food, {text, stem}) {
  if (!wordsByRecord.has(food)) {
    const words = splitWords(`${food.name} ${food.brand ?? ''}`);
    const joinedWords = words.slice(1).map((word, index) => ({
      text: words[index].text + word.text,
      stem: words[index].text + word.stem,
    }));
    wordsByRecord.set(food, words.concat(joinedWords));
  }
  return wordsByRecord.get(food).some(word => word.text.startsWith(text) || word.stem === stem);
}

/** Returns those of `foods` whose name or brand has each word of `query`, amounts aside. */
export function filterFoods(foods, query) {
  const nameWords = splitWords(query.replace(AMOUNT_PATTERN, ' '));
  const typedWords = splitWords(query);
  const hasAll = (food, queryWords) => queryWords.every(word => hasMatchingWord(food, word));
  return foods.filter(
    food => hasAll(food, typedWords) || (nameWords.length > 0 && hasAll(food, nameWords)),
  );
}

export function searchRecipes(snapshot, query) {
  return filterFoods(snapshot.listAll('recipes'), query).map(convertRecipeToFood);
}

/** Lists the saved foods that match each word of `query`: favourites, then latest. */
export function searchSavedFoods(snapshot, query) {
  const matches = filterFoods(snapshot.listAll('savedFoods'), query).reverse();
  return [...matches.filter(food => food.isFavorite), ...matches.filter(food => !food.isFavorite)];
}

/**
 * Returns `{savedFoods, databaseFoods}`. `responses` are the server's results. A saved food replaces
 * its response, because it has the rider's corrections, but one typed for a barcode does not.
 */
export function mergeSearchResults({snapshot, query, responses = []}) {
  const savedFoods = [
    ...searchRecipes(snapshot, query),
    ...searchSavedFoods(snapshot, query),
  ].slice(0, MAX_SAVED_COUNT);
  const foods = responses.map(response => convertFoodResponse(response, 'search'));
  const keys = foods.map(getFoodKey);
  const distinctFoods = foods.filter((_food, index) => keys.indexOf(keys[index]) === index);
  const replacements = savedFoods.filter(food => !isTypedProduct(food));
  const databaseFoods = excludeFoods(distinctFoods, replacements).map(food => {
    const savedFood = findSavedFood(snapshot, food);
    return savedFood && !isTypedProduct(savedFood) ? savedFood : food;
  });
  return {savedFoods, databaseFoods};
}
