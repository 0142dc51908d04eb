import {useMemo} from 'react';
import {useStore} from 'zustand';
import {buildReapplicationChanges, listUnsavedChanges} from '../../domain/records/unsavedChanges';
import {useAccount} from './useAccount';
import {useRecordMutation} from './useRecordMutation';

/** Lists the typed values that sync could not keep; see domain/records/unsavedChanges.js. */
export function useUnsavedChanges() {
  const {rejections, snapshot, isFullyLoaded} = useStore(useAccount().records.state);
  // Until every month is loaded, an old record would look deleted.
  return useMemo(
    () => (isFullyLoaded ? listUnsavedChanges({rejections, snapshot}) : []),
    [rejections, snapshot, isFullyLoaded],
  );
}

export function useUnsavedChangeActions() {
  const {records} = useAccount();
  const reapplication = useRecordMutation(buildReapplicationChanges);
  const dismissChange = change => Promise.all(change.mutationIds.map(records.dismissRejection));

  return {
    dismissChange,
    /** Resolves to an undo function. */
    async applyChange(change) {
      const undo = await reapplication.mutateAsync(change);
      await dismissChange(change);
      return undo;
    },
  };
}
