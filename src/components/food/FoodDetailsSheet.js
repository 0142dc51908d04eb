import {useEffect, useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {getAmountUnit} from '../../domain/food/amounts';
import {getWaterMlPer100g} from '../../domain/food/drinks';
import {
  convertDetailsToItem,
  getFoodDetails,
  rescaleUneditedNutrients,
} from '../../domain/food/foodDetails';
import {calculateItemNutrients, isValidAmount} from '../../domain/food/foods';
import {FIXED_UNITS} from '../../domain/units';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';
import {Sheet} from '../Sheet';
import {Column, Row} from '../Stack';
import {SwitchRow} from '../SwitchRow';
import {formatKcal} from './foodText';
import {NutrientFields} from './NutrientFields';

/** Keeps the nutrients that the rider has not typed in proportion to the serving size. */
function useServingRescale({control, getValues, setValue}, food) {
  const servingGrams = useWatch({control, name: 'servingGrams'});
  const previousGramsRef = useRef(servingGrams);
  useEffect(() => {
    const previousGrams = previousGramsRef.current;
    if (food && isValidAmount(servingGrams) && servingGrams !== previousGrams) {
      const nutrients = rescaleUneditedNutrients({details: getValues(), food, previousGrams});
      Object.entries(nutrients).forEach(([name, value]) => setValue(name, value));
      previousGramsRef.current = servingGrams;
    }
  }, [food, servingGrams, getValues, setValue]);
}

/**
 * Edits `item` as its values for `servingGrams`, or enters a food called `name`. Submits an item.
 * An `item` without `grams` has no separate amount, and is submitted as one serving.
 */
export function FoodDetailsSheet({
  item,
  servingGrams,
  name,
  overline,
  submitLabel,
  isPending,
  error,
  onSubmit,
  onDelete,
  onClose,
  children,
}) {
  const {t} = useTranslation('food');
  const form = useForm({defaultValues: getFoodDetails({item, servingGrams, name})});
  const {control, formState, handleSubmit, setValue} = form;
  const convertDetails = details => convertDetailsToItem({details, food: item?.food});
  const editedItem = convertDetails(useWatch({control}));
  useServingRescale(form, item?.food);

  const {kcal} = calculateItemNutrients(editedItem);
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
          <Row>
            {onDelete ? (
              <Button variant="danger" label={t('actions.delete')} onPress={onDelete} />
            ) : null}
            <Column isFlexible>
              <Button label={submitLabel} isLoading={isPending} onPress={handleSave} />
            </Column>
          </Row>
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
          control={control}
          name="servingGrams"
          label={t('details.serving')}
          unit={FIXED_UNITS.grams}
          bounds={fieldBounds.FoodEntry.grams}
          deps={['kcal', 'proteinG', 'carbsG', 'fatG']}
          isRequired
        />
      </NutrientFields>
      {item && !('grams' in item) ? null : (
        <NumberField
          control={control}
          name="grams"
          label={t('details.amount')}
          unit={getAmountUnit(editedItem.food)}
          bounds={fieldBounds.FoodEntry.grams}
          hint={Number.isFinite(kcal) && kcal > 0 ? formatKcal(kcal) : null}
          placeholder={t('details.amountPlaceholder')}
        />
      )}
      <SwitchRow
        title={t('details.isDrink')}
        subtitle={t('details.isDrinkHint')}
        value={getWaterMlPer100g(editedItem.food) > 0}
        onChange={value => setValue('isDrink', value, {shouldDirty: true})}
      />
    </Sheet>
  );
}
