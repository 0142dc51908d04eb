import {useNavigation} from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useSnapshot} from '../../data/hooks/useRecords';
import {convertEntryToItem} from '../../domain/food/savedFoods';

export function MealActionsSheet({meal, entries, onCopy, onClose}) {
  const {t} = useTranslation('food');
  const navigation = useNavigation();
  const snapshot = useSnapshot();

  const openRecipe = () => {
    onClose();
    navigation.navigate('Recipe', {
      items: entries.map(entry => convertEntryToItem(snapshot, entry)),
    });
  };

  return (
    <Sheet title={t(`meals.${meal}`)} onClose={onClose}>
      <ListRow
        icon={CookingPot}
        color="nutrition"
        title={t('recipe.saveMeal')}
        subtitle={t('recipe.saveMealHint')}
        onPress={openRecipe}
      />
      <ListRow
        icon={Copy}
        title={t(`copy.titles.${meal}`)}
        subtitle={t('copy.mealHint')}
        onPress={onCopy}
      />
    </Sheet>
  );
}
