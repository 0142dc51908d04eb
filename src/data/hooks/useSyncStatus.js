import {useStore} from 'zustand';
import {useAccount} from './useAccount';
import {useUnsavedChanges} from './useUnsavedChanges';

export function useSyncStatus() {
  const {records, sync} = useAccount();
  const pendingCount = useStore(records.state, state => state.pendingCount);
  return {
    ...useStore(sync.state),
    pendingCount,
    unsavedChanges: useUnsavedChanges(),
    requestSync: sync.requestSync,
  };
}

/** Whether any pending change, unsaved value or chat message exists only on this phone. */
export function useHasUnsentChanges() {
  const {records, chatQueue} = useAccount();
  const hasPendingRecords = useStore(records.state, state => state.pendingCount > 0);
  const hasQueuedMessages = useStore(chatQueue.state, messages => messages.length > 0);
  const hasUnsavedChanges = useUnsavedChanges().length > 0;
  return hasPendingRecords || hasQueuedMessages || hasUnsavedChanges;
}

/** Whether this phone has received the account's records from the server at least once. */
export function useHasRestoredRecords() {
  return useStore(useAccount().records.state, state => state.hasCompletedFirstPull);
}
