import {FIXED_UNITS} from '../../domain/units';
import {FieldFrame} from './FieldFrame';
import {InputBox} from './InputBox';
import {useNumberInput} from './useNumberInput';

/** A typed number. See useNumberInput for `control`, `name`, `bounds` and the rules. */
export function NumberField({
  label,
  hint,
  placeholder,
  autoFocus,
  unit = FIXED_UNITS.count,
  ...options
}) {
  const {error, inputProps} = useNumberInput({unit, ...options});
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        {...inputProps}
        label={label}
        suffix={unit.symbol}
        placeholder={placeholder}
        autoFocus={autoFocus}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}
