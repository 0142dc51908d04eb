import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {applyAlpha, createStyleHook, RADII, SPACING} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Column} from './Stack';

/**
 * One choice among `options` ({value, label, description?, icon?, trailing?}), a card each. An array
 * `value` makes it a multiple choice.
 */
export function OptionCards({label, options, value, onChange}) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  return (
    <Column role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} gap="sm">
      {options.map(option => {
        const isSelected = isMultiple ? value.includes(option.value) : option.value === value;
        return (
          <ListRow
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={option.trailing}
            accessory={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accentText' : 'secondaryText'}
                size={22}
              />
            }
            style={[styles.card, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accentText, backgroundColor: applyAlpha(colors.accent, 0.14)},
}));
