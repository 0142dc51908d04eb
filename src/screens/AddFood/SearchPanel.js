import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FoodSearchInput} from '../../components/food/FoodSearchInput';
import {useToast} from '../../components/Toast';
import {getDefaultGrams, getFoodKey} from '../../domain/food/foods';
import {AmountSheet} from './AmountSheet';
import {ManualActions} from './ManualActions';
import {QueryResults} from './QueryResults';
import {SuggestedFoods} from './SuggestedFoods';
import {useItemLogging} from './useItemLogging';

export function SearchPanel({target, autoFocus, additions, onAdded, onUndo, onDescribe}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const {logItems} = useItemLogging({target, onAdded, onError: toast.showError});
  const [text, setText] = useState('');
  const [selectedFood, setSelectedFood] = useState(null);
  // The key of the input: a new one restores the focus after a sheet closes.
  const [searchIndex, setSearchIndex] = useState(0);

  const query = text.trim();
  const mealAdditions = additions.filter(addition => addition.target.meal === target.meal);
  const listProps = {
    addedKeys: mealAdditions.map(addition => addition.foodKey),
    onSelect: setSelectedFood,
    onToggle(food) {
      const addition = mealAdditions.findLast(({foodKey}) => foodKey === getFoodKey(food));
      return addition ? onUndo(addition) : logItems([{food, grams: getDefaultGrams(food)}]);
    },
  };

  const resetSearch = () => {
    setText('');
    setSearchIndex(searchIndex + 1);
  };
  const handleSheetAdded = addition => {
    onAdded(addition);
    setSelectedFood(null);
    if (query) {
      resetSearch();
    }
  };

  return (
    <>
      <FoodSearchInput
        key={searchIndex}
        placeholder={t('search.placeholder')}
        value={text}
        autoFocus={autoFocus || searchIndex > 0}
        onChangeText={setText}
        onClear={resetSearch}
      />
      <ManualActions
        target={target}
        query={query}
        onAdded={handleSheetAdded}
        onDescribe={onDescribe}
      />
      {query ? (
        <QueryResults
          query={query}
          listProps={listProps}
          target={target}
          onAdded={handleSheetAdded}
        />
      ) : (
        <SuggestedFoods meal={target.meal} listProps={listProps} />
      )}
      {selectedFood ? (
        <AmountSheet
          initialFood={selectedFood}
          target={target}
          onAdded={handleSheetAdded}
          onClose={() => setSelectedFood(null)}
        />
      ) : null}
    </>
  );
}
