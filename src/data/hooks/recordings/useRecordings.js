import {useMemo} from 'react';
import {listOfferedActivities, listSelectableActivities} from '../../../domain/recordings/offers';
import {listRideRecordings} from '../../../domain/recordings/recordings';
import {
  listEarlierCircuitRides,
  listTrackedRecordings,
} from '../../../domain/recordings/rideRecordings';
import {useConnections} from '../connections/useConnections';
import {useNow} from '../useClock';
import {useEntitlement} from '../useEntitlement';
import {useIsHistoryLoaded, useRecords, useSnapshot} from '../useRecords';

/** Lists what Strava and Health gave at their last imports, which stays on this phone. */
export function useFetchedRecordings() {
  const {strava, health} = useConnections();
  const {isEntitled} = useEntitlement();
  return useMemo(
    () => (isEntitled ? [...strava.fetchedRecordings, ...health.fetchedRecordings] : []),
    [isEntitled, strava.fetchedRecordings, health.fetchedRecordings],
  );
}

/** Lists the activities to offer as new rides. */
export function useOfferedActivities() {
  const snapshot = useSnapshot();
  const isHistoryLoaded = useIsHistoryLoaded();
  const fetchedRecordings = useFetchedRecordings();
  const now = useNow();
  return useMemo(
    () => (isHistoryLoaded ? listOfferedActivities({snapshot, fetchedRecordings, now}) : []),
    [snapshot, isHistoryLoaded, fetchedRecordings, now],
  );
}

/** Returns the `heldActivities` of `ride`, and the `freeActivities` that it can take. */
export function useSelectableActivities(ride) {
  const snapshot = useSnapshot();
  const fetchedRecordings = useFetchedRecordings();
  return useMemo(
    () => listSelectableActivities({snapshot, fetchedRecordings, ride}),
    [snapshot, fetchedRecordings, ride],
  );
}

export function useRideRecordings(rideId) {
  return useRecords(snapshot => listRideRecordings(snapshot, rideId));
}

/** Lists the recordings whose tracks make up the rides `rideIds`. */
export function useTrackedRecordings(rideIds) {
  return useRecords(snapshot => rideIds.flatMap(rideId => listTrackedRecordings(snapshot, rideId)));
}

export function useEarlierCircuitRides(ride, circuit) {
  const snapshot = useSnapshot();
  return useMemo(
    () => listEarlierCircuitRides({snapshot, ride, circuit}),
    [snapshot, ride, circuit],
  );
}
