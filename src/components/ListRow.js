import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {useFontScale, useHasLargeText} from './fontScale';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {TintedIcon} from './TintedIcon';
import {Touchable} from './Touchable';

const MIN_TEXT_WIDTH = 96;

/**
 * A row for a Card or CardList. It ends in `accessory`, by default a chevron if it has `onPress` and
 * no `trailing`. With large text, a wide `trailing` wraps below the text.
 */
export function ListRow({
  icon,
  color,
  leading,
  title,
  subtitle,
  trailing,
  accessory,
  onPress,
  style,
  ...props
}) {
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing == null;

  return (
    <Container style={[styles.row, style]} {...(onPress && {onPress})} {...props}>
      {icon ? <TintedIcon icon={icon} color={color} /> : leading}
      <Row isFlexible isWrapping={hasLargeText} gap="md" style={styles.content}>
        <Column style={[styles.text, {flexBasis: hasLargeText ? MIN_TEXT_WIDTH * fontScale : 0}]}>
          <Text variant="rowTitle" numberOfLines={hasLargeText ? undefined : 3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {accessory ??
        (hasChevron ? <Icon icon={ChevronRight} color="secondaryText" size={18} /> : null)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  content: {rowGap: SPACING.xs},
  text: {flexGrow: 1, flexShrink: 1},
});
