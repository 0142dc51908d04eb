import {toLocalDate} from '../../domain/dates';
import {DateTimeRow} from '../form/DateTimeRow';

/** A DateTimeRow for a YYYY-MM-DD `value` that is not after `today`. */
export function PastDateRow({label, value, today, onChange}) {
  return (
    <DateTimeRow
      label={label}
      mode="date"
      value={new Date(`${value}T12:00`)}
      minimumDate={new Date('2000-01-01T00:00')}
      maximumDate={new Date(`${today}T23:59`)}
      onChange={instant => onChange(toLocalDate(instant))}
    />
  );
}
