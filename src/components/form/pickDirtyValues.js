/**
 * Returns the values that the rider changed. Saving the others would overwrite edits that arrived
 * from another phone while the form was open.
 */
export function pickDirtyValues(values, {defaultValues}) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    ),
  );
}
