import {StyleSheet, View} from 'react-native';
import {Row} from './Stack';
import {Text} from './Text';

/** A numeral under a "Label, unit" caption. `description` replaces both for screen readers. */
export function Stat({label, unit, value, description, variant = 'numeral', color}) {
  return (
    <View
      accessible
      aria-label={description ?? [label, value, unit].join(' ').trim()}
      style={styles.stat}>
      <Text variant="caption" color="secondaryText">
        {unit ? `${label}, ${unit}` : label}
      </Text>
      <Text variant={variant} color={color}>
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
  stat: {flexGrow: 1},
});
