import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Button} from '../components/Button';
import {formatDate, formatLocalTime} from '../i18n/format';

export function DateTimeInput({label, onChange, ...pickerProps}) {
  const {mode, value} = pickerProps;
  const openPicker = () =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => onChange(date),
    });
  return (
    <Button
      isCompact
      variant="secondary"
      label={mode === 'date' ? formatDate(value, 'medium') : formatLocalTime(value)}
      accessibilityHint={label}
      onPress={openPicker}
    />
  );
}
