import {useState} from 'react';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FoodDetailsSheet} from '../../components/food/FoodDetailsSheet';
import {NutrientStats} from '../../components/food/NutrientStats';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {calculateItemNutrients} from '../../domain/food/foods';
import {sumNutrients} from '../../domain/food/nutrients';
import {EstimateItemRow} from './EstimateItemRow';
import {useItemLogging} from './useItemLogging';

export function EstimateReviewSheet({initialItems, target, onAdded, onClose}) {
  const {t} = useTranslation('food');
  const {control, handleSubmit} = useForm({defaultValues: {items: initialItems}});
  const {fields, remove, update} = useFieldArray({control, name: 'items'});
  const items = useWatch({control, name: 'items'});
  const {logItems, isPending, error} = useItemLogging({target, onAdded});
  const [editedIndex, setEditedIndex] = useState(null);

  const handleAdd = handleSubmit(values => logItems(values.items));
  const handleItemEdit = item => {
    update(editedIndex, item);
    setEditedIndex(null);
  };

  return (
    <Sheet
      isDirty
      overline={t('estimate.title')}
      title={t('estimate.review')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t(`addTo.${target.meal}`)} isLoading={isPending} onPress={handleAdd} />
        </>
      }>
      <NutrientStats nutrients={sumNutrients(items.map(calculateItemNutrients))} />
      <Column>
        {fields.map(({id, food}, index) => (
          <EstimateItemRow
            key={id}
            control={control}
            index={index}
            food={food}
            onEdit={() => setEditedIndex(index)}
            onRemove={fields.length > 1 ? () => remove(index) : null}
          />
        ))}
        <Text variant="caption" color="secondaryText">
          {t('estimate.hint')}
        </Text>
      </Column>
      {editedIndex === null ? null : (
        <FoodDetailsSheet
          item={items[editedIndex]}
          servingGrams={items[editedIndex].grams || undefined}
          submitLabel={t('actions.done')}
          onSubmit={handleItemEdit}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Sheet>
  );
}
