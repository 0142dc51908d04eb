import {StyleSheet, View} from 'react-native';
import {applyAlpha, RADII, SPACING, useTheme} from '../theme';
import {Text} from './Text';

export function StatusChip({label, color = 'secondaryText'}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: applyAlpha(colors[color], 0.11)}]}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <Text variant="overline" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  dot: {width: 6, height: 6, borderRadius: RADII.full},
});
