import {Text as NativeText, StyleSheet} from 'react-native';
import {clamp} from '../domain/statistics';
import {TEXT_STYLES, useTheme} from '../theme';

const MAX_SCALED_FONT_SIZE = 32;

/** `variant` is a key of TEXT_STYLES and `color` a color token name. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const {colors} = useTheme();
  // As in the platforms' own type scales, large styles grow less than body text.
  const maxFontSizeMultiplier = clamp(MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize, 1.2, 2);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
