import {StyleSheet} from 'react-native';
import {useFontScale, useHasLargeText} from '../fontScale';
import {Text} from '../Text';

const MAX_WIDTH = 84;

/** Names what a row still needs. Beside the ride's name it wraps, so that the name keeps its width. */
export function RowAction({label}) {
  const hasLargeText = useHasLargeText();
  const maxWidth = MAX_WIDTH * useFontScale();
  return (
    <Text
      variant="label"
      color="accentText"
      style={!hasLargeText && [styles.besideTitle, {maxWidth}]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  besideTitle: {fontSize: 13, textAlign: 'right'},
});
