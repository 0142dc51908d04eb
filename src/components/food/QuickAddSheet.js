import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {pickNutrients} from '../../domain/food/nutrients';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {TextField} from '../form/TextField';
import {Sheet} from '../Sheet';
import {NutrientFields} from './NutrientFields';

const DEFAULT_VALUES = {name: '', kcal: null, proteinG: null, carbsG: null, fatG: null};

/** `createEntries` is the mutation of useCreateFoodEntries. Calls `onAdded({name, undo})`. */
export function QuickAddSheet({date, meal, createEntries, onAdded, onClose}) {
  const {t} = useTranslation('food');
  const {control, formState, handleSubmit, setFocus} = useForm({defaultValues: DEFAULT_VALUES});

  const saveEntry = values => {
    const name = values.name.trim() || t('quickAdd.defaultName');
    const entries = [{name, source: 'manual', ...pickNutrients(values)}];
    // The banner in the footer shows a failure.
    return createEntries.mutateAsync({entries, date, meal}).then(
      undo => onAdded({name, undo}),
      () => {},
    );
  };
  const handleAdd = handleSubmit(saveEntry);

  return (
    <Sheet
      overline={t('quickAdd.hint')}
      title={t('quickAdd.title')}
      isDirty={formState.isDirty}
      onShow={() => setFocus('kcal')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={createEntries.error} />
          <Button
            label={t(`addTo.${meal}`)}
            isLoading={createEntries.isPending}
            onPress={handleAdd}
          />
        </>
      }>
      <NutrientFields control={control} />
      <TextField
        control={control}
        name="name"
        label={t('details.name')}
        placeholder={t('quickAdd.defaultName')}
        bounds={fieldBounds.FoodEntry.name}
      />
    </Sheet>
  );
}
