import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../Stack';
import {StatusChip} from '../StatusChip';
import {HeatChip} from './HeatChip';
import {RISK_COLORS} from './rideAppearance';

/**
 * Shows the cramp risk and the heat level from useHydrationPlan, with dangerous heat first. `format`
 * is 'level', 'full' or, stacked for the end of a list row, 'percent'.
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
  const heatChip = <HeatChip key="heat" heat={plan.heat} isShort={format === 'percent'} />;
  const chips = plan.heat?.isDangerous ? [heatChip, crampChip] : [crampChip, heatChip];
  return format === 'percent' ? (
    <Column gap="xs" align="flex-end">
      {chips}
    </Column>
  ) : (
    <Row isWrapping gap="xs" style={styles.chips}>
      {chips}
    </Row>
  );
}

/** The cramp risk alone, for use beside a HeatWarning. It is never green in dangerous heat. */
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
