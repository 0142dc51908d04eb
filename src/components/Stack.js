import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

/** Lays children out vertically. `gap` is a key of SPACING; `isFlexible` takes the free space. */
export function Column({gap, align, isFlexible, style, ...props}) {
  return (
    <View
      style={[{gap: SPACING[gap], alignItems: align}, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Lays children out horizontally. `isSpread` pushes them to both ends. */
export function Row({gap = 'sm', align = 'center', isSpread, isWrapping, style, ...props}) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap'},
});
