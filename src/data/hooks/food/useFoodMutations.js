import {v4 as createId} from 'uuid';
import {
  buildEntryCreations,
  buildEntryUpdate,
  buildItemCreations,
} from '../../../domain/food/foodChanges';
import {buildDeleteChange} from '../../../domain/records/recordChanges';
import {requireRecord} from '../../../domain/records/requireRecord';
import {useRecordMutation} from '../useRecordMutation';

/** A mutation that takes `{items, date, meal}`. */
export function useLogFoodItems() {
  return useRecordMutation(options => buildItemCreations({...options, now: new Date(), createId}));
}

/** A mutation that takes `{entries, date, meal}`, for quick-add and copied entries. */
export function useCreateFoodEntries() {
  return useRecordMutation(options => buildEntryCreations({...options, now: new Date(), createId}));
}

/** A mutation that takes `{entryId, fields, item?}`. */
export function useUpdateFoodEntry() {
  return useRecordMutation(({entryId, fields, item}, snapshot) => {
    const entry = requireRecord(snapshot.getRecord('foodEntries', entryId), 'foodEntries', entryId);
    return buildEntryUpdate({snapshot, entry, fields, item, now: new Date()});
  });
}

/** A mutation that takes the entry's id. */
export function useDeleteFoodEntry() {
  return useRecordMutation(entryId => [buildDeleteChange('foodEntries', entryId)]);
}
