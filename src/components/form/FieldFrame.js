import {StyleSheet} from 'react-native';
import {joinDetails} from '../../i18n/format';
import {useHasLargeText} from '../fontScale';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** A field's label and optional `hint` above its control, and its error below. */
export function FieldFrame({ref, label, hint, error, children}) {
  const hasLargeText = useHasLargeText();
  useAnnouncement(error && joinDetails(label, error.message));
  return (
    <Column ref={ref} gap="sm">
      {label ? (
        <Row isSpread isWrapping align="baseline" style={styles.heading}>
          <Text variant="rowTitle" style={hasLargeText ? styles.fullWidth : null}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error.message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {rowGap: 0},
  // Keeps the hint on its own line, so the control does not move when the hint changes.
  fullWidth: {width: '100%'},
});
