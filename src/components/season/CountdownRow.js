import {useHasLargeText} from '../fontScale';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

/** `children` name a race. A positive `count` with its `caption` is beside them, or below with large text. */
export function CountdownRow({count, caption, variant = 'numeral', children, ...props}) {
  const hasLargeText = useHasLargeText();
  const countTexts = (
    <>
      <Text variant={variant}>{count}</Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </>
  );
  return hasLargeText ? (
    <Column {...props}>
      {children}
      {count > 0 ? (
        <Row accessible isWrapping align="baseline">
          {countTexts}
        </Row>
      ) : null}
    </Column>
  ) : (
    <Row gap="md" align="flex-start" {...props}>
      <Column isFlexible>{children}</Column>
      {count > 0 ? (
        <Column accessible align="flex-end">
          {countTexts}
        </Column>
      ) : null}
    </Row>
  );
}
