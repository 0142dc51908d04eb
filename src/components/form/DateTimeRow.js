import {useContext} from 'react';
import {DeviceContext} from '../DeviceContext';
import {useHasLargeText} from '../fontScale';
import {ListRow} from '../ListRow';
import {Column} from '../Stack';

/**
 * A labelled row with the platform's picker. `mode` is 'date' or 'time', `value` is a Date, and
 * `onChange` receives a Date in which only that part changed.
 */
export function DateTimeRow({label, hint, icon, color, ...inputProps}) {
  const {DateTimeInput} = useContext(DeviceContext);
  const hasLargeText = useHasLargeText();

  const rowProps = {icon, color, title: label, subtitle: hint};
  const input = <DateTimeInput label={label} {...inputProps} />;
  if (!hasLargeText) {
    return <ListRow {...rowProps} trailing={input} />;
  }
  return (
    <Column gap="xs">
      <ListRow {...rowProps} />
      <Column align="flex-start">{input}</Column>
    </Column>
  );
}
