import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {useServices} from '../../data/hooks/useServices';
import {useHasUnsentChanges, useSyncStatus} from '../../data/hooks/useSyncStatus';
import {ThemeScope} from '../../theme';

/** Shown while the server refuses this version of the app. */
export function UpdateScreen() {
  const {t} = useTranslation('entry');
  const toast = useToast();
  const {config, links} = useServices();
  const {isSyncing, requestSync} = useSyncStatus();
  const dataState = useHasUnsentChanges() ? 'unsent' : 'synced';

  const openStore = () =>
    links.openUrl(config.storeUrl).catch(() => toast.showMessage(t('update.storeFailed')));

  return (
    <ThemeScope scheme="dark">
      <Screen
        backdrop={<BrandBackdrop />}
        footer={
          <>
            <Button label={t('update.action')} onPress={openStore} />
            <Button
              variant="secondary"
              label={t('update.check')}
              isLoading={isSyncing}
              onPress={requestSync}
            />
          </>
        }>
        <View style={styles.content}>
          <EmptyState
            icon={CircleArrowUp}
            title={t('update.title')}
            message={t('update.message', {version: config.appVersion})}>
            <CardList>
              <ListRow
                icon={ShieldCheck}
                color="positive"
                title={t(`update.${dataState}.title`)}
                subtitle={t(`update.${dataState}.detail`)}
              />
            </CardList>
          </EmptyState>
        </View>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
