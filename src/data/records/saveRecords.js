import {toLocalDate} from '../../domain/dates';
import {buildDerivedChanges, isCoveredByRefresh} from '../../domain/derivation/derivedRecords';
import {buildStartDateChanges} from '../../domain/derivation/profileChanges';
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
    const today = toLocalDate(now);
    // Deriving can read old months. Until they are loaded, it is left to the refresh that follows.
    const isDeferred =
      !records.state.getState().isFullyLoaded &&
      changes.every(change => isCoveredByRefresh({snapshot, change, today}));
    const derivedChanges = isDeferred
      ? buildStartDateChanges({
          previousSnapshot: snapshot,
          snapshot: snapshot.applyChanges(changes),
          today,
        })
      : buildDerivedChanges({snapshot, changes, now});
    return [...changes, ...derivedChanges];
  });
  return mutations.slice(0, changeCount);
}

/** Like saveWithDerivedRecords, for changes that the app makes by itself. */
export async function saveAutomaticChanges(records, buildChanges) {
  await records.waitUntilFullyLoaded();
  await saveWithDerivedRecords(records, snapshot => buildChanges(snapshot).map(markAutomatic));
}
