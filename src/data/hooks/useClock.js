import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {MINUTE_MS, toLocalDate} from '../../domain/dates';
import {useServices} from './useServices';

const POLL_INTERVAL_MS = 10_000;
const SECONDS_POLL_INTERVAL_MS = 100;

/** Returns `selectValue(timestampMs)`, a primitive, and renders again when time changes it. */
export function useClockValue(selectValue, pollIntervalMs = POLL_INTERVAL_MS) {
  const {lifecycle} = useServices();
  const subscribe = useCallback(
    listener => {
      const timer = setInterval(listener, pollIntervalMs);
      const unsubscribe = lifecycle.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle, pollIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}

/** Returns the local calendar day, which rolls over at midnight and on return to the foreground. */
export function useToday() {
  return useClockValue(toLocalDate);
}

/** Returns the start of the current minute as a Date. */
export function useNow() {
  const minuteCount = useClockValue(timestampMs => Math.floor(timestampMs / MINUTE_MS));
  return useMemo(() => new Date(minuteCount * MINUTE_MS), [minuteCount]);
}

/** Returns the whole seconds since the timestamp `startMs`, and renders again on each. */
export function useSecondsSince(startMs) {
  const selectSeconds = timestampMs => Math.floor((timestampMs - startMs) / 1000);
  return useClockValue(selectSeconds, SECONDS_POLL_INTERVAL_MS);
}
