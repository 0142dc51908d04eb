import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getRideTitle} from '../../components/rides/rideText';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {countDaysBetween} from '../../domain/dates';
import {findGoalRace} from '../../domain/events/racePriorities';
import {getRideDate} from '../../domain/rides/rides';
import {joinDetails} from '../../i18n/format';

/** The countdown to the goal race while there is no PlanCard to show it. */
export function GoalRaceCard({today}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const race = findGoalRace(useCalendarRaces());
  if (!race) {
    return null;
  }
  const count = countDaysBetween(today, getRideDate(race));
  const handlePress = () =>
    race.collection === 'events'
      ? navigation.navigate('Event', {eventId: race.id})
      : navigation.navigate('PreRide', {rideId: race.id});
  return (
    <Card>
      <ListRow
        icon={Flag}
        color="ride"
        title={getRideTitle(race)}
        subtitle={joinDetails(t('countdown.goal'), t('countdown.days', {count}))}
        onPress={handlePress}
      />
    </Card>
  );
}
