import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {TintedIcon} from './TintedIcon';
import {Touchable} from './Touchable';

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
  const Container = onPress ? Touchable : View;
  const chevron = onPress ? <Icon icon={ChevronRight} color="secondaryText" size={18} /> : null;

  return (
    <Container style={[styles.row, style]} {...(onPress && {onPress})} {...props}>
      {icon ? <TintedIcon icon={icon} color={color} /> : leading}
      <Column isFlexible>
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
});
