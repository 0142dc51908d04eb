import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FieldFrame} from '../../components/form/FieldFrame';
import {StepperField} from '../../components/form/StepperField';
import fieldBounds from '../../domain/fieldBounds.json';
import {getRideDurationMin} from '../../domain/rides/rides';
import {FIXED_UNITS} from '../../domain/units';

const ARM_PUMP_LEVELS = [0, 1, 2, 3];

export function CrampFields({control, ride}) {
  const {t} = useTranslation('rides');
  const didCramp = useWatch({control, name: 'didCramp'});
  return (
    <>
      <ChoiceField
        control={control}
        name="didCramp"
        label={t('fields.didCramp')}
        options={[
          {value: false, label: t('result.no')},
          {value: true, label: t('result.yes')},
        ]}
      />
      {didCramp ? (
        <CrampDetailFields control={control} durationMin={getRideDurationMin(ride)} />
      ) : null}
      <ChoiceField
        control={control}
        name="armPump"
        label={t('fuel:armPump.title')}
        options={ARM_PUMP_LEVELS.map(value => ({value, label: t(`fuel:armPump.levels.${value}`)}))}
      />
    </>
  );
}

function CrampDetailFields({control, durationMin}) {
  const {t} = useTranslation('fuel');
  const {field} = useController({control, name: 'crampAreas'});
  const stepMin = durationMin > 60 ? 15 : 5;
  return (
    <>
      <FieldFrame label={t('cramps.where')}>
        <ChipGroup
          label={t('cramps.where')}
          options={fieldBounds.Ride.crampAreas.values.map(value => ({
            value,
            label: t(`cramps.areas.${value}`),
          }))}
          value={field.value ?? []}
          onChange={field.onChange}
        />
      </FieldFrame>
      <StepperField
        control={control}
        name="crampOnsetMin"
        label={t('cramps.onset')}
        unit={FIXED_UNITS.minutes}
        bounds={fieldBounds.Ride.crampOnsetMin}
        step={stepMin}
        startValue={Math.ceil(durationMin / 2 / stepMin) * stepMin}
      />
    </>
  );
}
