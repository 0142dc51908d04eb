import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {toLocalDate} from '../../domain/dates';
import {useServices} from './useServices';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 10_000;

/** Returns `selectValue(timestampMs)`, a primitive, and renders again when time changes it. */
export function useClockValue(selectValue) {
  const {lifecycle} = useServices();
  const subscribe = useCallback(
    listener => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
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
