import {StyleSheet, View} from 'react-native';
import {applyAlpha, RADII, useTheme} from '../theme';
import {Icon} from './Icon';

export function TintedIcon({icon, color = 'accentText'}) {
  const {colors} = useTheme();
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
