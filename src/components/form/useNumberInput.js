import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {getDisplayBounds, parseQuantity, toInputValue} from '../../domain/numberInput';
import {formatNumber, formatQuantity} from '../../i18n/format';

// The form stores these keys and not their messages, so that a message follows a change of unit.
const ERROR_KEYS = ['invalid', 'ambiguous', 'outOfRange', 'notInteger'];

function getKeyboardType(bounds, unit) {
  if (unit.allowsFractions) {
    // The keypads that have a slash and a space.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';
  }
  if (bounds.min < 0) {
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return bounds.isInteger ? 'number-pad' : 'decimal-pad';
}

/**
 * Binds typed text in `unit` to a form value that is metric, null when empty and NaN when
 * unreadable. `validate(value, formValues)` adds a rule and returns true or a message. `deps` names
 * the fields that are validated again when this one changes.
 */
export function useNumberInput({control, name, unit, bounds, isRequired, validate, deps}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(null);
  // A ref, because the form validates inside onChange, before the next render.
  const parseErrorRef = useRef('invalid');

  const describeError = errorKey => {
    const {min, max} = getDisplayBounds(bounds, unit);
    return t(`form.${errorKey}`, {
      min: formatNumber(min, unit.decimals),
      max: formatQuantity(unit.toMetric(max), unit),
    });
  };
  const validateNumber = (value, formValues) => {
    if (value == null) {
      return isRequired ? 'outOfRange' : validate?.(null, formValues);
    }
    if (Number.isNaN(value)) {
      return parseErrorRef.current;
    }
    if (value < bounds.min || value > bounds.max) {
      return 'outOfRange';
    }
    if (bounds.isInteger && !Number.isInteger(value)) {
      return 'notInteger';
    }
    return validate?.(value, formValues);
  };
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateNumber, deps},
  });

  const errorKey = ERROR_KEYS.find(key => key === fieldState.error?.message);
  const formattedText = Number.isFinite(field.value) ? String(toInputValue(field.value, unit)) : '';
  const isDraftCurrent = draft?.symbol === unit.symbol && Object.is(draft.value, field.value);

  const handleChangeText = text => {
    const {value = NaN, error} = parseQuantity(text, unit);
    parseErrorRef.current = error ?? 'invalid';
    setDraft({text, value, symbol: unit.symbol});
    field.onChange(value);
  };

  return {
    value: field.value,
    setValue: field.onChange,
    error: errorKey ? {message: describeError(errorKey)} : fieldState.error,
    inputProps: {
      ref: field.ref,
      value: isDraftCurrent ? draft.text : formattedText,
      keyboardType: getKeyboardType(bounds, unit),
      selectTextOnFocus: true,
      onChangeText: handleChangeText,
    },
  };
}
