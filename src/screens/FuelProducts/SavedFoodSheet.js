import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InputBox} from '../../components/form/InputBox';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSavedFoodMatches} from '../../data/hooks/fuel/useProducts';
import {formatNumber, joinDetails} from '../../i18n/format';
import {ProductSheet} from './ProductSheet';

export function SavedFoodSheet({onSaved, onClose}) {
  const {t} = useTranslation('fuel');
  const [selectedFood, setSelectedFood] = useState(null);
  return (
    <Sheet title={t('products.sources.savedFood.title')} onClose={onClose}>
      <SavedFoodSearch onSelect={setSelectedFood} />
      {selectedFood ? (
        <ProductSheet food={selectedFood} onSaved={onSaved} onClose={() => setSelectedFood(null)} />
      ) : null}
    </Sheet>
  );
}

function SavedFoodSearch({onSelect}) {
  const {t} = useTranslation('fuel');
  const [query, setQuery] = useState('');
  const foods = useSavedFoodMatches(query);
  return (
    <>
      <InputBox
        icon={Search}
        label={t('products.search')}
        placeholder={t('products.search')}
        value={query}
        onChangeText={setQuery}
      />
      {foods.map(food => (
        <ListRow
          key={food.id}
          title={food.name}
          subtitle={joinDetails(
            food.brand,
            t('products.carbsPer100g', {grams: formatNumber(food.carbsPer100g)}),
          )}
          onPress={() => onSelect(food)}
        />
      ))}
      {foods.length === 0 ? <Text color="secondaryText">{t('products.noSavedFoods')}</Text> : null}
    </>
  );
}
