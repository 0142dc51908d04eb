import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {TintedIcon} from './TintedIcon';
import {Touchable} from './Touchable';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** A row for a Card or CardList. With `onPress` and no `trailing`, it ends in a chevron. */
export function ListRow({
  icon,
  color,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  ...props
}) {
  const hasLargeText = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const Container = onPress ? Touchable : View;
  const chevron = onPress ? <Icon icon={ChevronRight} color="secondaryText" size={18} /> : null;

  return (
    <Container
      style={[styles.row, hasLargeText && styles.wrappingRow, style]}
      {...(onPress && {onPress})}
      {...props}>
      {icon ? <TintedIcon icon={icon} color={color} /> : leading}
      <Column isFlexible style={hasLargeText ? styles.wideText : null}>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  // A wide `trailing` wraps below the text instead of leaving it one word per line.
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end', alignContent: 'center'},
  wideText: {minWidth: '50%'},
});
