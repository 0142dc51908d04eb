import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Button} from '../components/Button';
import {toLocalTime} from '../domain/dates';
import {formatDate} from '../i18n/format';

export function DateTimeInput({label, onChange, ...pickerProps}) {
  const {mode, value} = pickerProps;
  const openPicker = () =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  return (
    <Button
      isCompact
      variant="secondary"
      label={mode === 'date' ? formatDate(value, 'medium') : toLocalTime(value)}
      accessibilityHint={label}
      onPress={openPicker}
    />
  );
}
