import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StatusChip} from '../StatusChip';

/** Shows the result of getRideHeat, and nothing for null. `isShort` breaks the label in two lines. */
export function HeatChip({heat, isShort}) {
  const {t} = useTranslation('fuel');
  if (!heat) {
    return null;
  }
  const label = t(`heat.levels.${heat.level}`);
  return (
    <View accessible aria-label={label}>
      <StatusChip
        label={isShort ? label.replace(' ', '\n') : label}
        color={heat.isDangerous ? 'danger' : 'warning'}
      />
    </View>
  );
}
