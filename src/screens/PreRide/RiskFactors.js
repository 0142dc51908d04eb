import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {formatRoundedVolume} from '../../components/fuel/fuelText';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {MAX_RISK_PCT} from '../../domain/rides/hydration';
import {formatQuantity, joinDetails} from '../../i18n/format';

const FACTOR_APPEARANCE = {
  sweat: {icon: Droplets, color: 'hydration'},
  intensity: {icon: Flame, color: 'ride'},
  humidity: {icon: CloudFog, color: 'sleep'},
  recovery: {icon: HeartPulse, color: 'recovery'},
};

export function RiskFactors({plan}) {
  const {t} = useTranslation('rides');
  const units = useUnits();

  const details = {
    sweat: t('factors.sweatDetail', {
      volume: formatRoundedVolume(plan.fluidLossL * 1000, units),
      temperature: formatQuantity(plan.tempC, units.temperature),
    }),
    intensity: joinDetails(
      t('stats.outOfFive', {value: plan.intensity}),
      t(`intensities.${plan.intensity}`),
    ),
    humidity: t('factors.humidityDetail', {humidityPct: plan.humidityPct}),
    recovery:
      plan.lastRecoveryScore == null
        ? t('factors.noRecovery')
        : t('factors.recoveryDetail', {score: Math.floor(plan.lastRecoveryScore)}),
  };

  return (
    <CardList>
      {Object.entries(plan.riskPoints).map(([factor, points]) => (
        <ListRow
          key={factor}
          accessible
          {...FACTOR_APPEARANCE[factor]}
          title={t(`factors.${factor}`)}
          subtitle={details[factor]}
          trailing={
            <Text variant="numeralSmall" color={points > 0 ? 'text' : 'secondaryText'}>
              {t('factors.points', {points})}
            </Text>
          }
        />
      ))}
      {plan.riskPct === MAX_RISK_PCT ? (
        <Text variant="caption" color="secondaryText">
          {t('factors.maximum', {riskPct: MAX_RISK_PCT})}
        </Text>
      ) : null}
    </CardList>
  );
}
