import fieldBounds from '../../domain/fieldBounds.json';
import {SegmentedControl} from '../SegmentedControl';
import {getPriorityName} from './eventText';

/** Pressing the selected priority again leaves the race unmarked. */
export function PriorityControl({label, value, onChange}) {
  const options = fieldBounds.Ride.priority.values.map(priority => ({
    value: priority,
    label: getPriorityName(priority),
  }));
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      onChange={priority => onChange(priority === value ? null : priority)}
    />
  );
}
