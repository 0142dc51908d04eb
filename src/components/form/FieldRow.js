import {Children} from 'react';
import {View} from 'react-native';
import {useFontScale, useHasLargeText} from '../fontScale';
import {Row} from '../Stack';

const MIN_FIELD_WIDTH = 84;

/** Lays fields out in equal columns, or one below the other when text is large. */
export function FieldRow({children}) {
  const fontScale = useFontScale();
  const flexBasis = useHasLargeText() ? '100%' : MIN_FIELD_WIDTH * fontScale;
  return (
    <Row isWrapping gap="md" align="flex-start">
      {Children.toArray(children).map(field => (
        <View key={field.key} style={{flexGrow: 1, flexBasis}}>
          {field}
        </View>
      ))}
    </Row>
  );
}
