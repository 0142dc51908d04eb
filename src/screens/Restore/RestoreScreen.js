import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useSession} from '../../data/hooks/useSession';
import {useSyncStatus} from '../../data/hooks/useSyncStatus';
import {formatNumber} from '../../i18n/format';
import {ThemeScope} from '../../theme';

/** Shown until the first pull completes, so that a returning rider is never sent to Onboarding. */
export function RestoreScreen() {
  const {t} = useTranslation('entry');
  const sync = useSyncStatus();
  const entitlement = useEntitlement();
  const refreshData = useRefresh();
  const {signOut} = useSession();

  const hasFailed = !sync.isSyncing && Boolean(sync.error ?? entitlement.error);
  const progress =
    sync.receivedCount > 0
      ? t('restore.progress', {total: formatNumber(sync.receivedCount)})
      : t('restore.connecting');
  const failureActions = (
    <>
      <Button label={t('actions.retry')} onPress={refreshData} />
      <Button variant="secondary" label={t('actions.signOut')} onPress={signOut} />
    </>
  );

  return (
    <ThemeScope scheme="dark">
      <Screen backdrop={<BrandBackdrop />} footer={hasFailed ? failureActions : null}>
        <View style={styles.content}>
          {hasFailed ? (
            <EmptyState
              icon={CloudOff}
              title={t('restore.failedTitle')}
              message={t('restore.failedMessage')}
            />
          ) : (
            <EmptyState icon={CloudDownload} title={t('restore.title')} message={progress}>
              <Spinner />
            </EmptyState>
          )}
        </View>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
