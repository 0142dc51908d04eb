import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../i18n/format';
import {FieldFrame} from './FieldFrame';
import {InputBox} from './InputBox';

/**
 * Text beyond `bounds.maxLength` gets an error and is not cut, so that a paste loses nothing.
 * `validate(text, formValues)` adds a rule and returns true or a message.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  bounds,
  isRequired,
  validate,
  ...inputProps
}) {
  const {t} = useTranslation();
  const validateText = (text, formValues) => {
    const length = [...(text ?? '').trim()].length;
    if (isRequired && length === 0) {
      return t('form.required');
    }
    if (length > bounds.maxLength) {
      return t('form.tooLong', {maxLength: formatNumber(bounds.maxLength)});
    }
    return validate?.(text, formValues);
  };
  const {field, fieldState} = useController({control, name, rules: {validate: validateText}});

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={field.ref}
        label={label}
        hasError={fieldState.invalid}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
