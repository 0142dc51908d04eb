import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {useAllRides} from '../../data/hooks/rides/useRideRecords';
import fieldBounds from '../../domain/fieldBounds.json';
import {listRaceClasses, listRaces} from '../../domain/rides/races';

const BOUNDS = fieldBounds.Ride;
const MAX_SUGGESTION_COUNT = 4;

export function RaceFields({control, setValue}) {
  const {t} = useTranslation('rides');
  const rides = useAllRides();
  const [raceOutcome, raceClass] = useWatch({control, name: ['raceOutcome', 'raceClass']});
  const earlierClasses = useMemo(
    () => listRaceClasses(listRaces(rides)).slice(0, MAX_SUGGESTION_COUNT),
    [rides],
  );

  const validatePosition = (position, {fieldSize}) =>
    fieldSize > 0 && position > fieldSize ? t('result.positionAboveField', {fieldSize}) : true;
  const validateFieldSize = (fieldSize, values) =>
    fieldSize == null && values.position != null && values.raceOutcome === 'finished'
      ? t('result.fieldSizeRequired')
      : true;

  return (
    <Card>
      <ChoiceField
        control={control}
        name="raceOutcome"
        label={t('fields.raceOutcome')}
        hint={raceOutcome === 'finished' ? null : t(`outcomeNames.${raceOutcome}`)}
        options={BOUNDS.raceOutcome.values.map(value => ({value, label: t(`outcomes.${value}`)}))}
      />
      <FieldRow>
        {raceOutcome === 'finished' ? (
          <NumberField
            control={control}
            name="position"
            label={t('fields.position')}
            bounds={BOUNDS.position}
            validate={validatePosition}
            deps="fieldSize"
          />
        ) : null}
        <NumberField
          control={control}
          name="fieldSize"
          label={t('fields.fieldSize')}
          bounds={BOUNDS.fieldSize}
          validate={validateFieldSize}
          deps="position"
        />
      </FieldRow>
      <TextField
        control={control}
        name="raceClass"
        label={t('fields.raceClass')}
        bounds={BOUNDS.raceClass}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {earlierClasses.length > 0 ? (
        <ChipGroup
          label={t('result.earlierClasses')}
          options={earlierClasses.map(value => ({value, label: value}))}
          value={raceClass}
          onChange={value =>
            setValue('raceClass', value, {shouldDirty: true, shouldValidate: true})
          }
        />
      ) : null}
    </Card>
  );
}
