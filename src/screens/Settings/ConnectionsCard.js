import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ConnectionChip} from '../../components/connections/ConnectionChip';
import {formatLastSync, getConnectionName} from '../../components/connections/connectionText';
import {PROVIDER_APPEARANCE} from '../../components/connections/providerAppearance';
import {useConnections} from '../../data/hooks/connections/useConnections';
import {useToday} from '../../data/hooks/useClock';
import {StatusRow} from './StatusRow';

export function ConnectionsCard({onOpen}) {
  const {t} = useTranslation('settings');
  const today = useToday();
  const connections = useConnections();
  return (
    <CardList>
      {Object.values(connections).map(connection => (
        <StatusRow
          key={connection.provider}
          {...PROVIDER_APPEARANCE[connection.provider]}
          title={getConnectionName(connection)}
          subtitle={formatLastSync(connection, today) ?? t(`connections.${connection.provider}`)}
          chip={<ConnectionChip status={connection.status} />}
          onPress={onOpen}
        />
      ))}
    </CardList>
  );
}
