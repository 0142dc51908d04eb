import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {createTaskQueue} from '../../domain/createTaskQueue';
import {createSnapshot} from '../../domain/records/recordSnapshot';
import {createJsonStorage, createStorageError} from './jsonStorage';
import {loadReplica} from './replica';

/**
 * Creates the store of one account's records on `storage`, an AsyncStorage database. It runs the
 * replica's operations one at a time and publishes the result of each in `state`, whose snapshot has
 * `isPartial` until the old months are loaded.
 */
export function createRecordStore({storage}) {
  const jsonStorage = createJsonStorage(storage);
  const runInOrder = createTaskQueue();
  const state = createStore(() => ({
    snapshot: createSnapshot(),
    isFullyLoaded: false,
    hasCompletedFirstPull: false,
    pendingCount: 0,
    rejections: [],
  }));
  let replica;
  let historyLoad = null;
  let isClosed = false;

  function publishState() {
    const replicaState = replica.getState();
    const nextState = replicaState.isFullyLoaded
      ? replicaState
      : {...replicaState, snapshot: {...replicaState.snapshot, isPartial: true}};
    if (!shallow(state.getState(), nextState)) {
      state.setState(nextState);
    }
  }

  function enqueueTask(task) {
    if (isClosed) {
      return Promise.reject(createStorageError('isClosed is true: close() or erase() was called'));
    }
    return runInOrder(task);
  }

  function getReplica() {
    if (!replica) {
      throw createStorageError('replica is undefined: load(today) has not resolved');
    }
    return replica;
  }

  const enqueueOperation = operation =>
    enqueueTask(async () => {
      const result = await operation();
      publishState();
      return result;
    });

  /** Each read is a task of its own, so that a save waits for one read at most. */
  async function loadHistory() {
    do {
      await enqueueTask(() => getReplica().loadNextShard());
    } while (!replica.getState().isFullyLoaded);
    publishState();
  }

  function waitUntilFullyLoaded() {
    historyLoad ??= loadHistory().catch(error => {
      historyLoad = null;
      throw error;
    });
    return historyLoad;
  }

  async function enqueueAfterFullLoad(operation) {
    await waitUntilFullyLoaded();
    return enqueueOperation(operation);
  }

  async function close() {
    isClosed = true;
    await runInOrder(() => {});
  }

  return {
    state,
    waitUntilFullyLoaded,

    /** Resolves once the undated, recent and future records are in `state`. The rest follow. */
    async load(today) {
      await enqueueOperation(async () => {
        replica ??= await loadReplica(jsonStorage, today);
      });
      // After a failure here, the next sync resumes the load and reports its error.
      waitUntilFullyLoaded().catch(() => {});
    },

    /**
     * Stores the changes that `buildChanges(snapshot)` returns, all of them or none, and resolves
     * to their mutations. Just after the start, `buildChanges` can be called twice.
     */
    save: buildChanges => enqueueOperation(() => getReplica().saveChanges(buildChanges)),

    /**
     * Resolves to a snapshot that also holds the on-demand records named by `references`
     * ([{collection, id}]), or all of them if it is omitted. `state` is unchanged.
     */
    readRecords: references => enqueueTask(() => getReplica().readRecords(references)),

    dismissRejection: mutationId =>
      enqueueOperation(() => getReplica().dismissRejection(mutationId)),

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
