// Follows changes.py and restores.py in server/roost/sync/. Each merge returns
// `{record?, lostNames?, replacedFields?, isInvalid?, isRejected?}`.
import isEqual from 'fast-deep-equal';
import {filterFields, getChangedFields} from '../../src/domain/records/recordFields';
import {clamp} from '../../src/domain/statistics';
import {addReplacedEdits, hasPrecedence, hasReplaced, isTyped} from './fakeEdits';

const MAX_AGE_MS = 3650 * 86_400_000;
const REJECTION = {isInvalid: true, isRejected: true};

const getValue = (fields, name) => fields[name] ?? null;
const omitNulls = fields => filterFields(fields, name => fields[name] !== null);
const getFieldEdit = (record, name) => record.fieldEdits?.[name] ?? record.edit;
const hasTypedValue = (record, name) =>
  name in record.fields && isTyped(getFieldEdit(record, name));
const isFieldUnwritten = (record, name) => !(name in record.fields) && !record.fieldEdits?.[name];

/** Of the server's rules, the tests need two: a drink's volume, and a position within its field. */
function listInvalidNames({collection, fields: storedFields}, changedFields) {
  const fields = omitNulls({...storedFields, ...changedFields});
  if (collection === 'drinks' && !(fields.volumeMl > 0)) {
    return ['volumeMl'];
  }
  const isBeyondField = ({position, fieldSize}) => position > fieldSize;
  const isCause = name => !isBeyondField({...fields, [name]: storedFields[name]});
  return isBeyondField(fields) ? ['fieldSize', 'position'].filter(isCause) : [];
}

function keepValidFields(record) {
  const lostNames = listInvalidNames({...record, fields: {}}, record.fields);
  const fields = filterFields(record.fields, name => !lostNames.includes(name));
  return lostNames.includes('volumeMl')
    ? REJECTION
    : {record: {...record, fields}, lostNames, isInvalid: lostNames.length > 0};
}

/** `values` lists `{name, value, edit, isConcurrent}`. */
function mergeValues(record, values) {
  const isDifferent = ({name, value}) => !isEqual(value, getValue(record.fields, name));
  const winners = values.filter(
    ({name, edit, isConcurrent}) =>
      !isConcurrent || hasPrecedence(edit, getFieldEdit(record, name)),
  );
  const lostNames = values
    .filter(item => !winners.includes(item) && isDifferent(item) && isTyped(item.edit))
    .map(({name}) => name);
  if (winners.length === 0) {
    return {lostNames};
  }
  const mapByName = (items, getItemValue) =>
    Object.fromEntries(items.map(item => [item.name, getItemValue(item)]));
  const invalidNames = listInvalidNames(
    record,
    mapByName(winners, ({value}) => value),
  );
  const written = winners.filter(({name}) => !invalidNames.includes(name));
  if (written.length === 0) {
    return REJECTION;
  }
  const fieldEdits = {
    ...record.fieldEdits,
    ...mapByName(
      written.filter(({edit}) => edit),
      ({name, edit}) => addReplacedEdits(edit, [getFieldEdit(record, name)]),
    ),
  };
  return {
    record: {
      ...record,
      fields: omitNulls({...record.fields, ...mapByName(written, ({value}) => value)}),
      fieldEdits: Object.keys(fieldEdits).length > 0 ? fieldEdits : undefined,
    },
    lostNames: [...lostNames, ...invalidNames],
    replacedFields: mapByName(
      written.filter(
        item => item.isConcurrent && isDifferent(item) && hasTypedValue(record, item.name),
      ),
      ({name}) => record.fields[name],
    ),
    isInvalid: invalidNames.length > 0,
  };
}

function mergeWrite(record, {operation, fields = {}, baseFields, ageMs}, edit, isUnseen) {
  const changedFields = baseFields ? getChangedFields(baseFields, fields) : fields;
  if (!record.isDeleted) {
    const isConfirmed = name => isUnseen(name) && !isTyped(getFieldEdit(record, name));
    const values = Object.entries(fields)
      .filter(([name]) => name in changedFields || isConfirmed(name))
      .map(([name, value]) => {
        const isConcurrent = baseFields ? isUnseen(name) : ageMs > 0;
        return {name, value, edit, isConcurrent};
      });
    return mergeValues(record, values);
  }
  const hasBase = Object.keys(baseFields ?? {}).length > 0;
  if (hasBase ? isTyped(record.edit) : operation !== 'create') {
    return {lostNames: Object.keys(changedFields)};
  }
  return keepValidFields({
    ...record,
    isDeleted: false,
    fields: omitNulls({...baseFields, ...changedFields}),
    edit: addReplacedEdits(edit, [record.edit]),
  });
}

export function mergeChange(record, mutation, nowMs) {
  const {operation, fields, baseFields, ageMs = 0, isAutomatic} = mutation;
  const formulaVersion = (operation === 'delete' ? baseFields : fields)?.formulaVersion ?? 1;
  const isStale = isAutomatic && baseFields && !isEqual(baseFields, record.fields);
  if (isStale || formulaVersion < record.fields.formulaVersion) {
    return {};
  }
  const edit = {
    editedAt: nowMs - clamp(ageMs, 0, MAX_AGE_MS),
    ...(isAutomatic && {isAutomatic}),
  };
  const isUnseen = name =>
    Boolean(baseFields) && !isEqual(getValue(record.fields, name), getValue(baseFields, name));
  if (operation !== 'delete') {
    const result = mergeWrite(record, mutation, edit, isUnseen);
    return result.isInvalid && !baseFields ? REJECTION : result;
  }
  if (record.isDeleted && record.version > 0) {
    return {};
  }
  const deletion = addReplacedEdits(edit, [record.edit, ...Object.values(record.fieldEdits ?? {})]);
  return {
    record: {...record, isDeleted: true, fields: {}, edit: deletion, fieldEdits: undefined},
    replacedFields: filterFields(
      record.fields,
      name => hasTypedValue(record, name) && isUnseen(name),
    ),
  };
}

function isDeletedBy(record, tombstone) {
  const typedEdits = Object.keys(record.fields)
    .filter(name => hasTypedValue(record, name))
    .map(name => getFieldEdit(record, name));
  return [record.edit, ...typedEdits].every(edit =>
    hasReplaced(tombstone.edit, edit, tombstone.version > record.version),
  );
}

export function mergeCopy(record, copy) {
  if (copy.isDeleted) {
    return isDeletedBy(record, copy) ? {record: copy} : {};
  }
  if (record.isDeleted) {
    return isDeletedBy(copy, record) ? {} : keepValidFields(copy);
  }
  const names = Object.keys({...record.fields, ...copy.fields, ...copy.fieldEdits});
  const values = names.flatMap(name => {
    const value = getValue(copy.fields, name);
    const [edit, storedEdit] = [copy, record].map(side => getFieldEdit(side, name));
    const isConcurrent = edit && !hasReplaced(edit, storedEdit) && !isFieldUnwritten(record, name);
    const isSkipped =
      isEqual([value, edit], [getValue(record.fields, name), storedEdit]) ||
      hasReplaced(storedEdit, edit, record.version >= copy.version) ||
      (isConcurrent && isFieldUnwritten(copy, name));
    return isSkipped ? [] : [{name, value, edit, isConcurrent}];
  });
  return mergeValues(record, values);
}
