import {useMemo, useState} from 'react';
import {getResultRide} from '../../../domain/groups/groupRideResults';
import {useRide} from '../rides/useRideRecords';

/** Like useRide, but a group ride stays as it was at mount when its owner moves or cancels it. */
export function useResultRide(rideId) {
  const storedRide = useRide(rideId);
  const [openedRide] = useState(storedRide);
  return useMemo(() => getResultRide(openedRide, storedRide), [openedRide, storedRide]);
}
