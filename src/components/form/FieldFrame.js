import {Column, Row} from '../Stack';
import {Text} from '../Text';

/** A field's label and optional `hint` above its control, and its error below. */
export function FieldFrame({label, hint, error, isFlexible, children}) {
  return (
    <Column gap="sm" isFlexible={isFlexible}>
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
