import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {formatElapsedTime} from '../../components/rides/rideText';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {INTAKE_FIELDS, splitIntakeByHour} from '../../domain/intakeSchedule';
import {formatNumber} from '../../i18n/format';
import {getIntakeUnit} from './intakeAppearance';

const COLUMN_WEIGHTS = {time: 4, fluidMl: 4.4, sodiumMg: 5.2, potassiumMg: 6.6, magnesiumMg: 7.4};

export function HourlyTable({plan}) {
  const {t} = useTranslation('rides');
  const units = useUnits();

  // Converted before the split, so that the rounded rows also sum to the total in fluid ounces.
  const hours = splitIntakeByHour({...plan, fluidMl: units.volume.toDisplay(plan.fluidMl)});
  const getSymbol = field => getIntakeUnit(field, units).symbol;
  const describeHour = hour =>
    t('intake.hourDescription', {
      start: formatElapsedTime(hour.startMin),
      end: formatElapsedTime(hour.endMin),
      amounts: INTAKE_FIELDS.map(
        field => `${t(`intake.${field}`)} ${formatNumber(hour[field])} ${getSymbol(field)}`,
      ).join(', '),
    });

  return (
    <CardList>
      <Row aria-hidden style={styles.row}>
        <Cell column="time" isHeading>
          {`${t('intake.until')}\n${units.hours.symbol}`}
        </Cell>
        {INTAKE_FIELDS.map(field => (
          <Cell key={field} column={field} isHeading>
            {`${t(`intake.${field}`)}\n${getSymbol(field)}`}
          </Cell>
        ))}
      </Row>
      {hours.map(hour => (
        <Row key={hour.startMin} accessible aria-label={describeHour(hour)} style={styles.row}>
          <Cell column="time">{formatElapsedTime(hour.endMin)}</Cell>
          {INTAKE_FIELDS.map(field => (
            <Cell key={field} column={field}>
              {formatNumber(hour[field])}
            </Cell>
          ))}
        </Row>
      ))}
    </CardList>
  );
}

function Cell({column, isHeading, children}) {
  const isTime = column === 'time';
  return (
    <Text
      variant={isHeading ? 'caption' : 'label'}
      color={isHeading || isTime ? 'secondaryText' : 'text'}
      align={isTime ? 'left' : 'right'}
      numberOfLines={isHeading ? 2 : 1}
      adjustsFontSizeToFit
      style={[{flex: COLUMN_WEIGHTS[column]}, isHeading && styles.heading]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {gap: 0},
  heading: {fontSize: 11, lineHeight: 15},
});
