import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';

export function DetailRow({label, value, color}) {
  const Container = useHasLargeText() ? Column : Row;
  return (
    <Container accessible style={styles.container}>
      <Text color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" color={color}>
        {value}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'space-between'},
  label: {flexShrink: 1},
});
