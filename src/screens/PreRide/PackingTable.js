import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/Card';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {INTAKE_FIELDS} from '../../domain/rides/intakeSchedule';
import {formatQuantity, formatValue} from '../../i18n/format';
import {RADII, SPACING, useTheme} from '../../theme';
import {getIntakeUnit, INTAKE_COLORS} from './intakeAppearance';

export function PackingTable({plan}) {
  const {t} = useTranslation('rides');
  const firstHour = plan.plannedMin >= 60 ? plan.hours[0] : null;
  return (
    <CardList>
      <Row isWrapping gap="xs" align="baseline">
        <Text role="heading" variant="heading" style={styles.name}>
          {t('intake.title')}
        </Text>
        <Row gap="xs" style={styles.amounts}>
          {firstHour ? (
            <Text variant="overline" color="secondaryText">
              {t('intake.perHour')}
            </Text>
          ) : null}
          <Text variant="overline" color="secondaryText" align="right" style={styles.total}>
            {t('intake.total')}
          </Text>
        </Row>
      </Row>
      {INTAKE_FIELDS.map(field => (
        <PackingRow key={field} field={field} total={plan[field]} perHour={firstHour?.[field]} />
      ))}
    </CardList>
  );
}

function PackingRow({field, total, perHour}) {
  const {t} = useTranslation('rides');
  const {colors} = useTheme();
  const unit = getIntakeUnit(field, useUnits());

  const name = t(`intake.${field}`);
  const perHourText = perHour == null ? null : formatValue(perHour, unit);
  const description = t(perHourText ? 'intake.hourlyDescription' : 'intake.description', {
    name,
    total: formatQuantity(total, unit),
    perHour: perHourText,
  });

  return (
    <Row accessible aria-label={description} isWrapping gap="xs">
      <Row style={styles.name}>
        <View style={[styles.stripe, {backgroundColor: colors[INTAKE_COLORS[field]]}]} />
        <Text variant="label">{name}</Text>
      </Row>
      <Row gap="xs" align="baseline" style={styles.amounts}>
        <Text color="secondaryText">{perHourText}</Text>
        <Row gap="xs" align="baseline" style={styles.total}>
          <Text variant="heading">{formatValue(total, unit)}</Text>
          <Text variant="caption" color="secondaryText">
            {unit.symbol}
          </Text>
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {flexGrow: 1},
  amounts: {marginLeft: 'auto'},
  total: {minWidth: 100, paddingLeft: SPACING.sm, justifyContent: 'flex-end'},
  stripe: {width: 4, height: 22, borderRadius: RADII.full},
});
