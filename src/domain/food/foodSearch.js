import {convertFoodResponse, getFoodKey} from './foods';
import {excludeFoods, findSavedFood} from './savedFoods';

const MAX_SAVED_COUNT = 8;
const WORD_SEPARATOR_PATTERN = /[\s,.()/&-]+/;

const wordsByRecord = new WeakMap();

/** Returns `{text, stem}` for each word. A singular and its plural have the same `stem`. */
function splitWords(phrase) {
  return phrase
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(text => ({text, stem: text.replace(/e?s?$/, '').replace(/i$/, 'y')}));
}

function hasMatchingWord(food, {text, stem}) {
  if (!wordsByRecord.has(food)) {
    wordsByRecord.set(food, splitWords(`${food.name} ${food.brand ?? ''}`));
  }
  return wordsByRecord.get(food).some(word => word.text.startsWith(text) || word.stem === stem);
}

/** Lists the saved foods that match each word of `query`: favourites, then latest. */
export function searchSavedFoods(snapshot, query) {
  const queryWords = splitWords(query);
  const matches = snapshot
    .listAll('savedFoods')
    .filter(food => queryWords.every(word => hasMatchingWord(food, word)))
    .reverse();
  return [...matches.filter(food => food.isFavorite), ...matches.filter(food => !food.isFavorite)];
}

/**
 * Returns `{savedFoods, databaseFoods}`, in which no food occurs twice. `responses` are the server's
 * results; a saved food replaces its response, because it has the rider's corrections.
 */
export function mergeSearchResults({snapshot, query, responses = []}) {
  const savedFoods = searchSavedFoods(snapshot, query).slice(0, MAX_SAVED_COUNT);
  const foods = responses.map(response => convertFoodResponse(response, 'search'));
  const keys = foods.map(getFoodKey);
  const distinctFoods = foods.filter((_food, index) => keys.indexOf(keys[index]) === index);
  const databaseFoods = excludeFoods(distinctFoods, savedFoods).map(
    food => findSavedFood(snapshot, food) ?? food,
  );
  return {savedFoods, databaseFoods};
}
