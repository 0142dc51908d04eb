import {useEffect} from 'react';
import {CodedError} from '../../../domain/CodedError';
import {buildResizeChanges, buildResizeRequest} from '../../../domain/training/longRideResize';
import {
  buildContinuationChanges,
  getContinuationRange,
} from '../../../domain/training/planContinuation';
import {buildPlanRequest} from '../../../domain/training/planRequest';
import {useAccount} from '../useAccount';
import {useToday} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useSaveRecords} from '../useSaveRecords';

/** Runs without user input, so a model's failure or its daily limit falls back to the template. */
async function fetchPlan({api, request, signal}) {
  try {
    return await api.post('/ai/plan', {body: request, signal});
  } catch (error) {
    if (error.code === 'offline' || signal.aborted) {
      throw error;
    }
    return api.post('/ai/plan', {body: {...request, source: 'template'}, signal});
  }
}

/**
 * Plans the next days before the plan runs out, and resizes its long rides to the latest riding. It
 * runs only after a successful sync, which brings another phone's changes. It never asks for
 * consent: without it the server uses the template.
 */
export function usePlanContinuation() {
  const {api, records, sync} = useAccount();
  const {isEntitled} = useEntitlement();
  const saveRecords = useSaveRecords();
  const today = useToday();

  useEffect(() => {
    if (!isEntitled) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    let isRunning = false;

    async function planNextDays() {
      const {snapshot} = records.state.getState();
      const range = getContinuationRange(snapshot, today);
      if (range) {
        const request = buildPlanRequest({snapshot, today, ...range});
        const response = await fetchPlan({api, request, signal});
        await saveRecords(latestSnapshot =>
          buildContinuationChanges({
            snapshot: latestSnapshot,
            request,
            response,
            today,
            now: new Date(),
          }),
        );
      }
    }

    async function resizeLongRides() {
      const request = buildResizeRequest(records.state.getState().snapshot, today);
      if (request) {
        const response = await api.post('/ai/plan', {body: request, signal});
        await saveRecords(snapshot => buildResizeChanges({snapshot, request, response, today}));
      }
    }

    async function handleSyncSuccess() {
      isRunning = true;
      try {
        await records.waitUntilFullyLoaded();
        await planNextDays();
        await resizeLongRides();
      } catch (error) {
        // The next sync tries again.
        if (!(error instanceof CodedError) && !signal.aborted) {
          throw error;
        }
      } finally {
        isRunning = false;
      }
    }

    const unsubscribe = sync.subscribeToSuccess(() => {
      if (!isRunning) {
        handleSyncSuccess();
      }
    });
    if (getContinuationRange(records.state.getState().snapshot, today)) {
      sync.requestSync();
    }
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [api, records, sync, saveRecords, isEntitled, today]);
}
