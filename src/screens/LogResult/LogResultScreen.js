import {RideNotFound} from '../../components/rides/RideNotFound';
import {useRide} from '../../data/hooks/rides/useRideRecords';
import {ResultForm} from './ResultForm';

export function LogResultScreen({navigation, route}) {
  const ride = useRide(route.params.rideId);
  return ride ? <ResultForm ride={ride} /> : <RideNotFound onBack={navigation.goBack} />;
}
