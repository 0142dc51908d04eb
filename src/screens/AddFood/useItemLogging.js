import {useTranslation} from 'react-i18next';
import {useLogFoodItems} from '../../data/hooks/food/useFoodMutations';
import {getFoodKey} from '../../domain/food/foods';

/** Returns `logItems(items)`, which saves to `target` and calls `onAdded({name, foodKey, undo})`. */
export function useItemLogging({target, onAdded, onError}) {
  const {t} = useTranslation('food');
  const {mutateAsync, isPending, error} = useLogFoodItems();

  // The callbacks of `mutate` run for the latest call only, which would lose a quick second tap.
  const logItems = items =>
    mutateAsync({items, ...target}).then(
      undo =>
        onAdded({
          name: t('itemsName', {count: items.length, name: items[0].food.name}),
          foodKey: items.length === 1 ? getFoodKey(items[0].food) : null,
          undo,
        }),
      saveError => onError?.(saveError),
    );

  return {logItems, isPending, error};
}
