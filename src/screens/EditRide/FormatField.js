import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame} from '../../components/form/FieldFrame';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getDefaultEventStart} from '../../domain/events/eventDrafts';
import fieldBounds from '../../domain/fieldBounds.json';
import {getRideTime} from '../../domain/rides/rides';

/** Binds `format`, which is null for one race. An event replaces a prefilled start time. */
export function FormatField({form: {control, formState, getValues, setValue}}) {
  const {t} = useTranslation('events');
  const {field} = useController({control, name: 'format'});
  const options = [null, ...fieldBounds.Event.format.values].map(value => ({
    value,
    label: t(`formats.${value ?? 'single'}`),
  }));

  const handleChange = format => {
    field.onChange(format);
    if (format && getRideTime(getValues()) === getRideTime(formState.defaultValues)) {
      setValue('dateTime', getDefaultEventStart(getValues()));
    }
  };

  return (
    <FieldFrame label={t('form.format')}>
      <SegmentedControl
        label={t('form.format')}
        options={options}
        value={field.value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
