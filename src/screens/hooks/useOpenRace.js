import {useNavigation} from '@react-navigation/native';

/** Returns `openRace(calendarRace)`, which opens its Event or Pre-Ride screen. */
export function useOpenRace() {
  const navigation = useNavigation();
  return ({collection, id}) =>
    collection === 'events'
      ? navigation.navigate('Event', {eventId: id})
      : navigation.navigate('PreRide', {rideId: id});
}
