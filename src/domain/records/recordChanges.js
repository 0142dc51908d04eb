import {getChangedFields} from './recordFields';

export function buildCreateChange(collection, id, fields) {
  return {operation: 'create', collection, id, fields};
}

export function buildDeleteChange(collection, id) {
  return {operation: 'delete', collection, id, fields: {}};
}

/**
 * Returns an update with only those `fields` that differ from `record`, or no change at all, so that
 * an edit made to another field on another phone survives. Null clears a field.
 */
export function buildUpdateChanges(collection, record, fields) {
  const changedFields = getChangedFields(record, fields);
  return Object.keys(changedFields).length === 0
    ? []
    : [{operation: 'update', collection, id: record.id, fields: changedFields}];
}

/** The server applies an automatic change only if the record is still as this phone saw it. */
export function markAutomatic(change) {
  return {...change, isAutomatic: true};
}

/** Joins the changes of `builders`, each of which is given the snapshot after those before it. */
export function chainChanges(snapshot, builders) {
  let currentSnapshot = snapshot;
  return builders.flatMap(buildChanges => {
    const changes = buildChanges(currentSnapshot);
    currentSnapshot = currentSnapshot.applyChanges(changes);
    return changes;
  });
}
