import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {convertDetailsToItem, getFoodDetails} from '../../domain/food/foodDetails';
import {calculateItemNutrients} from '../../domain/food/foods';
import {FIXED_UNITS} from '../../domain/units';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';
import {Sheet} from '../Sheet';
import {formatKcal} from './foodText';
import {NutrientFields} from './NutrientFields';

const GRAMS_PROPS = {unit: FIXED_UNITS.grams, bounds: fieldBounds.FoodEntry.grams};

/** Edits `item` as its values for `servingGrams`, or enters a food called `name`. Submits an item. */
export function FoodDetailsSheet({
  item,
  servingGrams,
  name,
  overline,
  submitLabel,
  isPending,
  error,
  onSubmit,
  onClose,
  children,
}) {
  const {t} = useTranslation('food');
  const {control, formState, handleSubmit} = useForm({
    defaultValues: getFoodDetails({item, servingGrams, name}),
  });
  const convertDetails = details =>
    convertDetailsToItem({details, initialDetails: formState.defaultValues, food: item?.food});
  const {kcal} = calculateItemNutrients(convertDetails(useWatch({control})));
  const handleSave = handleSubmit(details => onSubmit(convertDetails(details)));

  return (
    <Sheet
      overline={overline}
      title={t(item ? 'details.editTitle' : 'details.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={submitLabel} isLoading={isPending} onPress={handleSave} />
        </>
      }>
      {children}
      <TextField
        control={control}
        name="name"
        label={t('details.name')}
        bounds={fieldBounds.FoodEntry.name}
        isRequired
      />
      <NutrientFields control={control}>
        <NumberField
          {...GRAMS_PROPS}
          control={control}
          name="servingGrams"
          label={t('details.serving')}
          deps={['kcal', 'proteinG', 'carbsG', 'fatG']}
          isRequired
        />
      </NutrientFields>
      <NumberField
        {...GRAMS_PROPS}
        control={control}
        name="grams"
        label={t('details.amount')}
        hint={Number.isFinite(kcal) && kcal > 0 ? formatKcal(kcal) : null}
        placeholder={t('details.amountPlaceholder')}
      />
    </Sheet>
  );
}
