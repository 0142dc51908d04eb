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
  const changedEntries = Object.entries(fields)
    .map(([name, value]) => [name, value ?? null])
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name] ?? null));
  return changedEntries.length === 0
    ? []
    : [
        {
          operation: 'update',
          collection,
          id: record.id,
          fields: Object.fromEntries(changedEntries),
        },
      ];
}

/** Returns the changes that take back `changes`. `snapshot` is the state before them. */
export function buildUndoChanges(snapshot, changes) {
  return changes.map(({operation, collection, id, fields}) => {
    const record = snapshot.getRecord(collection, id);
    if (!record) {
      return buildDeleteChange(collection, id);
    }
    if (operation === 'delete') {
      const {id: _id, ...previousFields} = record;
      return buildCreateChange(collection, id, previousFields);
    }
    const previousEntries = Object.keys(fields).map(name => [name, record[name] ?? null]);
    return {operation: 'update', collection, id, fields: Object.fromEntries(previousEntries)};
  });
}
