import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useEntitlementGate} from '../../data/hooks/useEntitlement';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {EquipmentSheet} from './EquipmentSheet';

export function TrainLinks({isTemplate, hasRace, hasHistory}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const requireEntitlement = useEntitlementGate();
  const {equipment = []} = useRiderProfile();
  const [isEquipmentOpen, setIsEquipmentOpen] = useState(false);
  const equipmentNames = equipment.map(type => t(`equipment.${type}`)).join(', ');

  return (
    <>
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
          icon={Dumbbell}
          color="sleep"
          title={t('equipmentSheet.title')}
          subtitle={equipmentNames || t('equipmentSheet.none')}
          onPress={requireEntitlement(() => setIsEquipmentOpen(true))}
        />
        <ListRow
          icon={BookOpen}
          title={t('library.title')}
          subtitle={t('library.hint')}
          onPress={() => navigation.navigate('ExerciseLibrary')}
        />
        {hasHistory ? (
          <ListRow
            icon={CalendarDays}
            color="positive"
            title={t('history.title')}
            subtitle={t('history.hint')}
            onPress={() => navigation.navigate('TrainingHistory')}
          />
        ) : null}
      </CardList>
      {isEquipmentOpen ? (
        <EquipmentSheet equipment={equipment} onClose={() => setIsEquipmentOpen(false)} />
      ) : null}
    </>
  );
}
