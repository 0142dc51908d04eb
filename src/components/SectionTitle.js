import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Text} from './Text';

/** A large faint title. It is below the contrast minimum, so it never carries needed information. */
export function SectionTitle({children}) {
  return (
    <Text
      role="heading"
      variant="title"
      color="decorativeText"
      numberOfLines={1}
      style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    fontSize: 38,
    lineHeight: 42,
    textTransform: 'uppercase',
  },
});
