import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {FoodList} from '../../components/food/FoodList';
import {useSuggestedFoods} from '../../data/hooks/food/useSavedFoods';

export function SuggestedFoods({meal, listProps}) {
  const {t} = useTranslation('food');
  const {recipes, favorites, recents} = useSuggestedFoods(meal);
  if (recipes.length + favorites.length + recents.length === 0) {
    return (
      <EmptyState
        icon={Utensils}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <FoodList title={t('myFoods.recipes.label')} foods={recipes} {...listProps} />
      <FoodList title={t('search.favorites')} foods={favorites} {...listProps} />
      <FoodList title={t('search.recents')} foods={recents} {...listProps} />
    </>
  );
}
