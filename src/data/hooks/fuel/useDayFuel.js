import {useMemo} from 'react';
import {getDayFuel} from '../../../domain/fuel/dayFuel';
import {useSnapshot} from '../useRecords';

/** Returns `{before, pits, after}`; see getDayFuel. */
export function useDayFuel(date, rideId) {
  const snapshot = useSnapshot();
  return useMemo(() => getDayFuel({snapshot, date, rideId}), [snapshot, date, rideId]);
}
