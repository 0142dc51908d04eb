import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {ChipGroup} from '../ChipGroup';
import {TextField} from '../form/TextField';

const MAX_SUGGESTION_COUNT = 4;

/** A race class, typed or picked from `earlierClasses`. */
export function ClassField({control, setValue, name, earlierClasses, ...fieldProps}) {
  const {t} = useTranslation('rides');
  const raceClass = useWatch({control, name});
  return (
    <>
      <TextField
        control={control}
        name={name}
        label={t('fields.raceClass')}
        bounds={fieldBounds.Ride.raceClass}
        autoCapitalize="words"
        returnKeyType="done"
        {...fieldProps}
      />
      {earlierClasses.length > 0 ? (
        <ChipGroup
          label={t('result.earlierClasses')}
          options={earlierClasses
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(value => ({value, label: value}))}
          value={raceClass}
          onChange={value => setValue(name, value, {shouldDirty: true, shouldValidate: true})}
        />
      ) : null}
    </>
  );
}
