import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ItemList} from '../../components/food/ItemList';
import {NutrientStats} from '../../components/food/NutrientStats';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {calculateItemNutrients} from '../../domain/food/foods';
import {sumNutrients} from '../../domain/food/nutrients';
import {useItemLogging} from './useItemLogging';

export function EstimateReviewSheet({initialItems, target, onAdded, onClose}) {
  const {t} = useTranslation('food');
  const {control, handleSubmit} = useForm({defaultValues: {items: initialItems}});
  const fieldArray = useFieldArray({control, name: 'items'});
  const items = useWatch({control, name: 'items'});
  const {logItems, isPending, error} = useItemLogging({target, onAdded});

  const handleAdd = handleSubmit(values => logItems(values.items));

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
        <ItemList control={control} fieldArray={fieldArray} minItemCount={1} />
        <Text variant="caption" color="secondaryText">
          {t('estimate.hint')}
        </Text>
      </Column>
    </Sheet>
  );
}
