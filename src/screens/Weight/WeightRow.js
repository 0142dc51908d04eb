import {StyleSheet} from 'react-native';
import {DatedRow} from '../../components/DatedRow';
import {useHasLargeText} from '../../components/fontScale';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDate, formatQuantity, formatSignedNumber} from '../../i18n/format';
import {SPACING} from '../../theme';

/** The latest entry of a month carries that month's heading. */
export function WeightRow({entry, previousEntry, nextEntry, onPress}) {
  const unit = useUnits().weight;
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const change = previousEntry ? (
    <Text variant="caption" color="secondaryText" style={hasLargeText ? styles.fullWidth : null}>
      {`${formatSignedNumber(unit.toDisplay(entry.kg - previousEntry.kg), 1)}\u00A0${unit.symbol}`}
    </Text>
  ) : null;

  return (
    <Column gap="sm" style={styles.row}>
      {nextEntry?.date.slice(0, 7) === entry.date.slice(0, 7) ? null : (
        <Text role="heading" variant="overline" color="secondaryText" style={styles.month}>
          {formatDate(entry.date, 'monthYear')}
        </Text>
      )}
      <DatedRow
        date={entry.date}
        isToday={entry.date === today}
        color="positive"
        title={formatQuantity(entry.kg, unit)}
        trailing={change}
        onPress={onPress}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: SPACING.sm},
  fullWidth: {width: '100%'},
  month: {marginTop: SPACING.md, paddingHorizontal: SPACING.xs},
});
