/** Returns `text` in lower case, without accents and apostrophes. */
export function normalizeName(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Returns `foods` in alphabetical order, without localeCompare, whose first call loads a collator. */
export function sortByName(foods) {
  return foods
    .map(food => ({food, key: normalizeName(food.name)}))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({food}) => food);
}
