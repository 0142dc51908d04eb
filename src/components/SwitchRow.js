import {Switch} from 'react-native';
import {useTheme} from '../theme';
import {ListRow} from './ListRow';

export function SwitchRow({value, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          // Unlike View, the native Switch does not translate aria-* props.
          accessibilityLabel={rowProps.title}
          accessibilityState={{checked: value}}
          value={value}
          trackColor={{true: colors.accent, false: colors.secondaryText}}
          thumbColor={colors.onAccent}
          onValueChange={onChange}
        />
      }
    />
  );
}
