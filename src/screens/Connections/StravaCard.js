import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useDisconnectStrava} from '../../data/hooks/connections/useConnectionMutations';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {IMPORT_DAY_COUNT} from '../../domain/recordings/recordings';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {ConnectionCard} from './ConnectionCard';
import {DetailRow} from './DetailRow';
import {DisconnectButton} from './DisconnectButton';
import {useStravaAuthorization} from './useStravaAuthorization';

export function StravaCard({connection}) {
  const {t} = useTranslation('connections');
  const {isEntitled} = useEntitlement();
  const requireEntitlement = useEntitlementGate();
  const authorization = useStravaAuthorization();
  const disconnectStrava = useDisconnectStrava();

  const {status, isAvailable, hasPrivateAccess, fetchedRecordings, error} = connection;
  const isConnected = status === 'connected';
  const needsAuthorization = isAvailable && !(isConnected && hasPrivateAccess);

  return (
    <ConnectionCard connection={connection}>
      {status === 'off' || !isAvailable ? (
        <Text color="secondaryText">
          {t(isAvailable ? 'strava.benefit' : 'strava.unavailable')}
        </Text>
      ) : null}
      {isConnected && isEntitled && !error ? (
        <DetailRow
          label={t('dataTypes.workouts', {dayCount: IMPORT_DAY_COUNT})}
          value={t('recordingCount', {recordingCount: fetchedRecordings.length})}
        />
      ) : null}
      {needsAuthorization && status !== 'off' ? (
        <Banner message={t(isConnected ? 'strava.publicOnly' : 'strava.expired')} />
      ) : null}
      <ErrorBanner error={authorization.error} />
      {needsAuthorization ? (
        <Button
          isCompact
          label={t(status === 'off' ? 'strava.connect' : 'strava.reconnect')}
          isLoading={authorization.isPending}
          onPress={requireEntitlement(authorization.startAuthorization)}
        />
      ) : null}
      {status === 'off' ? null : (
        <DisconnectButton connection={connection} mutation={disconnectStrava} />
      )}
    </ConnectionCard>
  );
}
