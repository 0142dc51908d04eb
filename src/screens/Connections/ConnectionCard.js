import {ErrorBanner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ConnectionChip} from '../../components/connections/ConnectionChip';
import {formatLastSync, getConnectionName} from '../../components/connections/connectionText';
import {PROVIDER_APPEARANCE} from '../../components/connections/providerAppearance';
import {Skeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TintedIcon} from '../../components/TintedIcon';
import {useToday} from '../../data/hooks/useClock';
import {useIsOffline} from '../../data/hooks/useIsOffline';

const CONTENT_HEIGHT = 98;

/** Shows `children` once the status of `connection` is known. */
export function ConnectionCard({connection, children}) {
  const today = useToday();
  const isOffline = useIsOffline();

  const {provider, status, error, requestSync} = connection;
  const lastSync = formatLastSync(connection, today);
  // The screen has its own offline banner.
  const isErrorRedundant = status && isOffline && error?.code === 'offline';

  return (
    <Card role="group" aria-label={getConnectionName(connection)}>
      <Row gap="md">
        <TintedIcon {...PROVIDER_APPEARANCE[provider]} />
        <Column isFlexible>
          <Row isSpread isWrapping gap="xs">
            <Text role="heading" variant="rowTitle">
              {getConnectionName(connection)}
            </Text>
            <ConnectionChip status={status} />
          </Row>
          {lastSync ? (
            <Text variant="caption" color="secondaryText">
              {lastSync}
            </Text>
          ) : null}
        </Column>
      </Row>
      {isErrorRedundant ? null : <ErrorBanner error={error} onRetry={requestSync} />}
      {status ? children : null}
      {status || error ? null : <Skeleton height={CONTENT_HEIGHT} />}
    </Card>
  );
}
