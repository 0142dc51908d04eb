import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {useHasLargeText} from './fontScale';
import {Row} from './Stack';
import {Text} from './Text';

/**
 * A numeral under a "Label, unit" caption, or beside it in a full-width row when text is large.
 * `description` replaces both for screen readers.
 */
export function Stat({label, unit, value, description, variant = 'numeral', color, minWidth}) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      aria-label={description ?? [label, value, unit].join(' ').trim()}
      style={hasLargeText ? styles.row : [styles.column, {minWidth}]}>
      <Text variant="caption" color="secondaryText" style={hasLargeText ? styles.rowLabel : null}>
        {unit ? `${label}, ${unit}` : label}
      </Text>
      <Text variant={hasLargeText ? 'numeralSmall' : variant} color={color}>
        {value}
      </Text>
    </View>
  );
}

/** Spreads Stats across the width and wraps them when they do not fit. */
export function StatGroup({children}) {
  return (
    <Row isWrapping gap="md" align="flex-end">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1},
  rowLabel: {flexShrink: 1},
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
