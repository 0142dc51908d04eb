import isEqual from 'fast-deep-equal';

export function filterFields(fields, isNameIncluded) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isNameIncluded(name)));
}

/** Returns the fields of a snapshot's record, which are empty if `record` is undefined. */
export function getRecordFields(record = {}) {
  const {id: _id, ...fields} = record;
  return fields;
}

/** Returns those of `fields` that differ from `previousFields`. A cleared field is null. */
export function getChangedFields(previousFields, fields) {
  return Object.fromEntries(
    Object.entries(fields)
      .map(([name, value]) => [name, value ?? null])
      .filter(([name, value]) => !isEqual(value, previousFields?.[name] ?? null)),
  );
}

/**
 * Returns the fields of a record after `change`, by the same rules as the server. `fields` and the
 * result are undefined for a record that does not exist.
 */
export function applyChangeToFields(fields, change) {
  if (change.operation === 'delete' || (change.operation === 'update' && !fields)) {
    return undefined;
  }
  const mergedFields = {...fields};
  for (const name in change.fields) {
    const value = change.fields[name];
    if (value === null) {
      delete mergedFields[name];
    } else if (value !== undefined) {
      mergedFields[name] = value;
    }
  }
  return mergedFields;
}
