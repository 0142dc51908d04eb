import CATALOG from './exerciseCatalog.json';

const ENTRIES_BY_ID = new Map(CATALOG.map(entry => [entry.id, entry]));
const listDistinctValues = field => [...new Set(CATALOG.map(entry => entry[field]))];

export const EXERCISE_CATEGORIES = listDistinctValues('category');
export const EQUIPMENT_TYPES = listDistinctValues('equipment').filter(type => type !== 'none');

/** Returns undefined for an id that a newer server added to the catalog. */
export function getCatalogEntry(exerciseId) {
  return ENTRIES_BY_ID.get(exerciseId);
}

export function hasEquipmentFor(entry, equipment = []) {
  return [entry.equipment, entry.extraEquipment ?? 'none'].every(
    type => type === 'none' || equipment.includes(type),
  );
}

/** Whether `exerciseId` loads none of `injuredAreas`. No exercise is safe with a head injury. */
export function isExerciseSafe(exerciseId, injuredAreas = []) {
  const loadedAreas = getCatalogEntry(exerciseId)?.loadedAreas ?? [];
  return !injuredAreas.some(area => area === 'head' || loadedAreas.includes(area));
}

export function isStrengthEntry(entry) {
  return entry.category !== 'cardio' && entry.category !== 'mobility';
}

/** Returns the reps or seconds of a prescribed exercise or a performed set. */
export function getSetLength({reps, seconds}) {
  return reps ?? seconds;
}

/** Lists the catalog entries that can replace `exerciseId` among `exercises`, closest first. */
export function listSimilarEntries({exercises, exerciseId, equipment, injuredAreas}) {
  const original = getCatalogEntry(exerciseId);
  const getDistance = entry =>
    Math.abs(entry.difficulty - original.difficulty) +
    (entry.measure === original.measure ? 0 : 3) +
    2 * original.trainedAreas.filter(area => !entry.trainedAreas.includes(area)).length;

  return CATALOG.filter(
    entry =>
      entry.category === original.category &&
      entry.isSteadyCardio === original.isSteadyCardio &&
      entry.difficulty <= original.difficulty + 1 &&
      hasEquipmentFor(entry, equipment) &&
      isExerciseSafe(entry.id, injuredAreas) &&
      !exercises.some(exercise => exercise.exerciseId === entry.id),
  ).sort((first, second) => getDistance(first) - getDistance(second));
}

/**
 * Returns the catalog's harder variation for the options of listSimilarEntries. If the rider lacks
 * its equipment, a harder similar entry for the same main area is returned instead.
 */
export function findHarderEntry(options) {
  const {exercises, exerciseId, equipment, injuredAreas} = options;
  const {harderId, difficulty, trainedAreas} = getCatalogEntry(exerciseId);
  const harderEntry = getCatalogEntry(harderId);
  if (!harderEntry || exercises.some(exercise => exercise.exerciseId === harderId)) {
    return undefined;
  }
  if (!hasEquipmentFor(harderEntry, equipment)) {
    return listSimilarEntries(options).find(
      entry => entry.difficulty > difficulty && entry.trainedAreas[0] === trainedAreas[0],
    );
  }
  return isExerciseSafe(harderId, injuredAreas) ? harderEntry : undefined;
}

/** Returns `exercise` as `exerciseId`, with that one's set length. Steady cardio keeps its time. */
export function replaceExercise({block, sets, seconds, restSec}, exerciseId) {
  const {measure, setLength, isSteadyCardio} = getCatalogEntry(exerciseId);
  return {exerciseId, block, sets, restSec, [measure]: isSteadyCardio ? seconds : setLength};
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
