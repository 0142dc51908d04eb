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
import {useOpenRace} from '../hooks/useOpenRace';

/** The countdown to the goal race while there is no PlanCard to show it. */
export function GoalRaceCard({today}) {
  const {t} = useTranslation('events');
  const openRace = useOpenRace();
  const race = findGoalRace(useCalendarRaces());
  if (!race) {
    return null;
  }
  const count = countDaysBetween(today, getRideDate(race));
  return (
    <Card>
      <ListRow
        icon={Flag}
        color="ride"
        title={getRideTitle(race)}
        subtitle={joinDetails(t('countdown.goal'), t('countdown.days', {count}))}
        onPress={() => openRace(race)}
      />
    </Card>
  );
}
