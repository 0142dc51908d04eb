import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII} from '../theme';
import {Button} from './Button';
import {Row} from './Stack';

/** A row of large numbered keys. Each of `options` is {value, label}; the key shows the value. */
export function NumberScale({label, options, value, keyStyle, onChange}) {
  const {t} = useTranslation();
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.scale}>
      {options.map(option => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={t('form.scaleOption', {
            label,
            value: option.value,
            description: option.label,
          })}
          variant={option.value === value ? 'inverse' : 'secondary'}
          label={String(option.value)}
          style={[styles.key, keyStyle]}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: {gap: 6},
  key: {flexGrow: 1, flexBasis: 0, minHeight: 52, paddingHorizontal: 0, borderRadius: RADII.field},
});
