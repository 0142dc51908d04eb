import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {isNonFinish} from '../../domain/rides/races';
import {ChoiceField} from '../form/ChoiceField';
import {FieldRow} from '../form/FieldRow';
import {NumberField} from '../form/NumberField';

const BOUNDS = fieldBounds.Ride;

/**
 * Binds `raceOutcome`, `position` and `fieldSize`. `undecidedLabel` adds an option for a null
 * outcome. `children` precede the position and are hidden with it.
 */
export function FinishFields({control, isFieldSizeOptional, undecidedLabel, children}) {
  const {t} = useTranslation('rides');
  const raceOutcome = useWatch({control, name: 'raceOutcome'});

  const canHavePosition = !isNonFinish(raceOutcome);
  const outcomeOptions = [
    ...(undecidedLabel ? [{value: null, label: undecidedLabel}] : []),
    ...BOUNDS.raceOutcome.values.map(value => ({value, label: t(`outcomes.${value}`)})),
  ];
  const validatePosition = (position, {fieldSize}) =>
    fieldSize > 0 && position > fieldSize ? t('result.positionAboveField', {fieldSize}) : true;
  const validateFieldSize = (fieldSize, {position}) =>
    fieldSize == null && position != null && canHavePosition && !isFieldSizeOptional
      ? t('result.fieldSizeRequired')
      : true;

  return (
    <>
      <ChoiceField
        control={control}
        name="raceOutcome"
        label={t('fields.raceOutcome')}
        hint={canHavePosition ? null : t(`outcomeNames.${raceOutcome}`)}
        options={outcomeOptions}
      />
      {canHavePosition ? children : null}
      <FieldRow>
        {canHavePosition ? (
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
          placeholder={isFieldSizeOptional ? t('fields.optional') : undefined}
          bounds={BOUNDS.fieldSize}
          validate={validateFieldSize}
          deps="position"
        />
      </FieldRow>
    </>
  );
}
