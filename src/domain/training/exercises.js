import CATALOG from './exerciseCatalog.json';

export const SECONDS_PER_REP = 3;
const MAX_CONVERTED_REPS = 20;
// These run for many minutes, so they are interchangeable only with each other.
const STEADY_CARDIO_IDS = ['brisk_walk', 'steady_run', 'steady_row', 'steady_bike'];

const ENTRIES_BY_ID = new Map(CATALOG.map(entry => [entry.id, entry]));
const listDistinctValues = field => [...new Set(CATALOG.map(entry => entry[field]))];

export const EXERCISE_CATEGORIES = listDistinctValues('category');
export const EQUIPMENT_TYPES = listDistinctValues('equipment').filter(type => type !== 'none');

/** Returns undefined for an id that a newer server added to the catalog. */
export function getCatalogEntry(exerciseId) {
  return ENTRIES_BY_ID.get(exerciseId);
}

export function hasEquipmentFor(entry, equipment = []) {
  return entry.equipment === 'none' || equipment.includes(entry.equipment);
}

/** Lists the catalog entries that can replace `exercises[index]`, the most similar first. */
export function listSimilarEntries({exercises, index, equipment}) {
  const original = getCatalogEntry(exercises[index].exerciseId);
  const isSteady = entry => STEADY_CARDIO_IDS.includes(entry.id);
  const getDistance = entry =>
    Math.abs(entry.difficulty - original.difficulty) + (entry.measure === original.measure ? 0 : 3);

  return CATALOG.filter(
    entry =>
      entry.category === original.category &&
      isSteady(entry) === isSteady(original) &&
      entry.difficulty <= original.difficulty + 1 &&
      hasEquipmentFor(entry, equipment) &&
      !exercises.some(exercise => exercise.exerciseId === entry.id),
  ).sort((first, second) => getDistance(first) - getDistance(second));
}

/** Returns `exercise` as `exerciseId`, with its set length converted between reps and seconds. */
export function replaceExercise(exercise, exerciseId) {
  const {reps, seconds, ...sharedFields} = exercise;
  const setLength =
    getCatalogEntry(exerciseId).measure === 'reps'
      ? {reps: reps ?? Math.min(MAX_CONVERTED_REPS, Math.ceil(seconds / SECONDS_PER_REP))}
      : {seconds: seconds ?? reps * SECONDS_PER_REP};
  return {...sharedFields, ...setLength, exerciseId};
}

const normalizeText = text => text.toLowerCase().replace(/[\s'’.,-]/g, '');

/**
 * Lists the catalog entries whose `getSearchText(entry)` has every word of `query`. Case,
 * punctuation and plurals are ignored: "pushups" and "Push ups" both find "Push-up".
 */
export function searchCatalog(query, getSearchText) {
  const terms = query.split(/\s+/).map(word => normalizeText(word).replace(/(..)e?s$/, '$1'));
  return CATALOG.filter(entry => {
    const text = normalizeText(getSearchText(entry));
    return terms.every(term => text.includes(term));
  });
}
