import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Button} from './Button';
import {Row} from './Stack';

/** Wrapping pills for presets and filters. An array `value` makes it a multiple choice. */
export function ChipGroup({label, options, value, onChange}) {
  const isMultiple = Array.isArray(value);
  const isSelected = option => (isMultiple ? value.includes(option.value) : option.value === value);

  const handlePress = option => {
    if (!isMultiple) {
      onChange(option.value);
    } else if (isSelected(option)) {
      onChange(value.filter(item => item !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  };

  return (
    <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => (
        <Button
          key={option.value}
          isCompact
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected(option)}
          variant={isSelected(option) ? 'inverse' : 'secondary'}
          label={option.label}
          style={styles.chip}
          onPress={() => handlePress(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({chip: {maxWidth: '100%', paddingHorizontal: SPACING.md}});
