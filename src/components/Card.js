import {Children} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../theme';
import {Touchable} from './Touchable';

export function Card({onPress, style, ...props}) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

/** A card of rows with a separator between each two. */
export function CardList({style, children}) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.item, index > 0 && styles.separated]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  list: {gap: 0, paddingVertical: 2},
  item: {paddingVertical: SPACING.md},
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
}));
