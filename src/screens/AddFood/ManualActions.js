import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {QuickAddSheet} from '../../components/food/QuickAddSheet';
import {Row} from '../../components/Stack';
import {useCreateFoodEntries} from '../../data/hooks/food/useFoodMutations';
import {SPACING} from '../../theme';
import {NewFoodSheet} from './NewFoodSheet';

const BUTTON_PROPS = {
  isCompact: true,
  variant: 'secondary',
  style: {flexGrow: 1, paddingHorizontal: SPACING.sm},
};

/** The alternatives to choosing a search result. `query` prefills a description or a new food. */
export function ManualActions({target, query, onAdded, onDescribe}) {
  const {t} = useTranslation('food');
  const navigation = useNavigation();
  const createEntries = useCreateFoodEntries();
  const [sheetName, setSheetName] = useState(null);

  const sheetProps = {
    onClose: () => setSheetName(null),
    onAdded(addition) {
      setSheetName(null);
      onAdded(addition);
    },
  };

  return (
    <Row isWrapping>
      {query ? (
        <Button {...BUTTON_PROPS} label={t('search.estimate')} onPress={() => onDescribe(query)} />
      ) : (
        <Button
          {...BUTTON_PROPS}
          label={t('myFoods.title')}
          onPress={() => navigation.navigate('MyFoods')}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        label={t('quickAdd.title')}
        onPress={() => setSheetName('quickAdd')}
      />
      <Button
        {...BUTTON_PROPS}
        label={t('details.newTitle')}
        onPress={() => setSheetName('newFood')}
      />
      {sheetName === 'quickAdd' ? (
        <QuickAddSheet {...target} {...sheetProps} createEntries={createEntries} />
      ) : null}
      {sheetName === 'newFood' ? (
        <NewFoodSheet {...sheetProps} target={target} name={query} />
      ) : null}
    </Row>
  );
}
