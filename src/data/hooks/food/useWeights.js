import {useMemo} from 'react';
import {getExpenditureOffer} from '../../../domain/food/expenditure';
import {getWeightHistory, getWeightProgress} from '../../../domain/food/weightHistory';
import {findAdjustmentCause} from '../../../domain/food/weightTrend';
import {getProfile} from '../../../domain/profile';
import {buildCreateChange, buildDeleteChange} from '../../../domain/records/recordChanges';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords, useSnapshot} from '../useRecords';

export function useWeightHistory(dayCount) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getWeightHistory({snapshot, today, dayCount}), [snapshot, today, dayCount]);
}

export function useWeightProgress() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getWeightProgress({snapshot, today}), [snapshot, today]);
}

export function useExpenditureOffer() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => getExpenditureOffer({snapshot, today}), [snapshot, today]);
}

/** Takes the targets of a day. */
export function useAdjustmentCause({date, adjustmentKcal}) {
  return useRecords(snapshot =>
    findAdjustmentCause({snapshot, profile: getProfile(snapshot), date, adjustmentKcal}),
  );
}

/** A mutation that takes `{date, kg}` and replaces the weight of that date. */
export function useSaveWeight() {
  return useRecordMutation(fields => [buildCreateChange('weightEntries', fields.date, fields)]);
}

/** A mutation that takes the entry's id. */
export function useDeleteWeight() {
  return useRecordMutation(entryId => [buildDeleteChange('weightEntries', entryId)]);
}
