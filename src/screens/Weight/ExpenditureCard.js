import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useExpenditureOffer} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useSaveProfile} from '../../data/hooks/useRiderProfile';
import {MIN_LOGGED_DAY_COUNT, MIN_WEIGH_IN_COUNT} from '../../domain/food/expenditure';
import {formatNumber} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Hidden from a rider who logs no food and has accepted no measurement. */
export function ExpenditureCard() {
  const {t} = useTranslation('food');
  const toast = useToast();
  const today = useToday();
  const offer = useExpenditureOffer();
  const {expenditureKcal} = useFoodDay(today).targets;
  const saveProfile = useSaveProfile();
  const requireEntitlement = useEntitlementGate();

  const action = expenditureKcal ? 'stop' : 'accept';
  const handlePress = requireEntitlement(() =>
    saveProfile.mutate(
      {acceptedExpenditure: expenditureKcal ? null : {date: today, kcal: offer.usableKcal}},
      {
        onSuccess: undo => toast.showUndo(t(`expenditure.${action}.done`), undo),
        onError: toast.showError,
      },
    ),
  );

  if (!expenditureKcal && offer.loggedDayCount === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="overline" color="secondaryText">
        {t('expenditure.title')}
      </Text>
      {offer.kcal === null ? (
        <MissingData offer={offer} expenditureKcal={expenditureKcal} />
      ) : (
        <Measurement offer={offer} expenditureKcal={expenditureKcal} />
      )}
      {expenditureKcal || offer.usableKcal ? (
        <Button
          isCompact
          variant="secondary"
          label={t(`expenditure.${action}.label`)}
          isLoading={saveProfile.isPending}
          onPress={handlePress}
        />
      ) : null}
    </Card>
  );
}

function Measurement({offer, expenditureKcal}) {
  const {t} = useTranslation('food');
  const {kcal, usableKcal, formulaKcal, loggedDayCount, weighInCount} = offer;
  const sentences = [
    t('expenditure.basis', {loggedDayCount, weighInCount}),
    expenditureKcal
      ? t('expenditure.inUse', {energy: formatNumber(expenditureKcal)})
      : t('expenditure.assumed', {energy: formatNumber(formulaKcal)}),
    usableKcal !== kcal && t('expenditure.limited', {energy: formatNumber(usableKcal)}),
  ];
  return (
    <Column gap="xs">
      <Row isWrapping gap="xs" align="baseline">
        <Text variant="title">{formatNumber(kcal)}</Text>
        <Text variant="caption" color="secondaryText">
          {t('expenditure.unit')}
        </Text>
      </Row>
      <Text variant="caption" color="secondaryText">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}

function MissingData({offer, expenditureKcal}) {
  const {t} = useTranslation('food');
  const requirements = [
    {name: 'loggedDays', value: offer.loggedDayCount, required: MIN_LOGGED_DAY_COUNT},
    {name: 'weighIns', value: offer.weighInCount, required: MIN_WEIGH_IN_COUNT},
  ];
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {expenditureKcal
          ? t('expenditure.paused', {energy: formatNumber(expenditureKcal)})
          : t('expenditure.missing')}
      </Text>
      {requirements.map(({name, value, required}) => (
        <Column key={name} gap="xs">
          <Row isSpread isWrapping>
            <Text variant="label">{t(`expenditure.${name}`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t('expenditure.progress', {value: Math.min(value, required), required})}
            </Text>
          </Row>
          <ProgressBar progress={Math.min(1, value / required)} color="nutrition" />
        </Column>
      ))}
    </>
  );
}
