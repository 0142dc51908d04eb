import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import fieldBounds from '../../domain/fieldBounds.json';
import {SLEEP_STEP_HOURS} from '../../domain/readiness/checkIns';
import {WEIGHT_STEPS} from '../../domain/units';
import {formatDate} from '../../i18n/format';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {ChoiceField} from '../form/ChoiceField';
import {pickDirtyValues} from '../form/pickDirtyValues';
import {StepperField} from '../form/StepperField';
import {NumberScale} from '../NumberScale';
import {Sheet} from '../Sheet';
import {SwitchRow} from '../SwitchRow';

const RATINGS = [1, 2, 3, 4, 5];
const WATER_STEPS = {metric: 250, imperial: 8};
const WATER_START_STEP_COUNT = 8;
const RESTING_HR_START_BPM = 60;

/** Takes the `sheetProps` of useCheckInSheet. */
export function CheckInSheet({draft, units, isPending, error, onSubmit, onClose}) {
  const {t} = useTranslation('today');
  const {control, handleSubmit, formState} = useForm({defaultValues: draft.values});
  const {isDirty, dirtyFields} = formState;
  const {slot, isToday} = draft;
  const waterStep = WATER_STEPS[units.system];

  const getStepperProps = (name, defaultHint) => {
    const source = dirtyFields[name] ? 'manual' : draft.inputs[name].source;
    return {
      control,
      name,
      label: t(`checkIn.fields.${name}`),
      hint: source === 'health' ? t('checkIn.fromHealth', {context: Platform.OS}) : defaultHint,
      bounds: fieldBounds.CheckIn[name],
    };
  };
  const getRatingProps = name => ({
    as: NumberScale,
    control,
    name,
    label: t(`checkIn.fields.${name}`),
    options: RATINGS.map(value => ({value, label: t(`ratings.${name}.${value}`)})),
    hint: t(`checkIn.hints.${name}`),
    isRequired: true,
  });

  return (
    <Sheet
      overline={t(`checkIn.title.${slot}`)}
      title={isToday ? t('checkIn.question') : formatDate(draft.date, 'full')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t(draft.isEdit ? 'checkIn.update' : 'checkIn.submit')}
            isLoading={isPending}
            onPress={handleSubmit(values => onSubmit(pickDirtyValues(values, formState)))}
          />
        </>
      }>
      <StepperField
        {...getStepperProps('sleepHours', t('checkIn.hints.sleepHours', {context: slot}))}
        unit={units.hours}
        step={SLEEP_STEP_HOURS}
        startValue={draft.values.sleepHours}
        isRequired
      />
      <ChoiceField {...getRatingProps('sleepQuality')} />
      <ChoiceField {...getRatingProps('soreness')} />
      <StepperField
        {...getStepperProps('waterMl', t(`intakeDay.${slot}`, {context: isToday ? '' : 'past'}))}
        unit={units.volume}
        step={waterStep}
        startValue={units.volume.toMetric(waterStep * WATER_START_STEP_COUNT)}
      />
      <Controller
        control={control}
        name="isIll"
        render={({field}) => (
          <SwitchRow
            title={t('checkIn.fields.isIll')}
            subtitle={t(field.value ? 'checkIn.hints.stillIll' : 'checkIn.hints.isIll')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <StepperField
        {...getStepperProps('restingHr', t('checkIn.hints.optional'))}
        unit={units.bpm}
        step={1}
        startValue={RESTING_HR_START_BPM}
      />
      <StepperField
        control={control}
        name="weightKg"
        label={t('checkIn.fields.weightKg')}
        hint={t('checkIn.hints.optional')}
        bounds={fieldBounds.WeightEntry.kg}
        unit={units.weight}
        step={WEIGHT_STEPS[units.system]}
        startValue={draft.latestWeightKg}
      />
    </Sheet>
  );
}
