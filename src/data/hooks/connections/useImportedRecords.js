import {useMemo} from 'react';
import {listSelectableActivities} from '../../../domain/connections/activityMatching';
import {getRideActivity, IMPORT_DAY_COUNT} from '../../../domain/connections/recordings';
import {addDays} from '../../../domain/dates';
import {summarizeRides} from '../../../domain/rides/rides';
import {useToday} from '../useClock';
import {useRecords, useSnapshot} from '../useRecords';
import {useConnections} from './useConnections';

/** Returns `{rideCount, distanceKm, nightCount}` of the recent records with imported values. */
export function useImportTotals() {
  const today = useToday();
  return useRecords(snapshot => {
    const listRecent = collection =>
      snapshot.listBetween(collection, addDays(today, 1 - IMPORT_DAY_COUNT), today);
    return {
      ...summarizeRides(listRecent('rides').filter(ride => getRideActivity(ride).length > 0)),
      nightCount: listRecent('checkIns').filter(checkIn => checkIn.healthSleepHours).length,
    };
  });
}

/** Returns the `activities` that `ride` can take, and whether any provider `isConnected`. */
export function useSelectableActivities(ride) {
  const {strava, health} = useConnections();
  const snapshot = useSnapshot();
  const activities = useMemo(() => {
    const recordings = [...strava.recordings, ...health.recordings];
    return listSelectableActivities({snapshot, recordings, ride});
  }, [snapshot, strava.recordings, health.recordings, ride]);
  return {activities, isConnected: [strava.status, health.status].includes('connected')};
}
