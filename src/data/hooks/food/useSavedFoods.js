import {useMemo, useState} from 'react';
import {toLocalDate} from '../../../domain/dates';
import {getFoodKey} from '../../../domain/food/foods';
import {
  buildSavedFoodChange,
  excludeFoods,
  findSavedFood,
  listFavoriteFoods,
  listRecentFoods,
} from '../../../domain/food/savedFoods';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns `{favorites, recents}`. Logging a food does not reorder the rows on screen. */
export function useSuggestedFoods(meal) {
  const snapshot = useSnapshot();
  const today = useToday();
  const [initialSnapshot] = useState(snapshot);
  const initialKeys = useMemo(
    () => listRecentFoods({snapshot: initialSnapshot, meal, today}).map(getFoodKey),
    [initialSnapshot, meal, today],
  );

  return useMemo(() => {
    const getInitialIndex = food => initialKeys.indexOf(getFoodKey(food));
    const favorites = listFavoriteFoods(snapshot);
    const recents = excludeFoods(listRecentFoods({snapshot, meal, today}), favorites).sort(
      (first, second) => getInitialIndex(first) - getInitialIndex(second),
    );
    return {favorites, recents};
  }, [snapshot, initialKeys, meal, today]);
}

/** Returns `{isFavorite, toggleFavorite, error}`. */
export function useFavoriteFood(food) {
  const isFavorite = useRecords(snapshot => Boolean(findSavedFood(snapshot, food)?.isFavorite));
  const {mutate, error} = useRecordMutation(fields => [buildSavedFoodChange(food, fields)]);
  const toggleFavorite = () => mutate({date: toLocalDate(Date.now()), isFavorite: !isFavorite});
  return {isFavorite, toggleFavorite, error};
}
