// An unsaved change is what the rider is shown for one or more rejections:
// `{mutationIds, collection, id, reason, fields, record, recordFields}`. `fields` are the lost
// values, `record` is the current record if any, and `recordFields` the record with those values.
import {groupItems} from '../groupItems';
import {getCollection} from './collections';
import {buildCreateChange, buildUpdateChanges} from './recordChanges';
import {filterFields, getChangedFields} from './recordFields';

function getReason({collection, error}, record) {
  if (!collection) {
    return 'unreadable';
  }
  if (error) {
    return error.code === 'account_storage_full' ? 'accountFull' : 'refused';
  }
  return record ? 'edited' : 'deleted';
}

function combineRejections(rejections, record) {
  const [{collection, id}] = rejections;
  const lostFields = Object.assign({}, ...rejections.map(({fields}) => fields));
  const baseFields = record ?? Object.assign({}, ...rejections.map(item => item.baseFields));
  return {
    mutationIds: rejections.map(({mutationId}) => mutationId),
    collection,
    id,
    reason: getReason(rejections[0], record),
    fields: getChangedFields(record, lostFields),
    record,
    recordFields: {...baseFields, ...lostFields},
  };
}

/** Returns the `fields` of a change without those that the app writes by itself. */
export function getTypedFields({collection, fields}) {
  const {isDerived, internalFields = []} = getCollection(collection);
  return filterFields(fields, name => !isDerived && !internalFields.includes(name));
}

export function hasTypedFields(change) {
  return Object.keys(getTypedFields(change)).length > 0;
}

/** Lists them oldest first. The rejections of a record that no longer exists become one. */
export function listUnsavedChanges({rejections, snapshot}) {
  const findRecord = ({collection, id}) => snapshot.getRecord(collection, id);
  const sortedRejections = [...rejections].sort(
    (first, second) => (first.savedAt ?? 0) - (second.savedAt ?? 0),
  );
  const groups = groupItems(sortedRejections, rejection =>
    findRecord(rejection) ? rejection.mutationId : `${rejection.collection}/${rejection.id}`,
  );
  return [...groups.values()]
    .map(group => combineRejections(group, findRecord(group[0])))
    .filter(change => change.reason === 'unreadable' || hasTypedFields(change));
}

export function buildReapplicationChanges({collection, id, fields, recordFields}, snapshot) {
  const record = snapshot.getRecord(collection, id);
  return record
    ? buildUpdateChanges(collection, record, fields)
    : [buildCreateChange(collection, id, recordFields)];
}
