import {CodedError} from '../../src/domain/CodedError';

const MAX_MUTATION_COUNT = 500;
const MAX_BODY_BYTES = 2 * 1024 * 1024;
const VERSIONS_PER_EPOCH = 1_000_000;

const copyJson = value => JSON.parse(JSON.stringify(value));

/** Of the server's field rules, the tests need one: a drink's volume is positive. */
const isValid = (collection, fields) => collection !== 'drinks' || fields.volumeMl > 0;

/** POST /sync for one account, in memory. The model-based test can compare it with the server. */
export function createFakeSyncServer({pageSize = 2000} = {}) {
  let database = {version: 0, records: {}, results: {}};
  let restoreCount = 0;

  function applyMutation({mutationId, collection, id, operation, fields}) {
    const createRejection = code => ({
      mutationId,
      status: 'rejected',
      error: {code, message: code},
    });
    const key = `${collection}/${id}`;
    const stored = database.records[key];
    if (!stored && operation === 'update') {
      return createRejection('not_found');
    }
    if (operation === 'create' || !stored?.isDeleted) {
      const isDeleted = operation === 'delete';
      const mergedEntries = isDeleted ? [] : Object.entries({...stored?.fields, ...fields});
      const merged = Object.fromEntries(mergedEntries.filter(([, value]) => value !== null));
      if (!isDeleted && !isValid(collection, merged)) {
        return createRejection('validation_failed');
      }
      const version = ++database.version;
      database.records[key] = {collection, id, version, isDeleted, fields: merged};
    }
    return {mutationId, status: 'applied'};
  }

  async function handleRequest(body) {
    const text = JSON.stringify(body);
    const request = JSON.parse(text);
    if (request.mutations.length > MAX_MUTATION_COUNT || Buffer.byteLength(text) > MAX_BODY_BYTES) {
      throw new CodedError({code: 'payload_too_large', message: 'Request exceeds a limit'});
    }
    const epoch = `epoch-${restoreCount}`;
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

  return {
    handleRequest,
    createBackup: () => copyJson(database),
    restoreBackup(backup) {
      restoreCount += 1;
      database = {...copyJson(backup), version: restoreCount * VERSIONS_PER_EPOCH};
    },
  };
}
