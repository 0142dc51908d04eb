import CookingPot from 'lucide-react-native/icons/cooking-pot';
import SearchX from 'lucide-react-native/icons/search-x';
import Utensils from 'lucide-react-native/icons/utensils';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FoodSearchInput} from '../../components/food/FoodSearchInput';
import {describeFood} from '../../components/food/foodText';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useOwnFoods} from '../../data/hooks/food/useSavedFoods';
import {useRefresh} from '../../data/hooks/useRefresh';
import {getFoodKey} from '../../domain/food/foods';
import {SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {EditFoodSheet} from './EditFoodSheet';

const KINDS = ['recipes', 'foods'];
const EMPTY_ICONS = {recipes: CookingPot, foods: Utensils, noMatch: SearchX};

export function MyFoodsScreen({navigation}) {
  const {t} = useTranslation('food');
  const refreshData = useRefresh();
  const requireEntitlement = useEntitlementGate();
  const [kind, setKind] = useState('recipes');
  const [query, setQuery] = useState('');
  const [editedFood, setEditedFood] = useState(null);
  const foods = useOwnFoods(kind, query);

  const emptyName = query.trim() ? 'noMatch' : kind;
  const openEditor = requireEntitlement(food =>
    food.recipeId ? navigation.navigate('Recipe', {recipeId: food.recipeId}) : setEditedFood(food),
  );

  const renderFood = ({item}) => (
    <Card style={styles.row}>
      <ListRow
        icon={item.recipeId ? CookingPot : null}
        color="nutrition"
        title={item.name}
        subtitle={describeFood(item)}
        onPress={() => openEditor(item)}
      />
    </Card>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={t('myFoods.title')} onBack={navigation.goBack} />
          <SegmentedControl
            label={t('myFoods.title')}
            options={KINDS.map(value => ({value, label: t(`myFoods.${value}.label`)}))}
            value={kind}
            onChange={setKind}
          />
          <FoodSearchInput
            label={t('myFoods.search')}
            placeholder={t('myFoods.search')}
            value={query}
            onChangeText={setQuery}
            onClear={() => setQuery('')}
          />
        </>
      }
      footer={
        kind === 'recipes' ? (
          <Button label={t('recipe.newTitle')} onPress={() => navigation.navigate('Recipe')} />
        ) : null
      }>
      <SectionedList
        key={kind}
        data={foods}
        keyExtractor={getFoodKey}
        renderItem={renderFood}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[emptyName]}
            title={t(`myFoods.${emptyName}.emptyTitle`)}
            message={t(`myFoods.${emptyName}.emptyMessage`)}
          />
        }
        onRefresh={refreshData}
      />
      {editedFood ? (
        <EditFoodSheet savedFood={editedFood} onClose={() => setEditedFood(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {marginBottom: SPACING.sm, paddingVertical: SPACING.md},
});
