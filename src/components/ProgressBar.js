import {View} from 'react-native';
import {clamp} from '../domain/statistics';
import {createStyleHook, RADII, useTheme} from '../theme';

/** `progress` is 0 to 1. Screen readers skip the bar, so show its value as text beside it. */
export function ProgressBar({progress, color = 'accentText', style}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const width = `${clamp(progress, 0, 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.bar, {width, backgroundColor: colors[color]}]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {height: 6, borderRadius: RADII.full, backgroundColor: colors.fill, overflow: 'hidden'},
  bar: {height: '100%', borderRadius: RADII.full},
}));
