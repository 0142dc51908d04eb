import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {describeSyncStatus} from '../../components/settings/describeSyncStatus';
import {TopicHero} from '../../components/settings/TopicHero';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useToday} from '../../data/hooks/useClock';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {useSyncStatus} from '../../data/hooks/useSyncStatus';
import {toLocalDate} from '../../domain/dates';
import {formatLocalTime, formatNumber, formatRelativeDay} from '../../i18n/format';
import {RejectionRow} from './RejectionRow';

export function SyncStatusScreen({navigation}) {
  const {t} = useTranslation('settings');
  const toast = useToast();
  const today = useToday();
  const isOffline = useIsOffline();
  const status = useSyncStatus();
  const {rejections, lastSyncAt} = status;

  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('sync.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={isOffline ? null : status.error} />
          <Button
            label={t('sync.action')}
            isLoading={status.isSyncing}
            onPress={status.requestSync}
          />
        </>
      }>
      <TopicHero {...describeSyncStatus(status)}>
        <StatGroup>
          <Stat label={t('sync.pendingCount')} value={formatNumber(status.pendingCount)} />
          {lastSyncAt ? (
            <Stat
              label={t('sync.lastSync', {day: formatRelativeDay(toLocalDate(lastSyncAt), today)})}
              value={formatLocalTime(lastSyncAt)}
            />
          ) : null}
        </StatGroup>
      </TopicHero>
      {rejections.length > 0 ? (
        <CardList>
          {rejections.map(rejection => (
            <RejectionRow
              key={rejection.mutationId}
              rejection={rejection}
              onDismiss={() => status.dismissRejection(rejection.mutationId).catch(toast.showError)}
            />
          ))}
        </CardList>
      ) : null}
      <Text variant="caption" color="secondaryText" align="center">
        {t('sync.footnote')}
      </Text>
    </Screen>
  );
}
