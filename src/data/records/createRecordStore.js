import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {createSnapshot} from '../../domain/records/recordSnapshot';
import {createJsonStorage, createStorageError} from './jsonStorage';
import {loadReplica} from './replica';

/**
 * Creates the store of one account's records on `storage`, an AsyncStorage database. It runs the
 * replica's operations one at a time and publishes the result of each in `state`.
 */
export function createRecordStore({storage}) {
  const jsonStorage = createJsonStorage(storage);
  const state = createStore(() => ({
    snapshot: createSnapshot(),
    isFullyLoaded: false,
    hasCompletedFirstPull: false,
    pendingCount: 0,
    rejections: [],
  }));
  let replica;
  let isClosed = false;
  let queueTail = Promise.resolve();

  function publishState() {
    const currentState = state.getState();
    const nextState = replica.getState();
    if (shallow(currentState.rejections, nextState.rejections)) {
      nextState.rejections = currentState.rejections;
    }
    if (!shallow(currentState, nextState)) {
      state.setState(nextState);
    }
  }

  function enqueueTask(task) {
    if (isClosed) {
      return Promise.reject(createStorageError('The record store is closed'));
    }
    const completion = queueTail.then(async () => {
      const result = await task();
      publishState();
      return result;
    });
    queueTail = completion.catch(() => {});
    return completion;
  }

  /** Waits for every shard, so that `task` never takes an unloaded record for a missing one. */
  function enqueueAfterFullLoad(task) {
    return enqueueTask(async () => {
      if (!replica) {
        throw createStorageError('The record store is not loaded');
      }
      await replica.loadRemainingShards();
      return task();
    });
  }

  const waitUntilFullyLoaded = () => enqueueAfterFullLoad(() => {});

  async function close() {
    isClosed = true;
    await queueTail;
  }

  return {
    state,
    waitUntilFullyLoaded,

    /** Resolves once the undated, recent and future records are in `state`. The rest follow. */
    async load(today) {
      await enqueueTask(async () => {
        replica ??= await loadReplica(jsonStorage, today);
      });
      // After a failure here, the next save or sync resumes the load and reports its error.
      waitUntilFullyLoaded().catch(() => {});
    },

    /** Stores the changes that `buildChanges(snapshot)` returns: all of them or none. */
    save: buildChanges => enqueueAfterFullLoad(() => replica.saveChanges(buildChanges)),

    dismissRejection: mutationId =>
      enqueueAfterFullLoad(() => replica.dismissRejection(mutationId)),

    /** Finishes the queued operations and refuses later ones. */
    close,

    /** Closes the store and removes its data. `state` is left as it was, for mounted screens. */
    async erase() {
      await close();
      await jsonStorage.removeAll();
    },

    // Called by the sync engine only.
    prepareSync: () => enqueueAfterFullLoad(() => replica.prepareSync()),
    applyPage: response => enqueueAfterFullLoad(() => replica.applyPage(response)),
    applyFullPull: response => enqueueAfterFullLoad(() => replica.applyFullPull(response)),
    isClosed: () => isClosed,
  };
}
