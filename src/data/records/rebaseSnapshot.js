import isEqual from 'fast-deep-equal';
import {applyChangeToFields} from '../../domain/records/recordFields';
import {getRecordKey} from './recordKey';

const getLiveFields = record => (record && !record.isDeleted ? record.fields : undefined);

/**
 * Recomputes the records named by `references` ([{collection, id}]) as their confirmed fields with
 * the pending mutations applied. A record that comes out the same keeps its identity.
 */
export function rebaseSnapshot({snapshot, references, shards, outbox}) {
  const recordsByKey = new Map();
  references.forEach(reference => {
    const {collection, id} = reference;
    const fields = getLiveFields(shards.findRecord(reference));
    recordsByKey.set(getRecordKey(reference), {collection, id, fields});
  });
  outbox.listMutations().forEach(mutation => {
    const record = recordsByKey.get(getRecordKey(mutation));
    if (record && mutation.operation === 'restore') {
      record.fields = getLiveFields({...mutation.restoredState, fields: mutation.fields});
    } else if (record) {
      record.fields = applyChangeToFields(record.fields, mutation);
    }
  });

  const changes = [];
  recordsByKey.forEach(({collection, id, fields}) => {
    const currentRecord = snapshot.getRecord(collection, id);
    if (currentRecord && fields && isEqual(currentRecord, {...fields, id})) {
      return;
    }
    if (currentRecord) {
      changes.push({operation: 'delete', collection, id});
    }
    if (fields) {
      changes.push({operation: 'create', collection, id, fields});
    }
  });
  return snapshot.applyChanges(changes);
}
