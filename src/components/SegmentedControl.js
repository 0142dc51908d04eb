import {View} from 'react-native';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {MAX_CONTROL_FONT_SCALE, useHasLargeText} from './fontScale';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

/**
 * One choice among two to five short `options` ({value, label, icon?, fillColor?}). `fillColor` is
 * the color token of that option while it is selected. With large text, more than three options
 * form two rows.
 */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const hasTwoRows = useHasLargeText() && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const gridStyle = hasTwoRows && {minWidth: `${Math.floor(100 / Math.ceil(options.length / 2))}%`};
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const selectedColor = option.fillColor ? 'onAccent' : 'text';
        const color = isSelected ? selectedColor : 'secondaryText';
        const backgroundColor = colors[option.fillColor ?? 'raisedSurface'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, gridStyle, isSelected && [styles.selected, {backgroundColor}]]}
            onPress={() => onChange(option.value)}>
            {option.icon ? <Icon icon={option.icon} color={color} size={16} /> : null}
            <Text variant="label" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: 24,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
  selected: {boxShadow: `0 1px 4px -2px ${colors.scrim}`},
}));
