import {getRecordKey} from './recordKey';

function diffFields(serverFields, localFields) {
  return Object.fromEntries(
    Object.keys({...serverFields, ...localFields})
      .filter(name => JSON.stringify(serverFields[name]) !== JSON.stringify(localFields[name]))
      .map(name => [name, localFields[name] ?? null]),
  );
}

function buildRecoveryChange(localRecord, serverRecord) {
  if (serverRecord && serverRecord.version >= localRecord.version) {
    return null;
  }
  const {collection, id} = localRecord;
  if (localRecord.isDeleted) {
    return serverRecord?.isDeleted ? null : {operation: 'delete', collection, id};
  }
  if (!serverRecord || serverRecord.isDeleted) {
    return {operation: 'create', collection, id, fields: localRecord.fields};
  }
  const fields = diffFields(serverRecord.fields, localRecord.fields);
  return Object.keys(fields).length > 0 ? {operation: 'update', collection, id, fields} : null;
}

/**
 * Returns the changes that the server confirmed to this phone and then lost in a restore. Versions
 * keep rising across a restore, so a record written after it is never overwritten.
 */
export function buildRecoveryChanges({localRecords, serverRecords}) {
  const serverRecordsByKey = new Map(serverRecords.map(record => [getRecordKey(record), record]));
  return localRecords
    .map(record => buildRecoveryChange(record, serverRecordsByKey.get(getRecordKey(record))))
    .filter(Boolean);
}
