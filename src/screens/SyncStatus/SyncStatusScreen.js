import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {TopicHero} from '../../components/settings/TopicHero';
import {Stat, StatGroup} from '../../components/Stat';
import {describeSyncStatus} from '../../components/sync/describeSyncStatus';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {useSyncStatus} from '../../data/hooks/useSyncStatus';
import {toLocalDate} from '../../domain/dates';
import {formatLocalTime, formatNumber, formatRelativeDay} from '../../i18n/format';
import {UnsavedChangeCard} from './UnsavedChangeCard';

export function SyncStatusScreen({navigation}) {
  const {t} = useTranslation('settings');
  const isOffline = useIsOffline();
  const status = useSyncStatus();
  const {unsavedChanges} = status;

  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('sync.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={isOffline ? null : status.error} />
          <Button
            label={t('sync.action')}
            variant={unsavedChanges.length > 0 ? 'secondary' : 'primary'}
            isLoading={status.isSyncing}
            onPress={status.requestSync}
          />
        </>
      }>
      <TopicHero {...describeSyncStatus(status)}>
        {unsavedChanges.length === 0 ? <SyncStats {...status} /> : null}
      </TopicHero>
      {unsavedChanges.map(change => (
        <UnsavedChangeCard key={change.mutationIds[0]} change={change} />
      ))}
      <Text variant="caption" color="secondaryText" align="center">
        {t('sync.footnote')}
      </Text>
    </Screen>
  );
}

function SyncStats({pendingCount, lastSyncAt}) {
  const {t} = useTranslation('settings');
  const today = useToday();
  return (
    <StatGroup>
      <Stat label={t('sync.pendingCount')} value={formatNumber(pendingCount)} />
      {lastSyncAt ? (
        <Stat
          label={t('sync.lastSync', {day: formatRelativeDay(toLocalDate(lastSyncAt), today)})}
          value={formatLocalTime(lastSyncAt)}
        />
      ) : null}
    </StatGroup>
  );
}
