import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {ThemeScope} from '../../theme';

/** Replaces the plans once the store has charged the rider. `purchase` is usePurchase's result. */
export function PendingReceiptScreen({purchase, onClose}) {
  const {t} = useTranslation('entry');
  return (
    <ThemeScope scheme="dark">
      <Screen
        requiresConnection
        backdrop={<BrandBackdrop />}
        header={<StackHeader onClose={onClose} />}
        footer={
          <>
            <ErrorBanner error={purchase.error} />
            <Button
              label={t(purchase.isPending ? 'paywall.pending' : 'paywall.paid.action')}
              isLoading={purchase.isPending}
              onPress={() => purchase.mutate()}
            />
          </>
        }>
        <Column style={styles.content}>
          <EmptyState
            icon={BadgeCheck}
            title={t('paywall.paid.title')}
            message={t('paywall.paid.message')}
          />
        </Column>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
