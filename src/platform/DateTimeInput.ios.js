import DateTimePicker from '@react-native-community/datetimepicker';
import {useTheme} from '../theme';

export function DateTimeInput({label, onChange, ...pickerProps}) {
  const {colors, scheme} = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accentText}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
