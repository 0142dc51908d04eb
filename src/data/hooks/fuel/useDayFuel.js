import {useMemo} from 'react';
import {getDayFuel} from '../../../domain/fuel/dayFuel';
import {useSnapshot} from '../useRecords';

/** Returns `{before, pits, after}`; see getDayFuel. */
export function useDayFuel(date) {
  const snapshot = useSnapshot();
  return useMemo(() => getDayFuel({snapshot, date}), [snapshot, date]);
}
