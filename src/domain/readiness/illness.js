import {addDays, listDates} from '../dates';
import {getSlotId} from './slots';

const MAX_ILLNESS_DAY_COUNT = 14;

/** An illness lasts until a check-in ends it, or for 14 days. */
export function isIllOnDate(snapshot, date) {
  return (
    listDates(addDays(date, 1 - MAX_ILLNESS_DAY_COUNT), date)
      .map(day => snapshot.getRecord('checkIns', getSlotId(day, 'morning'))?.isIll)
      .findLast(isIll => isIll != null) ?? false
  );
}
