import {useMemo} from 'react';
import {addDays, toLocalDate} from '../../../domain/dates';
import {isScoredPart, listRideEvents} from '../../../domain/events/events';
import {isAwaitingResult, sortRidesByStart} from '../../../domain/rides/rideSchedule';
import {useNow} from '../useClock';
import {useSnapshot} from '../useRecords';

// The recommendation reads the load of this many previous days.
const LOOKBACK_DAY_COUNT = 3;

/**
 * Returns the latest recent ride that has ended and has no result, or undefined. For a moto it
 * returns the event, which asks for each moto and the overall in turn.
 */
export function useRideAwaitingResult() {
  const now = useNow();
  const snapshot = useSnapshot();
  return useMemo(() => {
    const today = toLocalDate(now);
    const rides = snapshot.listBetween('rides', addDays(today, -LOOKBACK_DAY_COUNT), today);
    const ride = sortRidesByStart(rides).findLast(
      candidate => isAwaitingResult(candidate, now) && isScoredPart(candidate),
    );
    const event = listRideEvents(snapshot, rides).find(({id}) => id === ride?.eventId);
    return event?.format === 'motos' ? event : ride;
  }, [snapshot, now]);
}
