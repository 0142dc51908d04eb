import {useNavigation} from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatDayAndTime, formatProviders} from '../../components/connections/connectionText';
import {PROVIDER_APPEARANCE} from '../../components/connections/providerAppearance';
import {ListRow} from '../../components/ListRow';
import {useSelectableActivities} from '../../data/hooks/connections/useImportedRecords';
import {useToday} from '../../data/hooks/useClock';
import {getRideActivity} from '../../domain/connections/recordings';
import {ActivitySheet} from './ActivitySheet';

/** Sets the form's `activity`, which stays null until the rider chooses. */
export function ActivityField({control, ride}) {
  const {t} = useTranslation('connections');
  const navigation = useNavigation();
  const today = useToday();
  const {activities, isConnected} = useSelectableActivities(ride);
  const {field} = useController({control, name: 'activity'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (activities.length === 0) {
    const state = isConnected ? 'empty' : 'connect';
    return (
      <Card>
        <ListRow
          icon={Watch}
          title={t(`picker.${state}`)}
          subtitle={t(`picker.${state}Hint`)}
          onPress={() => navigation.navigate('Connections')}
        />
      </Card>
    );
  }

  const activity = field.value ?? getRideActivity(ride);
  const rowProps =
    activity.length > 0
      ? {
          ...PROVIDER_APPEARANCE[activity[0].provider],
          title: t('picker.selected', {name: formatProviders(activity)}),
          subtitle: formatDayAndTime(activity[0].startTime, today),
        }
      : {
          icon: Watch,
          title: t('picker.title'),
          subtitle: t('picker.available', {activityCount: activities.length}),
        };

  const handleChange = chosenActivity => {
    field.onChange(chosenActivity);
    setIsSheetOpen(false);
  };

  return (
    <Card>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen ? (
        <ActivitySheet
          activities={activities}
          value={activity}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Card>
  );
}
