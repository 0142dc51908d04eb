import {CodedError} from '../../src/domain/CodedError';
import {mergeChange, mergeCopy} from './fakeMerge';

const MAX_MUTATION_COUNT = 500;
const MAX_BODY_BYTES = 2 * 1024 * 1024;

const copyJson = value => JSON.parse(JSON.stringify(value));
const createError = code => ({code, message: code});

/** POST /sync for one account, in memory. The model-based test compares it with the server. */
export function createFakeSyncServer({pageSize = 2000, getTimeMs = () => Date.now()} = {}) {
  let database = {version: 0, epoch: 'epoch-0', records: {}, results: {}};
  let epochCount = 0;

  function startEpoch(minVersion) {
    epochCount += 1;
    database.epoch = `epoch-${epochCount}`;
    database.version = Math.max(minVersion, getTimeMs());
  }

  function applyMutation(mutation) {
    const {mutationId, collection, id, operation, fields, restoredState} = mutation;
    const key = `${collection}/${id}`;
    if (!database.records[key] && operation === 'update') {
      return {mutationId, status: 'rejected', error: createError('not_found')};
    }
    const missingRecord = {collection, id, version: 0, isDeleted: true, fields: {}};
    const storedRecord = database.records[key] ?? missingRecord;
    const result = restoredState
      ? mergeCopy(storedRecord, {collection, id, fields, ...restoredState})
      : mergeChange(storedRecord, mutation, getTimeMs());
    if (result.record) {
      database.records[key] = copyJson({...result.record, version: ++database.version});
    }
    const {lostNames = [], replacedFields = {}} = result;
    const hasConflict = lostNames.length + Object.keys(replacedFields).length > 0;
    return {
      mutationId,
      status: result.isRejected ? 'rejected' : 'applied',
      error: result.isInvalid ? createError('validation_failed') : undefined,
      conflict: hasConflict ? {lostFieldNames: lostNames.sort(), replacedFields} : undefined,
    };
  }

  async function handleRequest(body) {
    const text = JSON.stringify(body);
    const request = JSON.parse(text);
    if (request.mutations.length > MAX_MUTATION_COUNT || Buffer.byteLength(text) > MAX_BODY_BYTES) {
      throw new CodedError({code: 'payload_too_large', message: 'Request exceeds a limit'});
    }
    const isMutationLost = request.lastMutationId && !database.results[request.lastMutationId];
    if (request.epoch === database.epoch && (request.cursor > database.version || isMutationLost)) {
      startEpoch(database.version + 1);
    }
    const {epoch} = database;
    const isCurrent = (request.epoch ?? epoch) === epoch;
    const {cursor, mutations} = isCurrent ? request : {cursor: 0, mutations: []};
    const mutationResults = mutations.map(
      mutation => (database.results[mutation.mutationId] ??= applyMutation(mutation)),
    );
    const changedRecords = Object.values(database.records)
      .filter(record => record.version > cursor)
      .sort((first, second) => first.version - second.version);
    const records = changedRecords.slice(0, pageSize);
    return copyJson({
      mutationResults,
      records,
      cursor: records.at(-1)?.version ?? cursor,
      epoch,
      hasMore: changedRecords.length > pageSize,
    });
  }

  const rotateEpoch = () => startEpoch(database.version);

  return {
    handleRequest,
    rotateEpoch,
    createBackup: () => copyJson(database),
    restoreBackup(backup, {shouldRotateEpoch = true} = {}) {
      database = copyJson(backup);
      if (shouldRotateEpoch) {
        rotateEpoch();
      }
    },
  };
}
