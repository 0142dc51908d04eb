import {RideNotFound} from '../../components/rides/RideNotFound';
import {useEvent} from '../../data/hooks/events/useEventRecords';
import {useRide} from '../../data/hooks/rides/useRideRecords';
import {EventForm} from './EventForm';
import {NewRideForm} from './NewRideForm';
import {RideForm} from './RideForm';

/**
 * Edits the ride `rideId` or the event `eventId`. Otherwise it adds one: a copy of `repeatRideId` or
 * `repeatEventId`, or one of `type` and `priority` that is upcoming or, with `isPast`, already over.
 */
export function EditRideScreen({navigation, route}) {
  const {rideId, eventId, repeatRideId, repeatEventId, type, priority, isPast} = route.params ?? {};
  const ride = useRide(rideId);
  const repeatedRide = useRide(repeatRideId);
  const event = useEvent(eventId ?? repeatEventId ?? repeatedRide?.eventId);

  if (ride) {
    return <RideForm ride={ride} />;
  }
  if (event) {
    return <EventForm event={event} isRepeat={!eventId} />;
  }
  if (rideId || eventId || repeatEventId) {
    return <RideNotFound isEvent={!rideId} onBack={navigation.goBack} />;
  }
  return <NewRideForm repeatedRide={repeatedRide} draftOptions={{type, priority, isPast}} />;
}
