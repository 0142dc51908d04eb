import {useContext} from 'react';
import {DeviceContext} from '../DeviceContext';
import {ListRow} from '../ListRow';

/**
 * A labelled row with the platform's picker. `mode` is 'date' or 'time', `value` is a Date, and
 * `onChange` receives a Date in which only that part changed.
 */
export function DateTimeRow({label, hint, icon, color, ...inputProps}) {
  const {DateTimeInput} = useContext(DeviceContext);
  return (
    <ListRow
      icon={icon}
      color={color}
      title={label}
      subtitle={hint}
      trailing={<DateTimeInput label={label} {...inputProps} />}
    />
  );
}
