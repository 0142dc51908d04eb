import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InputBox} from '../../components/form/InputBox';
import {Icon} from '../../components/Icon';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {getDefaultGrams} from '../../domain/food/foods';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {AmountSheet} from './AmountSheet';
import {ManualActions} from './ManualActions';
import {SearchResults} from './SearchResults';
import {SuggestedFoods} from './SuggestedFoods';
import {useItemLogging} from './useItemLogging';

const MAX_QUERY_LENGTH = 200;

export function SearchPanel({target, autoFocus, additions, onAdded, onDescribe}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const toast = useToast();
  const {logItems} = useItemLogging({target, onAdded, onError: toast.showError});
  const [text, setText] = useState('');
  const [selectedFood, setSelectedFood] = useState(null);
  // The key of the input: a new one takes the focus back after a sheet closes.
  const [searchIndex, setSearchIndex] = useState(0);

  const query = text.trim();
  const listProps = {
    addedKeys: additions.flatMap(addition => addition.foodKeys ?? []),
    onSelect: setSelectedFood,
    onAdd: food => logItems([{food, grams: getDefaultGrams(food)}]),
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
      <InputBox
        key={searchIndex}
        icon={Search}
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus || searchIndex > 0}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={setText}>
        {text ? (
          <Touchable aria-label={t('search.clear')} style={styles.clear} onPress={resetSearch}>
            <Icon icon={CircleX} color="secondaryText" />
          </Touchable>
        ) : null}
      </InputBox>
      {query ? <SearchResults query={query} listProps={listProps} onDescribe={onDescribe} /> : null}
      <ManualActions target={target} name={query} onAdded={handleSheetAdded} />
      {query ? null : <SuggestedFoods meal={target.meal} listProps={listProps} />}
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

const useStyles = createStyleHook(({colors}) => ({
  input: {borderRadius: RADII.full, backgroundColor: colors.surface},
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
}));
