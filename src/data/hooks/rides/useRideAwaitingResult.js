import {addDays, toLocalDate} from '../../../domain/dates';
import {isScoredPart} from '../../../domain/events/events';
import {isAwaitingResult, sortRidesByStart} from '../../../domain/rides/rideSchedule';
import {useNow} from '../useClock';
import {useRecords} from '../useRecords';

// The recommendation reads the load of this many previous days.
const LOOKBACK_DAY_COUNT = 3;

/** Returns the latest recent ride that has ended and has no result, or undefined. */
export function useRideAwaitingResult() {
  const now = useNow();
  const today = toLocalDate(now);
  return useRecords(snapshot =>
    sortRidesByStart(
      snapshot.listBetween('rides', addDays(today, -LOOKBACK_DAY_COUNT), today),
    ).findLast(ride => isAwaitingResult(ride, now) && isScoredPart(ride)),
  );
}
