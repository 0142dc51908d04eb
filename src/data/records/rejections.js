// A rejection is a mutation whose `fields` are the typed values that the server did not keep: its
// own, or those of another phone that it replaced. It is stored until the rider answers it.
import isEqual from 'fast-deep-equal';
import {getCollection} from '../../domain/records/collections';
import {filterFields, getChangedFields} from '../../domain/records/recordFields';
import {hasTypedFields} from '../../domain/records/unsavedChanges';
import {CORRUPT_VALUE} from './jsonStorage';
import {getRecordKey} from './recordKey';

const KEY_PREFIX = 'rejection:';

function createCorruptionRejection(key) {
  return {mutationId: key, error: {code: 'storage_failed', message: `${key} is corrupt`}};
}

/** Returns the values that the typed ones of `mutations` change in the record of `reference`. */
function getRetypedFields(reference, mutations) {
  const changedFields = mutations
    .filter(mutation => !mutation.isAutomatic && getRecordKey(mutation) === getRecordKey(reference))
    .map(({baseFields, fields}) => getChangedFields(baseFields, fields));
  return Object.assign({}, ...changedFields);
}

/** Any new value resolves a refused field. A field that lost a conflict needs the lost value. */
function getUnresolvedFields(rejection, mutations) {
  const retypedFields = getRetypedFields(rejection, mutations);
  const isResolved = name =>
    rejection.error ? name in retypedFields : isEqual(retypedFields[name], rejection.fields[name]);
  return filterFields(rejection.fields, name => !isResolved(name));
}

const isTyped = rejection => hasTypedFields(rejection) && !rejection.isAutomatic;

/** Returns a rejection for the mutation's own lost values, and one for those that it replaced. */
function createRejections(mutation, {status, conflict, error}, laterMutations) {
  const {restoredState: _restoredState, baseFields = {}, ...change} = mutation;
  const {importedFields = []} = getCollection(mutation.collection);
  change.baseFields = filterFields(baseFields, name => !importedFields.includes(name));
  const ownFields =
    status === 'rejected'
      ? getChangedFields(baseFields, mutation.fields)
      : filterFields(mutation.fields, name => conflict.lostFieldNames.includes(name));
  // A value that one of `laterMutations` replaces is outdated, so its loss is not reported.
  const retypedFields = getRetypedFields(mutation, laterMutations);
  return [
    {...change, fields: filterFields(ownFields, name => !(name in retypedFields)), error},
    {...change, fields: {...conflict?.replacedFields}, mutationId: `${change.mutationId}:replaced`},
  ].filter(isTyped);
}

/** Reads the rejections. Each of `corruptKeys` is reported as one until it is dismissed. */
export async function loadRejections(jsonStorage, storedKeys, corruptKeys) {
  const storedEntries = await jsonStorage.readEntries(
    storedKeys.filter(key => key.startsWith(KEY_PREFIX)),
  );
  let entries = [...storedEntries, ...corruptKeys.map(key => [key, CORRUPT_VALUE])].map(
    ([key, value]) => [key, value === CORRUPT_VALUE ? createCorruptionRejection(key) : value],
  );
  let rejections = entries.map(([, rejection]) => rejection);

  function stageEntries(changedEntries) {
    const commitToMemory = () => {
      if (changedEntries.length > 0) {
        entries = [...new Map([...entries, ...changedEntries])].filter(([, value]) => value);
        rejections = entries.map(([, rejection]) => rejection);
      }
    };
    return {entries: changedEntries, commitToMemory};
  }

  return {
    /** Returns the same array until a rejection changes. */
    listAll: () => rejections,

    /** Adds what `mutationResults` report as lost. `mutations` is the whole outbox, in order. */
    stageResults(mutations, mutationResults) {
      const addedRejections = mutationResults
        .filter(result => result.status === 'rejected' || result.conflict)
        .flatMap(result => {
          const index = mutations.findIndex(({mutationId}) => mutationId === result.mutationId);
          return createRejections(mutations[index], result, mutations.slice(index + 1));
        });
      return stageEntries(
        addedRejections.map(rejection => [KEY_PREFIX + rejection.mutationId, rejection]),
      );
    },

    /** Removes the fields that `mutations`, a new save, resolves. */
    stageCorrections(mutations) {
      const changedEntries = entries
        .filter(([, rejection]) => rejection.fields)
        .flatMap(([key, rejection]) => {
          const fields = getUnresolvedFields(rejection, mutations);
          const isChanged = Object.keys(fields).length < Object.keys(rejection.fields).length;
          const remainder = {...rejection, fields};
          return isChanged ? [[key, isTyped(remainder) ? remainder : null]] : [];
        });
      return stageEntries(changedEntries);
    },

    stageDismissal: mutationId =>
      stageEntries(
        entries
          .filter(([, rejection]) => rejection.mutationId === mutationId)
          .map(([key]) => [key, null]),
      ),
  };
}
