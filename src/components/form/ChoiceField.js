import {useContext, useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {NumberScale} from '../NumberScale';
import {SegmentedControl} from '../SegmentedControl';
import {FieldFrame} from './FieldFrame';
import {FormScrollContext} from './FormScrollView';

/** Binds a form value to `as`: SegmentedControl, ChipGroup, NumberScale or OptionCards. */
export function ChoiceField({
  as: Control = SegmentedControl,
  control,
  name,
  label,
  hint,
  options,
  isRequired,
  isLabelHidden,
}) {
  const {t} = useTranslation();
  const validate = value => !isRequired || value != null || t('form.choiceRequired');
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const {scrollToView} = useContext(FormScrollContext);
  const frameRef = useRef(null);
  // The form calls focus() on its first invalid field.
  useImperativeHandle(field.ref, () => ({focus: () => scrollToView(frameRef.current)}));
  // A NumberScale shows digits only, so the hint spells out the selected one.
  const scaleHint =
    Control === NumberScale ? options.find(option => option.value === field.value)?.label : null;

  return (
    <FieldFrame
      ref={frameRef}
      label={isLabelHidden ? null : label}
      hint={scaleHint ?? hint}
      error={fieldState.error}>
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
