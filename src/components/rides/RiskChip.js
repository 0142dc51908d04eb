import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from '../Stack';
import {StatusChip} from '../StatusChip';
import {getHeatColor, RISK_COLORS} from './rideAppearance';

/**
 * Shows the cramp risk and the heat level from useHydrationPlan, with dangerous heat first. `format`
 * is 'level' or 'full'.
 */
export function RiskChip({plan, isLocked, format}) {
  const {t} = useTranslation('rides');
  if (isLocked) {
    return null;
  }
  if (!plan) {
    return <StatusChip label={t('risk.addConditions')} color="accentText" />;
  }
  // Beside a heat level, a bare "High" or "Low" would be ambiguous.
  const crampFormat = format === 'level' && plan.heat ? 'namedLevel' : format;
  const crampChip = <CrampChip key="cramp" plan={plan} format={crampFormat} />;
  const heatChip = plan.heat && <HeatChip key="heat" heat={plan.heat} />;
  return (
    <Row isWrapping gap="xs" style={styles.chips}>
      {plan.heat?.isDangerous ? [heatChip, crampChip] : [crampChip, heatChip]}
    </Row>
  );
}

function HeatChip({heat}) {
  const {t} = useTranslation('fuel');
  return <StatusChip label={t(`heat.levels.${heat.level}`)} color={getHeatColor(heat)} />;
}

/** The cramp risk without the heat level; `format` may also be 'percent'. Never green in dangerous heat. */
export function CrampChip({plan, format}) {
  const {t} = useTranslation('rides');
  const values = {riskPct: plan.riskPct, level: t(`risk.levels.${plan.level}`)};
  const isNeutral = plan.level === 'low' && plan.heat?.isDangerous;
  return (
    <View accessible aria-label={t('risk.description', values)}>
      <StatusChip
        label={t(`risk.chip.${format}`, values)}
        color={isNeutral ? 'secondaryText' : RISK_COLORS[plan.level]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexShrink: 1},
});
