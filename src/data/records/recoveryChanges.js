import isEqual from 'fast-deep-equal';
import {getRecordKey} from './recordKey';

const omitVersion = ({version: _version, ...content} = {}) => content;

function buildRestoreChange({collection, id, fields, ...restoredState}) {
  return {operation: 'restore', collection, id, fields, restoredState};
}

/**
 * Returns a `restore` change for each record that the server confirmed to this phone and no longer
 * has in that state. The server compares the edit times and keeps each field's latest value.
 */
export function buildRecoveryChanges({localRecords, serverRecords}) {
  const serverRecordsByKey = new Map(serverRecords.map(record => [getRecordKey(record), record]));
  const isOnServer = record =>
    isEqual(omitVersion(record), omitVersion(serverRecordsByKey.get(getRecordKey(record))));
  return localRecords.filter(record => !isOnServer(record)).map(buildRestoreChange);
}
