import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {NextRideCard} from './NextRideCard';
import {WorkoutCard} from './WorkoutCard';

export function TodayScreen({navigation}) {
  const {t} = useTranslation('today');
  const header = (
    <TabHeader title={t('tabs.Today')}>
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <WorkoutCard />
      <NextRideCard />
    </Screen>
  );
}
