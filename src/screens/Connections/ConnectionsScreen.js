import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useConnections} from '../../data/hooks/useConnections';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useRefresh} from '../../data/hooks/useRefresh';
import {HealthCard} from './HealthCard';
import {ImportsHero} from './ImportsHero';
import {StravaCard} from './StravaCard';

export function ConnectionsScreen({navigation}) {
  const {t} = useTranslation('connections');
  const {strava, health} = useConnections();
  const {isEntitled} = useEntitlement();
  const refreshData = useRefresh();

  const activeConnections = [strava, health].filter(({status}) => status === 'connected');
  const isConnected = activeConnections.length > 0;

  const syncButton = (
    <Button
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
      footer={isConnected && isEntitled ? syncButton : null}
      onRefresh={refreshData}>
      <ImportsHero isConnected={isConnected} />
      {isEntitled ? null : (
        <Banner
          icon={Lock}
          message={t('locked')}
          actionLabel={t('seePlans')}
          onAction={() => navigation.navigate('Paywall')}
        />
      )}
      <StravaCard connection={strava} />
      <HealthCard connection={health} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('footnote')}
      </Text>
    </Screen>
  );
}
