import {convertFoodResponse, getFoodKey} from './foods';
import {excludeFoods, findSavedFood} from './savedFoods';

const MAX_SAVED_COUNT = 8;
const WORD_SEPARATOR_PATTERN = /[\s,.()/&-]+/g;

const searchTextByRecord = new WeakMap();

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .toLowerCase()
    .trim();
}

function getSearchText(food) {
  if (!searchTextByRecord.has(food)) {
    searchTextByRecord.set(food, ` ${normalizeText(`${food.name} ${food.brand ?? ''}`)}`);
  }
  return searchTextByRecord.get(food);
}

/** Lists the saved foods in which each word of `query` starts a word: favourites, then latest. */
function searchSavedFoods(snapshot, query) {
  const prefixes = normalizeText(query)
    .split(' ')
    .map(word => ` ${word.replace(/^(.{3,}?)(ies|es|s)$/, '$1')}`);
  const matches = snapshot
    .listAll('savedFoods')
    .filter(food => prefixes.every(prefix => getSearchText(food).includes(prefix)))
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
