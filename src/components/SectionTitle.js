import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Text} from './Text';

export function SectionTitle({children}) {
  return (
    <Text role="heading" variant="heading" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.md,
    textTransform: 'uppercase',
  },
});
