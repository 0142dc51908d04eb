import {useMutation} from '@tanstack/react-query';
import {buildUndoChanges} from '../../domain/records/recordChanges';
import {useSaveRecords} from './useSaveRecords';
import {useServices} from './useServices';

/**
 * A TanStack mutation that saves `buildChanges(variables, snapshot)` on the phone. It resolves to a
 * function that takes the save back, for a toast's Undo.
 */
export function useRecordMutation(buildChanges) {
  const {haptics} = useServices();
  const saveRecords = useSaveRecords();
  return useMutation({
    async mutationFn(variables) {
      let undoChanges;
      await saveRecords(snapshot => {
        const changes = buildChanges(variables, snapshot);
        undoChanges = buildUndoChanges(snapshot, changes);
        return changes;
      });
      haptics.playSuccess();
      return () => saveRecords(() => undoChanges);
    },
  });
}
