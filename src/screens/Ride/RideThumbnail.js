import {RouteThumbnail} from '../../components/recordings/RouteThumbnail';
import {RIDE_TYPE_ICONS} from '../../components/rides/rideAppearance';
import {useTrackedRecordings} from '../../data/hooks/recordings/useRecordings';
import {useTracks} from '../../data/hooks/recordings/useTracks';

/** `rides` are one ride, or the parts of an event. */
export function RideThumbnail({rides}) {
  const {data, isLoading} = useTracks(useTrackedRecordings(rides.map(ride => ride.id)));
  return (
    <RouteThumbnail tracks={data} icon={RIDE_TYPE_ICONS[rides[0]?.type]} isLoading={isLoading} />
  );
}
