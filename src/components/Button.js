import {applyAlpha, createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {MAX_CONTROL_FONT_SCALE} from './fontScale';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  inverse: 'inverseText',
  danger: 'danger',
  link: 'accentText',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isSmall = isCompact || variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isSmall && styles.compact, styles[variant], style]}
      {...props}>
      {isLoading ? <Spinner color={color} /> : null}
      {icon && !isLoading ? <Icon icon={icon} color={color} size={isSmall ? 18 : 20} /> : null}
      <Text
        variant={isSmall ? 'label' : 'rowTitle'}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg},
  label: {flexShrink: 1},
  primary: {
    backgroundColor: colors.accent,
    boxShadow: `0 6px 18px ${applyAlpha(colors.accent, 0.32)}`,
  },
  secondary: {backgroundColor: colors.fill},
  inverse: {backgroundColor: colors.text},
  danger: {backgroundColor: applyAlpha(colors.danger, 0.07)},
  link: {paddingHorizontal: SPACING.xs},
}));
