import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountFields} from '../../components/food/AmountFields';
import {EditActions} from '../../components/food/EditActions';
import {formatDayHeading, listMealOptions, splitFoodName} from '../../components/food/foodText';
import {NutrientFields} from '../../components/food/NutrientFields';
import {PastDateRow} from '../../components/food/PastDateRow';
import {ChoiceField} from '../../components/form/ChoiceField';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useDeleteFoodEntry, useUpdateFoodEntry} from '../../data/hooks/food/useFoodMutations';
import {useToday} from '../../data/hooks/useClock';
import {useSnapshot} from '../../data/hooks/useRecords';
import fieldBounds from '../../domain/fieldBounds.json';
import {pickNutrients} from '../../domain/food/nutrients';
import {getEntryFood} from '../../domain/food/savedFoods';

function pickEntryFields({date, meal, name, ...values}) {
  return {date, meal, name: name.trim(), ...pickNutrients(values)};
}

export function EntrySheet({entry, onClose}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const today = useToday();
  const food = getEntryFood(useSnapshot(), entry);
  const updateEntry = useUpdateFoodEntry();
  const deleteEntry = useDeleteFoodEntry();
  const form = useForm({defaultValues: {...pickEntryFields(entry), food, grams: entry.grams}});
  const {control, formState} = form;
  const [date, editedFood] = useWatch({control, name: ['date', 'food']});
  const {totals, targets} = useFoodDay(date);

  const remainingKcal = targets.kcal - totals.kcal + (date === entry.date ? entry.kcal : 0);

  const closeWithUndo = message => undo => {
    onClose();
    toast.showUndo(message, undo);
  };
  const handleSave = form.handleSubmit(values => {
    const fields = pickDirtyValues(pickEntryFields(values), formState);
    const item = {food: values.food, grams: values.grams};
    const isItemEdited = Object.keys(pickDirtyValues(item, formState)).length > 0;
    const message = fields.date
      ? t('entry.moved', {day: formatDayHeading(date, today)})
      : t('entry.saved');
    updateEntry.mutate(
      {entryId: entry.id, fields, item: isItemEdited ? item : null},
      {onSuccess: closeWithUndo(message)},
    );
  });
  const handleDelete = () =>
    deleteEntry.mutate(entry.id, {
      onSuccess: closeWithUndo(t('entry.deleted', {name: entry.name})),
    });

  return (
    <Sheet
      overline={entry.brand}
      title={editedFood ? splitFoodName(editedFood.name).title : entry.name}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditActions
          saveMutation={updateEntry}
          deleteMutation={deleteEntry}
          onSave={handleSave}
          onDelete={handleDelete}
        />
      }>
      {food ? (
        <AmountFields form={form} remainingKcal={remainingKcal} />
      ) : (
        <>
          <TextField
            control={control}
            name="name"
            label={t('details.name')}
            bounds={fieldBounds.FoodEntry.name}
            isRequired
          />
          <NutrientFields control={control} />
        </>
      )}
      <ChoiceField
        control={control}
        name="meal"
        label={t('entry.meal')}
        options={listMealOptions()}
      />
      <PastDateRow
        label={t('entry.day')}
        value={date}
        today={today}
        onChange={value => form.setValue('date', value, {shouldDirty: true})}
      />
    </Sheet>
  );
}
