import {RideNotFound} from '../../components/rides/RideNotFound';
import {useResultRide} from '../../data/hooks/groups/useResultRide';
import {ResultForm} from './ResultForm';

export function LogResultScreen({navigation, route}) {
  const ride = useResultRide(route.params.rideId);
  return ride ? <ResultForm ride={ride} /> : <RideNotFound onBack={navigation.goBack} />;
}
