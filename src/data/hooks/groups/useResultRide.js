import {useEffect, useMemo, useState} from 'react';
import {getResultRide} from '../../../domain/groups/groupRideResults';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useRide} from '../rides/useRideRecords';
import {useAccount} from '../useAccount';

/** Like useRide, but a group ride stays as it was at mount when its owner moves or cancels it. */
export function useResultRide(rideId) {
  const {queryClient} = useAccount();
  const storedRide = useRide(rideId);
  const [openedRide] = useState(storedRide);

  // A result takes the copy of a ride that was moved meanwhile. Reconciliation adds a new one.
  useEffect(
    () => () => {
      if (openedRide?.groupRideId) {
        queryClient.invalidateQueries({queryKey: QUERY_KEYS.groups});
      }
    },
    [queryClient, openedRide],
  );

  return useMemo(() => getResultRide(openedRide, storedRide), [openedRide, storedRide]);
}
