import {useTranslation} from 'react-i18next';
import {FoodDetailsSheet} from '../../components/food/FoodDetailsSheet';
import {useItemLogging} from './useItemLogging';

/** Logs a manually entered food. With `barcode`, the next scan of that code finds it. */
export function NewFoodSheet({target, barcode, onAdded, ...sheetProps}) {
  const {t} = useTranslation('food');
  const {logItems, isPending, error} = useItemLogging({target, onAdded});
  return (
    <FoodDetailsSheet
      {...sheetProps}
      submitLabel={t(`addTo.${target.meal}`)}
      isPending={isPending}
      error={error}
      onSubmit={({food, grams}) => logItems([{food: {...food, barcode}, grams}])}
    />
  );
}
