import {createStore} from 'zustand/vanilla';
import {CodedError, SIGNED_OUT_CODES} from '../../domain/CodedError';
import fieldBounds from '../../domain/fieldBounds.json';
import {clamp} from '../../domain/statistics';
import {limitJsonLength} from './chunks';
import {getRecordKey} from './recordKey';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
const PAGE_BYTE_BOUNDS = fieldBounds.SyncRequest.maxPageBytes;
// A request is not compressed. At the largest page size this gives 100 kB: 4 seconds at 200 kbit/s.
const REQUEST_TO_PAGE_RATIO = 100_000 / PAGE_BYTE_BOUNDS.max;

/** Exponential backoff, with jitter so that phones do not all return at once after an outage. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Without this check, an unanswered batch would be sent again in a loop with no delay. */
function assertBatchAnswered(mutations, {mutationResults}) {
  const answeredIds = new Set(mutationResults.map(result => result.mutationId));
  const unanswered = mutations.find(({mutationId}) => !answeredIds.has(mutationId));
  if (unanswered) {
    throw new CodedError({
      code: 'internal_error',
      message: `mutationResults lacks mutationId ${unanswered.mutationId}`,
    });
  }
}

/**
 * Synchronizes `records`, a record store, with the server. `sendSyncRequest(body)` resolves to the
 * response body of POST /sync or throws a CodedError.
 */
export function createSyncEngine({records, sendSyncRequest}) {
  const state = createStore(() => ({
    isSyncing: false,
    error: null,
    lastSyncAt: null,
    receivedCount: 0,
    // The phone's changes that the last successful sync merged with changes made elsewhere.
    mergedChanges: [],
  }));
  let runningSync = null;
  let isSyncRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;
  let maxPageBytes = PAGE_BYTE_BOUNDS.max;
  /** `{page, recordsByKey}` while a pull of every record is incomplete. */
  let fullPull = null;
  const mergedChanges = new Set();

  const isActive = () => !isStopped && !records.isClosed();

  const addMergedChanges = changes => changes.forEach(change => mergedChanges.add(change));

  function assertActive() {
    if (!isActive()) {
      throw new Error(`Sync is inactive: isStopped ${isStopped}, isClosed ${records.isClosed()}`);
    }
  }

  /** Requests and pages shrink after a failure and grow slowly, so a slow link makes progress. */
  function scalePageSize(factor) {
    const {min, max} = PAGE_BYTE_BOUNDS;
    maxPageBytes = clamp(Math.round(maxPageBytes * factor), min, max);
  }

  async function fetchPage(request) {
    assertActive();
    const response = await sendSyncRequest({...request, maxPageBytes});
    assertActive();
    scalePageSize(1.1);
    state.setState({receivedCount: state.getState().receivedCount + response.records.length});
    return response;
  }

  /** Fetches the next page of `fullPull`. After the last one it replaces the phone's records. */
  async function continueFullPull() {
    fullPull ??= {page: {cursor: 0}, recordsByKey: new Map()};
    const {cursor, epoch} = fullPull.page;
    const {recordsByKey} = fullPull;
    const page = await fetchPage({cursor, epoch, mutations: []});
    if (page.epoch !== epoch) {
      recordsByKey.clear();
    }
    page.records.forEach(record => recordsByKey.set(getRecordKey(record), record));
    fullPull.page = page;
    if (!page.hasMore) {
      addMergedChanges(await records.applyFullPull({...page, records: [...recordsByKey.values()]}));
      fullPull = null;
    }
    return page.hasMore;
  }

  /** Sends one batch and stores the response. Returns whether the server has more pages. */
  async function exchangeBatch() {
    const {request, hasCorruptData} = await records.prepareSync();
    if (!hasCorruptData && !fullPull) {
      const mutations = limitJsonLength(request.mutations, maxPageBytes * REQUEST_TO_PAGE_RATIO);
      const response = await fetchPage({...request, mutations});
      const isSameEpoch = request.epoch === undefined || request.epoch === response.epoch;
      if (isSameEpoch) {
        assertBatchAnswered(mutations, response);
        addMergedChanges(await records.applyPage(response));
        return response.hasMore;
      }
    }
    return continueFullPull();
  }

  function scheduleRetry(error) {
    failureCount += 1;
    scalePageSize(0.5);
    if (!SIGNED_OUT_CODES.includes(error.code)) {
      retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    }
  }

  function finishSync(outcome) {
    runningSync = null;
    state.setState({isSyncing: false, ...outcome});
  }

  async function runSync() {
    try {
      let hasMorePages;
      do {
        isSyncRequested = false;
        hasMorePages = await exchangeBatch();
        failureCount = 0;
      } while (hasMorePages || isSyncRequested || records.state.getState().pendingCount > 0);
      const outcome = {lastSyncAt: new Date().toISOString(), mergedChanges: [...mergedChanges]};
      mergedChanges.clear();
      finishSync({...outcome, error: null});
    } catch (error) {
      if (isActive()) {
        scheduleRetry(error);
      }
      finishSync({error: isActive() ? error : null});
    }
  }

  /** Resolves when the phone is up to date or the sync has failed; see `state.error`. */
  async function requestSync() {
    isSyncRequested = true;
    if (isActive() && !runningSync) {
      clearTimeout(retryTimer);
      runningSync = runSync();
      state.setState({isSyncing: true, receivedCount: 0});
    }
    await runningSync;
  }

  // A running sync continues until the outbox is empty, so it needs no further request.
  const unsubscribe = records.state.subscribe((current, previous) => {
    if (current.pendingCount > previous.pendingCount && !runningSync) {
      requestSync();
    }
  });

  /** Cancels the retry, and discards the response to a request in flight. */
  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  }

  /** Calls `listener` with the state after each successful sync. Returns the unsubscribe function. */
  const subscribeToSuccess = listener =>
    state.subscribe((nextState, previousState) => {
      if (previousState.isSyncing && !nextState.isSyncing && !nextState.error) {
        listener(nextState);
      }
    });

  return {state, requestSync, subscribeToSuccess, stop};
}
