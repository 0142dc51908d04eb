import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {InjuriesRow} from '../../components/season/InjuriesRow';
import {EquipmentRow} from '../../components/training/EquipmentRow';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useRiderProfile, useSaveProfile} from '../../data/hooks/useRiderProfile';
import {findGoalRace} from '../../domain/events/racePriorities';
import {listWeekdays} from '../../domain/season/weekdays';
import {joinDetails} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** What every plan is built from: the rider's week, goal race, equipment and injuries. */
export function SetupLinks() {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  const requireEntitlement = useEntitlementGate();
  const {equipment, weekdayKinds} = useRiderProfile();
  const injuredAreas = useInjuredAreas();
  const races = useCalendarRaces();
  const saveProfile = useSaveProfile();
  const weekText = weekdayKinds
    ? joinDetails(
        t('week.workoutCount', {count: listWeekdays(weekdayKinds, 'workout').length}),
        t('training:rideCount', {count: listWeekdays(weekdayKinds, 'ride').length}),
      )
    : t('week.hint');
  const needsGoalChoice = races.length > 0 && !findGoalRace(races);

  return (
    <CardList>
      <ListRow
        icon={CalendarCheck}
        title={t('week.title')}
        subtitle={weekText}
        onPress={() => navigation.navigate('MyWeek')}
      />
      {races.length > 0 ? null : (
        <ListRow
          icon={Flag}
          color="ride"
          title={t('training:plan.addRace')}
          subtitle={t('training:plan.addRaceHint')}
          onPress={() => navigation.navigate('EditRide', {type: 'race', priority: 'primary'})}
        />
      )}
      <ListRow
        icon={CalendarRange}
        color="hydration"
        title={t('title')}
        subtitle={t(needsGoalChoice ? 'races.goalQuestion' : 'hint')}
        onPress={() => navigation.navigate('Season')}
      />
      <EquipmentRow
        equipment={equipment}
        saveProfile={saveProfile}
        requireEntitlement={requireEntitlement}
      />
      <InjuriesRow injuredAreas={injuredAreas} />
    </CardList>
  );
}
