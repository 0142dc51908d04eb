import {Children} from 'react';
import {View} from 'react-native';
import {useFontScale} from '../fontScale';
import {Row} from '../Stack';

const MIN_FIELD_WIDTH = 84;

/** Lays fields out in equal columns, which wrap at large text sizes. */
export function FieldRow({children}) {
  const fontScale = useFontScale();
  return (
    <Row isWrapping gap="md" align="flex-start">
      {Children.toArray(children).map(field => (
        <View key={field.key} style={{flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale}}>
          {field}
        </View>
      ))}
    </Row>
  );
}
