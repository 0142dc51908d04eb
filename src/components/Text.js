import {Text as NativeText, StyleSheet} from 'react-native';
import {preventQuantityBreaks} from '../i18n/format';
import {TEXT_STYLES, useTheme} from '../theme';

const LARGE_FONT_SIZE = 21;

/** `variant` is a key of TEXT_STYLES and `color` a color token name. */
export function Text({variant = 'body', color = 'text', align, style, children, ...props}) {
  const {colors} = useTheme();
  // As in the platforms' own type scales, large styles grow less than body text.
  const maxFontSizeMultiplier = TEXT_STYLES[variant].fontSize > LARGE_FONT_SIZE ? 1.2 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}>
      {typeof children === 'string' ? preventQuantityBreaks(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
