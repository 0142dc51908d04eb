import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {EquipmentRow} from '../../components/training/EquipmentRow';
import {useRiderProfile, useSaveProfile} from '../../data/hooks/useRiderProfile';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

export function TrainLinks({isTemplate, hasRace}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const requireEntitlement = useEntitlementGate();
  const {equipment} = useRiderProfile();
  const saveProfile = useSaveProfile();

  return (
    <CardList>
      {isTemplate ? (
        <ListRow
          icon={ClipboardList}
          color="secondaryText"
          title={t('plan.template')}
          subtitle={t('plan.templateHint')}
        />
      ) : null}
      {hasRace ? null : (
        <ListRow
          icon={Flag}
          color="ride"
          title={t('plan.addRace')}
          subtitle={t('plan.addRaceHint')}
          onPress={() => navigation.navigate('EditRide', {type: 'race'})}
        />
      )}
      <ListRow
        icon={Trophy}
        color="warning"
        title={t('strength:title')}
        subtitle={t('strength:hint')}
        onPress={() => navigation.navigate('Strength')}
      />
      <ListRow
        icon={CalendarDays}
        color="positive"
        title={t('history.title')}
        subtitle={t('history.hint')}
        onPress={() => navigation.navigate('TrainingHistory')}
      />
      <EquipmentRow
        equipment={equipment}
        saveProfile={saveProfile}
        requireEntitlement={requireEntitlement}
      />
      <ListRow
        icon={BookOpen}
        title={t('library.title')}
        subtitle={t('library.hint')}
        onPress={() => navigation.navigate('ExerciseLibrary')}
      />
    </CardList>
  );
}
