import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useAccount} from './useAccount';

/** Returns the record snapshot, which changes with every save. Derive from it with useMemo. */
export function useSnapshot() {
  return useStore(useAccount().records.state, state => state.snapshot);
}

/** Returns `selectRecords(snapshot)`, a record or a list, and renders again only when it changes. */
export function useRecords(selectRecords) {
  return useStore(
    useAccount().records.state,
    useShallow(state => selectRecords(state.snapshot)),
  );
}

/** Whether the months before the recent ones have been read from storage. */
export function useIsHistoryLoaded() {
  return useStore(useAccount().records.state, state => state.isFullyLoaded);
}
