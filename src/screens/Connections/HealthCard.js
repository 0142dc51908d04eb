import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {getConnectionName} from '../../components/connections/connectionText';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {
  useConnectHealth,
  useDisconnectHealth,
} from '../../data/hooks/connections/useConnectionMutations';
import {useServices} from '../../data/hooks/useServices';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {ConnectionCard} from './ConnectionCard';
import {DisconnectButton} from './DisconnectButton';
import {HealthDetails} from './HealthDetails';

const STATES_WITH_SETTINGS = ['denied', 'partly_granted', 'no_data', 'not_installed'];

/** Returns the status, with 'connected' narrowed to 'partly_granted' or 'no_data' if either holds. */
function getHealthState({status, isFullyGranted, readings, fetchedRecordings}) {
  if (status !== 'connected' || !readings) {
    return status;
  }
  if (!isFullyGranted) {
    return 'partly_granted';
  }
  const readingCount = Object.values(readings).flatMap(Object.values).length;
  return readingCount + fetchedRecordings.length === 0 ? 'no_data' : status;
}

export function HealthCard({connection}) {
  const {t} = useTranslation('connections');
  const {health} = useServices();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const connectHealth = useConnectHealth();
  const disconnectHealth = useDisconnectHealth();

  const name = getConnectionName(connection);
  const state = getHealthState(connection);

  return (
    <ConnectionCard connection={connection}>
      {connection.readings ? <HealthDetails connection={connection} /> : null}
      {state === 'connected' ? null : (
        <Text color="secondaryText">{t(`health.states.${state}`, {name})}</Text>
      )}
      <ErrorBanner error={connectHealth.error} />
      {state === 'off' ? (
        <Button
          isCompact
          label={t('health.connect', {name})}
          isLoading={connectHealth.isPending}
          onPress={requireEntitlement(() => connectHealth.mutate())}
        />
      ) : null}
      {STATES_WITH_SETTINGS.includes(state) ? (
        <Button
          isCompact
          variant={connection.status === 'connected' ? 'secondary' : 'primary'}
          label={t(state === 'not_installed' ? 'health.install' : 'health.open', {name})}
          onPress={() => health.openSettings().catch(toast.showError)}
        />
      ) : null}
      {['connected', 'denied'].includes(connection.status) ? (
        <DisconnectButton connection={connection} mutation={disconnectHealth} />
      ) : null}
    </ConnectionCard>
  );
}
