import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {CardList} from '../../components/Card';
import {formatElapsedTime, formatPosition} from '../../components/rides/rideText';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {roundParts} from '../../domain/rides/hydration';
import {INTAKE_FIELDS} from '../../domain/rides/intakeSchedule';
import {formatDuration, formatNumber} from '../../i18n/format';
import {getIntakeUnit} from './intakeAppearance';

const COLUMN_WEIGHTS = {time: 4.4, fluidMl: 4.4, sodiumMg: 5.2, potassiumMg: 6.6, magnesiumMg: 7.4};
const MIN_TABLE_WIDTH = 288;

/** Scrolls sideways at text sizes where its five columns do not fit. */
export function HourlyTable({plan}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  const {fontScale} = useWindowDimensions();

  // Rounded together, so that the rows also sum to the total in fluid ounces.
  const volumes = roundParts(plan.hours.map(hour => units.volume.toDisplay(hour.fluidMl)));
  const hours = plan.hours.map((hour, index) => ({...hour, fluidMl: volumes[index]}));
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
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.scroller}
      contentContainerStyle={styles.table}>
      <View style={[styles.table, {width: MIN_TABLE_WIDTH * Math.min(2, fontScale)}]}>
        <CardList>
          <Row aria-hidden align="flex-start" style={styles.row}>
            <Cell column="time" isSmall>
              {t('intake.hour')}
            </Cell>
            {INTAKE_FIELDS.map(field => (
              <Cell key={field} column={field} isSmall>
                {`${t(`intake.${field}`)}\n${getSymbol(field)}`}
              </Cell>
            ))}
          </Row>
          {hours.map((hour, index) => (
            <Row key={hour.startMin} accessible aria-label={describeHour(hour)} style={styles.row}>
              <HourCell hourNumber={index + 1} lengthMin={hour.endMin - hour.startMin} />
              {INTAKE_FIELDS.map(field => (
                <Cell key={field} column={field}>
                  {formatNumber(hour[field])}
                </Cell>
              ))}
            </Row>
          ))}
        </CardList>
      </View>
    </ScrollView>
  );
}

function HourCell({hourNumber, lengthMin}) {
  const isPartial = lengthMin < 60;
  const name = formatPosition(hourNumber);
  return (
    <Cell column="time" isSmall={isPartial}>
      {isPartial ? `${name}\n${formatDuration(lengthMin)}` : name}
    </Cell>
  );
}

function Cell({column, isSmall, children}) {
  const isTime = column === 'time';
  return (
    <Text
      variant={isSmall ? 'caption' : 'label'}
      color={isSmall || isTime ? 'secondaryText' : 'text'}
      align={isTime ? 'left' : 'right'}
      numberOfLines={isSmall ? 2 : 1}
      adjustsFontSizeToFit
      style={[{flex: COLUMN_WEIGHTS[column]}, isSmall && styles.small]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  table: {flexGrow: 1},
  row: {gap: 0},
  small: {fontSize: 11, lineHeight: 15},
});
