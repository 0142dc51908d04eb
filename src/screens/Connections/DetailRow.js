import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';

export function DetailRow({label, value, color}) {
  return (
    <Row accessible isSpread isWrapping>
      <Text color="secondaryText">{label}</Text>
      <Text variant="label" color={color}>
        {value}
      </Text>
    </Row>
  );
}
