import isEqual from 'fast-deep-equal';
import {isOnDemand} from './collections';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  chainChanges,
  markAutomatic,
} from './recordChanges';
import {applyChangeToFields, getRecordFields} from './recordFields';

const isEmpty = fields => Object.keys(fields).length === 0;

function buildReverseChanges(record, change) {
  const {collection, id, baseFields} = change;
  const savedFields = applyChangeToFields(baseFields, change) ?? {};
  const isUnchanged = isEqual(getRecordFields(record), savedFields);
  if (!record) {
    return isUnchanged && !isEmpty(baseFields)
      ? [buildCreateChange(collection, id, baseFields)]
      : [];
  }
  if (isEmpty(baseFields)) {
    return isUnchanged ? [buildDeleteChange(collection, id)] : [];
  }
  // An automatic change replaces a proposal as a whole, so reverting part of it would mix two.
  if (change.isAutomatic && !isUnchanged) {
    return [];
  }
  const previousEntries = Object.keys(change.fields)
    .filter(name => isEqual(record[name], savedFields[name]))
    .map(name => [name, baseFields[name]]);
  return buildUpdateChanges(collection, {...record, id}, Object.fromEntries(previousEntries));
}

/**
 * Returns the changes that revert `savedChanges`, each of which has the `baseFields` that it
 * replaced. Whatever has been edited since stays as it is in `snapshot`.
 */
export function buildUndoChanges(snapshot, savedChanges) {
  const builders = [...savedChanges].reverse().map(change => currentSnapshot => {
    const record = isOnDemand(change)
      ? applyChangeToFields(change.baseFields, change)
      : currentSnapshot.getRecord(change.collection, change.id);
    const reverseChanges = buildReverseChanges(record, change);
    return change.isAutomatic ? reverseChanges.map(markAutomatic) : reverseChanges;
  });
  return chainChanges(snapshot, builders);
}
