import {useMemo} from 'react';
import {getWeightHistory} from '../../../domain/food/weightHistory';
import {buildCreateChange, buildDeleteChange} from '../../../domain/records/recordChanges';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useSnapshot} from '../useRecords';

export function useWeightHistory(dayCount) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getWeightHistory({snapshot, today, dayCount}), [snapshot, today, dayCount]);
}

/** A mutation that takes `{date, kg}` and replaces the weight of that date. */
export function useSaveWeight() {
  return useRecordMutation(fields => [buildCreateChange('weightEntries', fields.date, fields)]);
}

/** A mutation that takes the entry's id. */
export function useDeleteWeight() {
  return useRecordMutation(entryId => [buildDeleteChange('weightEntries', entryId)]);
}
