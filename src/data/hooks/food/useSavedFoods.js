import {useMemo, useState} from 'react';
import {toLocalDate} from '../../../domain/dates';
import {sortByName} from '../../../domain/food/foodNames';
import {getFoodKey} from '../../../domain/food/foods';
import {searchRecipes, searchSavedFoods} from '../../../domain/food/foodSearch';
import {
  buildFavoriteChanges,
  buildSavedFoodEditChanges,
  excludeFoods,
  findSavedFood,
  listFavoriteFoods,
  listRecentFoods,
  listRecentRecipes,
} from '../../../domain/food/savedFoods';
import {buildDeleteChange} from '../../../domain/records/recordChanges';
import {useToday} from '../useClock';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns `{recipes, favorites, recents}`. Logging a food does not reorder the rows on screen. */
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
    return {recipes: listRecentRecipes({snapshot, today}), favorites, recents};
  }, [snapshot, initialKeys, meal, today]);
}

/** Returns `{isFavorite, toggleFavorite, error}`. */
export function useFavoriteFood(food) {
  const isFavorite = useRecords(snapshot => Boolean(findSavedFood(snapshot, food)?.isFavorite));
  const {mutate, error} = useRecordMutation((options, snapshot) =>
    buildFavoriteChanges({snapshot, food, ...options}),
  );
  const toggleFavorite = () => mutate({today: toLocalDate(Date.now()), isFavorite: !isFavorite});
  return {isFavorite, toggleFavorite, error};
}

/** Lists the rider's 'recipes' or 'foods' that match `query`, by name. */
export function useOwnFoods(kind, query) {
  const snapshot = useSnapshot();
  return useMemo(() => {
    const searchFoods = kind === 'recipes' ? searchRecipes : searchSavedFoods;
    return sortByName(searchFoods(snapshot, query));
  }, [snapshot, kind, query]);
}

/** A mutation that takes `{savedFood, food}`. */
export function useEditSavedFood() {
  return useRecordMutation(buildSavedFoodEditChanges);
}

/** A mutation that takes the saved food's id. Its entries stay. */
export function useDeleteSavedFood() {
  return useRecordMutation(foodId => [buildDeleteChange('savedFoods', foodId)]);
}
