import moment from 'moment';
import {toLocalDate, toLocalTime} from '../../src/domain/dates';
import {MIN_TOUCH_SIZE, RADII, useTheme} from '../../src/theme';

export function FakeDateTimeInput({label, mode, value, minimumDate, maximumDate, onChange}) {
  const {colors, scheme} = useTheme();
  const parts = {date: toLocalDate(value), time: toLocalTime(value)};

  const handleChange = ({target}) => {
    if (target.validity.valid) {
      const {date, time} = {...parts, [mode]: target.value};
      onChange(moment(`${date}T${time}`).toDate());
    }
  };

  return (
    <input
      required
      aria-label={label}
      type={mode}
      value={parts[mode]}
      min={minimumDate ? toLocalDate(minimumDate) : undefined}
      max={maximumDate ? toLocalDate(maximumDate) : '2999-12-31'}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: RADII.field,
        background: colors.fill,
        color: colors.text,
        colorScheme: scheme,
        fontSize: 15,
        fontWeight: 600,
      }}
      onChange={handleChange}
    />
  );
}
