import {useMemo} from 'react';
import {getDayFuel, sumPlannedIntake} from '../../../domain/fuel/dayFuel';
import {useToday} from '../useClock';
import {useSnapshot} from '../useRecords';

/** Returns `{before, pits, pitItems, after}`; see getDayFuel. */
export function useDayFuel(date, rideId) {
  const snapshot = useSnapshot();
  return useMemo(() => getDayFuel({snapshot, date, rideId}), [snapshot, date, rideId]);
}

/** See sumPlannedIntake. */
export function usePlannedIntake(date) {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => sumPlannedIntake({snapshot, date, today}), [snapshot, date, today]);
}
