import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/Card';
import {MAX_CONTROL_FONT_SCALE, useFontScale} from '../../components/fontScale';
import {getIntakeUnit, INTAKE_COLORS} from '../../components/fuel/fuelAppearance';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {
  calculateIntervalFluidMl,
  DRINK_INTERVAL_MIN,
  mergeEqualHours,
} from '../../domain/rides/intakeSchedule';
import {formatDuration, formatQuantity, formatValue} from '../../i18n/format';
import {RADII, useTheme} from '../../theme';

function describePeriod({startMin, endMin, durationMin}, t) {
  if (durationMin < 60) {
    return t(startMin > 0 ? 'hours.remainder' : 'hours.wholeRide', {
      duration: formatDuration(durationMin),
    });
  }
  return t('hours.range', {
    count: (endMin - startMin) / 60,
    first: startMin / 60 + 1,
    last: endMin / 60,
  });
}

/** The amounts per hour, with one column for each run of equal hours. */
export function HourlyTable({plan}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();

  const periods = mergeEqualHours(plan.hours).map(period => ({
    ...period,
    name: describePeriod(period, t),
    carbsG: (plan.carbsGPerHour * period.durationMin) / 60,
    intervalFluidMl: calculateIntervalFluidMl(period),
  }));

  return (
    <CardList>
      <TableRow
        aria-hidden
        align="flex-end"
        heading={
          <Text variant="caption" color="secondaryText">
            {plan.plannedMin >= 60 ? t('hours.title') : null}
          </Text>
        }>
        {periods.map(({name}) => (
          <Text
            key={name}
            variant="caption"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.amount}>
            {name.replace(' ', '\n')}
          </Text>
        ))}
      </TableRow>
      {Object.entries(INTAKE_COLORS).map(([field, color]) => (
        <AmountRow
          key={field}
          field={field}
          color={color}
          label={t(`nutrients.${field}`)}
          unit={getIntakeUnit(field, units)}
          periods={periods}
        />
      ))}
      {plan.plannedMin > DRINK_INTERVAL_MIN ? (
        <AmountRow
          field="intervalFluidMl"
          color="hydration"
          label={t('hours.interval', {intervalMin: DRINK_INTERVAL_MIN})}
          unit={units.volume}
          periods={periods}
        />
      ) : null}
    </CardList>
  );
}

function AmountRow({field, label, color, unit, periods}) {
  const {colors} = useTheme();
  const amounts = periods.map(period => `${period.name}: ${formatQuantity(period[field], unit)}`);
  const heading = (
    <Row>
      <View style={[styles.stripe, {backgroundColor: colors[color]}]} />
      <Text variant="label" style={styles.label}>
        {label}
        <Text
          variant="caption"
          color="secondaryText"
          style={styles.unit}>{`, ${unit.symbol}`}</Text>
      </Text>
    </Row>
  );
  return (
    <TableRow accessible aria-label={[label, ...amounts].join('. ')} heading={heading}>
      {periods.map(period => (
        <Text
          key={period.name}
          variant="rowTitle"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.amount}>
          {formatValue(period[field], unit)}
        </Text>
      ))}
    </TableRow>
  );
}

/** `children` are the cells, which are below `heading` at a font scale above 1. */
function TableRow({heading, children, ...props}) {
  const isStacked = useFontScale() > 1;
  return (
    <Row isWrapping={isStacked} gap="xs" {...props}>
      <View style={isStacked ? styles.stackedHeading : styles.heading}>{heading}</View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 2.3},
  stackedHeading: {width: '100%'},
  label: {flexShrink: 1},
  unit: {fontWeight: '400'},
  amount: {flex: 1},
  stripe: {width: 4, height: 22, borderRadius: RADII.full},
});
