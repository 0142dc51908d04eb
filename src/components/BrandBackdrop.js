import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme';
import {ContourLines} from './ContourLines';

/** The cobalt glow and terrain behind the dark entry screens. */
export function BrandBackdrop() {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={92} cy={0} r={96} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill={`url(#${gradientId})`} />
      </Svg>
      <ContourLines />
    </View>
  );
}
