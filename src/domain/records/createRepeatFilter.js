import isEqual from 'fast-deep-equal';

/**
 * Returns `(snapshot, changes) => changes`, which returns none if the previous non-empty call had
 * the same changes to the same records. The server's refusal of an automatic change rolls it back,
 * which would otherwise trigger it again without end.
 */
export function createRepeatFilter() {
  let previousAttempt;
  return (snapshot, changes) => {
    const records = changes.map(({collection, id}) => snapshot.getRecord(collection, id));
    const attempt = {changes, records};
    if (changes.length === 0 || isEqual(attempt, previousAttempt)) {
      return [];
    }
    previousAttempt = attempt;
    return changes;
  };
}
