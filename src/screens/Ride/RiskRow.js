import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DatedRow} from '../../components/DatedRow';
import {getHeatColor} from '../../components/rides/rideAppearance';
import {CrampChip} from '../../components/rides/RiskChip';
import {RowAction} from '../../components/rides/RowAction';
import {Text} from '../../components/Text';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {useToday} from '../../data/hooks/useClock';
import {isInForecastRange} from '../../domain/rides/rideSchedule';

/** A DatedRow that ends in the cramp risk of the upcoming `ride`, with its heat level below `subtitle`. */
export function RiskRow({ride, subtitle, ...rowProps}) {
  const {t} = useTranslation('rides');
  const today = useToday();
  const {plan, isLocked} = useHydrationPlan(ride);

  if (!plan) {
    const needsConditions = !isLocked && isInForecastRange(ride, today);
    const trailing = needsConditions ? <RowAction label={t('risk.addConditions')} /> : null;
    return <DatedRow {...rowProps} subtitle={subtitle} trailing={trailing} />;
  }
  return (
    <DatedRow
      {...rowProps}
      subtitle={plan.heat ? <HeatSubtitle heat={plan.heat} subtitle={subtitle} /> : subtitle}
      trailing={<CrampChip plan={plan} format="percent" />}
    />
  );
}

function HeatSubtitle({heat, subtitle}) {
  const {t} = useTranslation('fuel');
  return (
    <>
      {`${subtitle}\n`}
      <Text variant="caption" color={getHeatColor(heat)} style={styles.heat}>
        {t(`heat.levels.${heat.level}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heat: {fontWeight: '700'},
});
