import {useNavigation} from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatDayAndTime, formatProviders} from '../../components/connections/connectionText';
import {getProviderAppearance} from '../../components/connections/providerAppearance';
import {ListRow} from '../../components/ListRow';
import {useConnections} from '../../data/hooks/connections/useConnections';
import {useSelectableActivities} from '../../data/hooks/recordings/useRecordings';
import {useToday} from '../../data/hooks/useClock';
import {listRecordings} from '../../domain/recordings/activities';
import {joinDetails} from '../../i18n/format';
import {ActivitySheet} from './ActivitySheet';

/** Sets the form's `activities`, which stay null until the rider chooses. */
export function ActivityField({control, ride}) {
  const {t} = useTranslation('connections');
  const navigation = useNavigation();
  const today = useToday();
  const connections = useConnections();
  const {heldActivities, freeActivities} = useSelectableActivities(ride);
  const {field} = useController({control, name: 'activities'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const activities = [...heldActivities, ...freeActivities];
  if (activities.length === 0) {
    const isConnected = Object.values(connections).some(({status}) => status === 'connected');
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

  const selectedActivities = field.value ?? heldActivities;
  const recordings = listRecordings(selectedActivities);
  const rowProps =
    recordings.length > 0
      ? {
          ...getProviderAppearance(recordings[0]),
          title: t('picker.selected', {
            name: formatProviders(recordings),
            context: recordings.every(({provider}) => provider === 'file') ? 'file' : undefined,
          }),
          subtitle: joinDetails(
            ...selectedActivities.map(({startTime}) => formatDayAndTime(startTime, today)),
          ),
        }
      : {
          icon: Watch,
          title: t('picker.title'),
          subtitle: t('picker.available', {activityCount: activities.length}),
        };

  return (
    <Card>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen ? (
        <ActivitySheet
          activities={activities}
          value={selectedActivities}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Card>
  );
}
