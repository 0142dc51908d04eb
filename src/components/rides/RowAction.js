import {StyleSheet} from 'react-native';
import {Text} from '../Text';

/** Names what a row still needs. It wraps, so that the ride's name keeps its width. */
export function RowAction({label}) {
  return (
    <Text variant="label" color="accentText" align="right" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '38%', fontSize: 13},
});
