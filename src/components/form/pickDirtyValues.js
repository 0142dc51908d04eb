import isEqual from 'fast-deep-equal';
import {filterFields} from '../../domain/records/recordFields';

/**
 * Returns the values that the rider changed. Saving the others would overwrite edits that arrived
 * from another phone while the form was open.
 */
export function pickDirtyValues(values, {defaultValues}) {
  return filterFields(values, name => !isEqual(values[name], defaultValues[name]));
}
