import {useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {TEXT_STYLES, useTheme} from '../theme';
import {MaxFontScaleContext} from './fontScale';

// As in the platforms' own type scales, large and uppercase variants grow less than body text.
const MAX_FONT_SCALES = {
  display: 1.2,
  title: 1.2,
  heading: 1.5,
  rowTitle: 1.9,
  overline: 1.6,
  numeralSmall: 1.45,
  numeral: 1.2,
  numeralLarge: 1.2,
};

/** `variant` is a key of TEXT_STYLES and `color` a color token name. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? Infinity,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, maxFontScale)}
      style={[styles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
