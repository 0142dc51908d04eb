import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {DeviceContext} from '../DeviceContext';
import {ListRow} from '../ListRow';
import {Column} from '../Stack';

const MAX_INLINE_FONT_SCALE = 1.3;

/**
 * A labelled row with the platform's picker. `mode` is 'date' or 'time', `value` is a Date, and
 * `onChange` receives a Date in which only that part changed.
 */
export function DateTimeRow({label, hint, icon, color, ...inputProps}) {
  const {DateTimeInput} = useContext(DeviceContext);
  const {fontScale} = useWindowDimensions();

  const rowProps = {icon, color, title: label, subtitle: hint};
  const input = <DateTimeInput label={label} {...inputProps} />;
  if (fontScale <= MAX_INLINE_FONT_SCALE) {
    return <ListRow {...rowProps} trailing={input} />;
  }
  return (
    <Column gap="xs">
      <ListRow {...rowProps} />
      <Column align="flex-start">{input}</Column>
    </Column>
  );
}
