import {useMemo} from 'react';
import {addDays, MAX_DATE, toLocalDate} from '../../../domain/dates';
import {listRaceClasses, listRaces} from '../../../domain/rides/races';
import {findNextRide} from '../../../domain/rides/rideSchedule';
import {useNow} from '../useClock';
import {useRecords} from '../useRecords';

// A ride lasts up to 24 hours and may have been planned in another time zone.
const LOOKBACK_DAY_COUNT = 2;

/** Returns the ride, or undefined when `rideId` is absent or the ride was deleted. */
export function useRide(rideId) {
  return useRecords(snapshot => snapshot.getRecord('rides', rideId));
}

export function useAllRides() {
  return useRecords(snapshot => snapshot.listAll('rides'));
}

/** Lists the classes that the rider has raced in, latest first. */
export function useEarlierClasses() {
  const rides = useAllRides();
  return useMemo(() => listRaceClasses(listRaces(rides)), [rides]);
}

export function useNextRide() {
  const now = useNow();
  const startDate = addDays(toLocalDate(now), -LOOKBACK_DAY_COUNT);
  return useRecords(snapshot =>
    findNextRide(snapshot.listBetween('rides', startDate, MAX_DATE), now),
  );
}
