import {useTheme} from '../theme';

/** Draws a lucide `icon` in the color token `color`. */
export function Icon({icon: Glyph, color = 'text', size = 20, ...props}) {
  const {colors} = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{flexShrink: 0}} {...props} />;
}
