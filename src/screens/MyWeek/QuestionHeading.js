import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';

export function QuestionHeading({question, message}) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <Text variant="caption" color="secondaryText">
        {message}
      </Text>
    </Column>
  );
}
