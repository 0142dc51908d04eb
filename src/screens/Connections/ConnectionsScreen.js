import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ImportFilesCard} from '../../components/recordings/ImportFilesCard';
import {NewRecordingsCard} from '../../components/recordings/NewRecordingsCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useConnections} from '../../data/hooks/connections/useConnections';
import {useOfferedActivities} from '../../data/hooks/recordings/useRecordings';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useRefresh} from '../../data/hooks/useRefresh';
import {HealthCard} from './HealthCard';
import {ImportsHero} from './ImportsHero';
import {StravaCard} from './StravaCard';

export function ConnectionsScreen({navigation}) {
  const {t} = useTranslation('connections');
  const {strava, health} = useConnections();
  const {isEntitled} = useEntitlement();
  const offerCount = useOfferedActivities().length;
  const refreshData = useRefresh();

  const activeConnections = [strava, health].filter(({status}) => status === 'connected');
  const isConnected = activeConnections.length > 0;

  const plansButton = (
    <Button label={t('seePlans')} onPress={() => navigation.navigate('Paywall')} />
  );
  const syncButton = isConnected && (
    <Button
      variant={activeConnections.length > 1 ? 'primary' : 'secondary'}
      icon={RefreshCw}
      label={t('syncNow')}
      isLoading={activeConnections.some(connection => connection.isSyncing)}
      onPress={() => activeConnections.forEach(connection => connection.requestSync())}
    />
  );
  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('title')} onBack={navigation.goBack} />}
      footer={isEntitled ? syncButton : plansButton}
      onRefresh={refreshData}>
      <ImportsHero isConnected={isConnected} isLocked={!isEntitled} />
      {offerCount > 0 ? <NewRecordingsCard count={offerCount} /> : null}
      <StravaCard connection={strava} />
      <HealthCard connection={health} />
      <ImportFilesCard />
      <Text variant="caption" color="secondaryText" align="center">
        {t('footnote')}
      </Text>
    </Screen>
  );
}
