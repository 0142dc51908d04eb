import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useSuggestedFoods} from '../../data/hooks/food/useSavedFoods';
import {FoodList} from './FoodList';

export function SuggestedFoods({meal, listProps}) {
  const {t} = useTranslation('food');
  const {favorites, recents} = useSuggestedFoods(meal);
  if (favorites.length === 0 && recents.length === 0) {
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
      <FoodList title={t('search.favorites')} foods={favorites} {...listProps} />
      <FoodList title={t('search.recents')} foods={recents} {...listProps} />
    </>
  );
}
