import {toLocalDate} from '../../domain/dates';
import {buildDerivedChanges, isCoveredByRefresh} from '../../domain/derivation/derivedRecords';
import {markAutomatic} from '../../domain/records/recordChanges';

/**
 * Stores `buildChanges(snapshot)` in `records` together with the scores and targets that they
 * affect. Resolves to the stored mutations of those changes alone.
 */
export async function saveWithDerivedRecords(records, buildChanges, now = new Date()) {
  let changeCount;
  const mutations = await records.save(snapshot => {
    const changes = buildChanges(snapshot);
    changeCount = changes.length;
    // Deriving can read old months. Until they are loaded, it is left to the refresh that follows.
    const isDeferred =
      !records.state.getState().isFullyLoaded &&
      changes.every(change => isCoveredByRefresh({snapshot, change, today: toLocalDate(now)}));
    return isDeferred ? changes : [...changes, ...buildDerivedChanges({snapshot, changes, now})];
  });
  return mutations.slice(0, changeCount);
}

/** Like saveWithDerivedRecords, for changes that the app makes by itself. */
export async function saveAutomaticChanges(records, buildChanges) {
  await records.waitUntilFullyLoaded();
  await saveWithDerivedRecords(records, snapshot => buildChanges(snapshot).map(markAutomatic));
}
