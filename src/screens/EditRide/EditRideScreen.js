import {useState} from 'react';
import {RideNotFound} from '../../components/rides/RideNotFound';
import {useAllRides, useRide} from '../../data/hooks/rides/useRideRecords';
import {useNow} from '../../data/hooks/useClock';
import {createEditDraft, createNewDraft, createRepeatDraft} from '../../domain/rides/rideDrafts';
import {RideForm} from './RideForm';

/**
 * Edits the ride `rideId`. Without that param it adds a ride: a copy of `repeatRideId`, or one of
 * `type` that is upcoming or, with `isPast`, already over.
 */
export function EditRideScreen({navigation, route}) {
  const {rideId, repeatRideId, type, isPast} = route.params ?? {};
  const ride = useRide(rideId);
  const repeatedRide = useRide(repeatRideId);
  const rides = useAllRides();
  const now = useNow();
  const [draft] = useState(() => {
    if (ride) {
      return createEditDraft(ride);
    }
    return repeatedRide
      ? createRepeatDraft(repeatedRide, now)
      : createNewDraft({rides, now, type, isPast});
  });

  if (rideId && !ride) {
    return <RideNotFound onBack={navigation.goBack} />;
  }
  return <RideForm ride={ride} draft={draft} />;
}
