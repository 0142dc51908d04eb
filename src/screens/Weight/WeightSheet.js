import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditActions} from '../../components/food/EditActions';
import {PastDateRow} from '../../components/food/PastDateRow';
import {StepperField} from '../../components/form/StepperField';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useDeleteWeight, useSaveWeight} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useRecords} from '../../data/hooks/useRecords';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';
import {WEIGHT_STEPS} from '../../domain/units';
import {formatDate, formatQuantity} from '../../i18n/format';

/** Edits `entry`, or logs a new weight without one. */
export function WeightSheet({entry, onClose}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const today = useToday();
  const units = useUnits();
  const {weightKg} = useRiderProfile();
  const saveWeight = useSaveWeight();
  const deleteWeight = useDeleteWeight();
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {date: entry?.date ?? today, kg: entry?.kg ?? weightKg},
  });
  const date = useWatch({control, name: 'date'});
  const storedKg = useRecords(snapshot => snapshot.getRecord('weightEntries', date)?.kg);

  const handleDelete = () =>
    deleteWeight.mutate(entry.id, {
      onSuccess(undo) {
        onClose();
        toast.showUndo(t('weight.deleted'), undo);
      },
    });

  return (
    <Sheet
      overline={entry ? formatDate(entry.date, 'full') : null}
      title={t(entry ? 'weight.edit' : 'weight.log')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditActions
          saveMutation={saveWeight}
          deleteMutation={deleteWeight}
          onSave={handleSubmit(values => saveWeight.mutate(values, {onSuccess: onClose}))}
          onDelete={entry ? handleDelete : null}
        />
      }>
      <StepperField
        control={control}
        name="kg"
        label={t('weight.title')}
        hint={
          storedKg && !entry
            ? t('weight.replaces', {weight: formatQuantity(storedKg, units.weight)})
            : null
        }
        unit={units.weight}
        bounds={fieldBounds.WeightEntry.kg}
        step={WEIGHT_STEPS[units.system]}
        startValue={weightKg}
        isRequired
      />
      {entry ? null : (
        <PastDateRow
          label={t('entry.day')}
          value={date}
          today={today}
          onChange={value => setValue('date', value)}
        />
      )}
    </Sheet>
  );
}
