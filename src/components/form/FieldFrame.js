import {joinDetails} from '../../i18n/format';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** A field's label and optional `hint` above its control, and its error below. */
export function FieldFrame({ref, label, hint, error, isFlexible, children}) {
  useAnnouncement(error && joinDetails(label, error.message));
  return (
    <Column ref={ref} gap="sm" isFlexible={isFlexible}>
      {label ? (
        <Row isSpread isWrapping gap="xs" align="baseline">
          <Text variant="rowTitle">{label}</Text>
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
