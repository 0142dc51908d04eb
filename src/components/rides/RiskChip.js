import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StatusChip} from '../StatusChip';
import {RISK_COLORS} from './rideAppearance';

/** Shows the result of useHydrationPlan. `format` is 'level', 'percent' or 'full'. */
export function RiskChip({plan, isLocked, format}) {
  const {t} = useTranslation('rides');
  if (isLocked) {
    return null;
  }
  if (!plan) {
    return <StatusChip label={t('risk.addConditions')} color="accentText" />;
  }
  const values = {riskPct: plan.riskPct, level: t(`risk.levels.${plan.level}`)};
  return (
    <View accessible aria-label={t('risk.description', values)}>
      <StatusChip label={t(`risk.chip.${format}`, values)} color={RISK_COLORS[plan.level]} />
    </View>
  );
}
