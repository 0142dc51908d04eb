import {RideNotFound} from '../../components/rides/RideNotFound';
import {useEvent} from '../../data/hooks/events/useEventRecords';
import {EventOverview} from './EventOverview';

export function EventScreen({navigation, route}) {
  const event = useEvent(route.params.eventId);
  return event ? (
    <EventOverview event={event} />
  ) : (
    <RideNotFound isEvent onBack={navigation.goBack} />
  );
}
