import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ErrorBanner} from '../../components/Banner';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {useHasLargeText} from '../../components/fontScale';
import {LegalLinks} from '../../components/LegalLinks';
import {OptionCards} from '../../components/OptionCards';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {useOffers, usePurchase, useRestorePurchase} from '../../data/hooks/account/useBilling';
import {useToday} from '../../data/hooks/useClock';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useServices} from '../../data/hooks/useServices';
import {SPACING, ThemeScope} from '../../theme';
import {Benefits} from './Benefits';
import {describeOffer} from './describeOffer';
import {PendingReceiptScreen} from './PendingReceiptScreen';

export function PaywallScreen({onClose}) {
  const {t} = useTranslation('entry');
  const {config, links} = useServices();
  const {isTrialAvailable} = useEntitlement().entitlement;
  const today = useToday();
  const offers = useOffers();
  const purchase = usePurchase();
  const restore = useRestorePurchase();
  const isCompactWindow = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  const [planId, setPlanId] = useState(null);

  // In little space the benefits would push the plans out of view.
  const areBenefitsLast = isCompactWindow || hasLargeText;
  const options = (offers.data ?? [])
    .filter(offer => offer.planId !== 'trial' || isTrialAvailable)
    .map(offer => describeOffer(offer, {offers: offers.data, today, t}))
    .map(option => ({...option, trailing: <Text variant="numeralSmall">{option.price}</Text>}));
  const selectedOption = options.find(option => option.value === planId) ?? options[0];
  const hasNoPaidPlan = offers.isSuccess && options.every(option => option.value === 'trial');

  const handlePurchase = () => {
    restore.reset();
    purchase.mutate(selectedOption.value);
  };
  const handleRestore = () => {
    purchase.reset();
    restore.mutate();
  };

  if (purchase.hasPendingReceipt) {
    return <PendingReceiptScreen purchase={purchase} onClose={onClose} />;
  }
  return (
    <ThemeScope scheme="dark">
      <Screen
        requiresConnection
        backdrop={<BrandBackdrop />}
        header={
          <StackHeader onClose={onClose}>
            <Button
              isCompact
              variant="secondary"
              label={t('paywall.restore')}
              isLoading={restore.isPending}
              isDisabled={purchase.isPending}
              onPress={handleRestore}
            />
          </StackHeader>
        }
        footer={
          <>
            <ErrorBanner error={purchase.error ?? restore.error} />
            {offers.isPending ? <Skeleton height={100} /> : null}
            {selectedOption ? (
              <>
                <Button
                  label={purchase.isPending ? t('paywall.pending') : selectedOption.action}
                  isLoading={purchase.isPending}
                  isDisabled={restore.isPending}
                  onPress={handlePurchase}
                />
                <Text
                  variant="caption"
                  color="secondaryText"
                  align="center"
                  maxFontSizeMultiplier={1.3}>
                  {selectedOption.terms}
                </Text>
              </>
            ) : null}
          </>
        }>
        <Text role="heading" variant="title">
          {t(isTrialAvailable ? 'paywall.trialTitle' : 'paywall.title')}
        </Text>
        {areBenefitsLast ? null : <Benefits />}
        <ErrorBanner error={offers.error} onRetry={offers.refetch} />
        {hasNoPaidPlan ? (
          <Banner color="accentText" message={t('errors.purchases_unavailable')} />
        ) : null}
        {offers.isPending ? (
          <Skeleton count={isTrialAvailable ? 3 : 2} height={69} />
        ) : (
          <OptionCards
            label={t('paywall.plans')}
            options={options}
            value={selectedOption?.value}
            onChange={setPlanId}
          />
        )}
        {areBenefitsLast ? <Benefits /> : null}
        <Column style={styles.legal}>
          <LegalLinks config={config} links={links} />
        </Column>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  legal: {marginTop: -SPACING.md, marginBottom: -SPACING.xl},
});
