import {StyleSheet, View} from 'react-native';
import {applyAlpha, RADII, useTheme} from '../theme';
import {useHasLargeText} from './fontScale';
import {Icon} from './Icon';

/** A decorative tile. With large text it renders nothing, which leaves its width to the text. */
export function TintedIcon({icon, color = 'accentText'}) {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return null;
  }
  return (
    <View style={[styles.tile, {backgroundColor: applyAlpha(colors[color], 0.14)}]}>
      <Icon icon={icon} color={color} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
