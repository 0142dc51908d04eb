import {useTranslation} from 'react-i18next';
import {useLogFoodItems} from '../../data/hooks/food/useFoodMutations';
import {getFoodKey} from '../../domain/food/foods';

/** Returns `logItems(items)`, which saves to `target` and calls `onAdded({name, foodKeys, undo})`. */
export function useItemLogging({target, onAdded, onError}) {
  const {t} = useTranslation('food');
  const {mutateAsync, isPending, error} = useLogFoodItems();

  // The callbacks of `mutate` run for the latest call only, which would lose a quick second tap.
  const logItems = items =>
    mutateAsync({items, ...target}).then(
      undo =>
        onAdded({
          name: t('itemsName', {count: items.length, name: items[0].food.name}),
          foodKeys: items.map(item => getFoodKey(item.food)),
          undo,
        }),
      saveError => onError?.(saveError),
    );

  return {logItems, isPending, error};
}
