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
