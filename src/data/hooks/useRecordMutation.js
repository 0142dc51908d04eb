import {useMutation} from '@tanstack/react-query';
import {buildUndoChanges} from '../../domain/records/undoChanges';
import {saveWithDerivedRecords} from '../records/saveRecords';
import {useAccount} from './useAccount';
import {useServices} from './useServices';

/**
 * A TanStack mutation that saves `buildChanges(variables, snapshot)` on the phone. It resolves to a
 * function that reverts the save, for a toast's Undo.
 */
export function useRecordMutation(buildChanges) {
  const {haptics} = useServices();
  const {records} = useAccount();
  return useMutation({
    async mutationFn(variables) {
      const savedChanges = await saveWithDerivedRecords(records, snapshot =>
        buildChanges(variables, snapshot),
      );
      haptics.playSuccess();
      return () =>
        saveWithDerivedRecords(records, snapshot => buildUndoChanges(snapshot, savedChanges));
    },
  });
}
