// A rejection is a mutation whose `fields` are the typed values that the server did not keep: its
// own, or those of another phone that it replaced. It is stored until the rider answers it.
import {getCollection} from '../../domain/records/collections';
import {filterFields, getChangedFields} from '../../domain/records/recordFields';
import {hasTypedFields} from '../../domain/records/unsavedChanges';
import {CORRUPT_VALUE} from './jsonStorage';
import {getRecordKey} from './recordKey';

const KEY_PREFIX = 'rejection:';

function createCorruptionRejection(key) {
  return {mutationId: key, error: {code: 'storage_failed', message: `${key} is corrupt`}};
}

/** A value that the rider has replaced on the same phone is no longer theirs to lose. */
function omitRetypedFields(mutation, fields, laterMutations) {
  const retypedNames = laterMutations
    .filter(later => !later.isAutomatic && getRecordKey(later) === getRecordKey(mutation))
    .flatMap(later => Object.keys(getChangedFields(later.baseFields, later.fields)));
  return filterFields(fields, name => !retypedNames.includes(name));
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
  return [
    {...change, fields: omitRetypedFields(mutation, ownFields, laterMutations), error},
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
    const commit = () => {
      if (changedEntries.length > 0) {
        entries = [...new Map([...entries, ...changedEntries])].filter(([, value]) => value);
        rejections = entries.map(([, rejection]) => rejection);
      }
    };
    return {entries: changedEntries, commit};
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

    /** Removes the refused values that `mutations`, a new save, corrects. */
    stageCorrections(mutations) {
      const changedEntries = entries
        .filter(([, rejection]) => rejection.error && rejection.fields)
        .flatMap(([key, rejection]) => {
          const fields = omitRetypedFields(rejection, rejection.fields, mutations);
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
