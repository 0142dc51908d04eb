import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme';
import {Icon} from '../Icon';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

const EMPTY_BAR_HEIGHT = 5;

/** `bars` are `{key, ratio, color, caption, icon?, isCurrent?, isPale?}`, with `ratio` from 0 to 1. */
export function DurationBars({bars, height, ...props}) {
  const {colors} = useTheme();
  return (
    <Row align="flex-end" style={styles.bars} {...props}>
      {bars.map(({key, ratio, color, caption, icon, isCurrent, isPale}) => (
        <Column key={key} isFlexible gap="xs">
          <View
            style={[
              styles.bar,
              isPale && styles.pale,
              {
                height: EMPTY_BAR_HEIGHT + ratio * (height - EMPTY_BAR_HEIGHT),
                backgroundColor: colors[color],
              },
            ]}>
            {icon ? <Icon icon={icon} color="inverseText" size={18} /> : null}
          </View>
          <Text
            variant="overline"
            color={isCurrent ? 'text' : 'secondaryText'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.caption}>
            {caption}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: {gap: 5},
  bar: {alignItems: 'center', justifyContent: 'center', borderRadius: 8},
  pale: {opacity: 0.55},
  caption: {letterSpacing: 0},
});
