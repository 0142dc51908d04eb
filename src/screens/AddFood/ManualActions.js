import SquarePen from 'lucide-react-native/icons/square-pen';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {QuickAddSheet} from '../../components/food/QuickAddSheet';
import {Row} from '../../components/Stack';
import {useCreateFoodEntries} from '../../data/hooks/food/useFoodMutations';
import {NewFoodSheet} from './NewFoodSheet';

const BUTTON_PROPS = {isCompact: true, variant: 'secondary', style: {flexGrow: 1}};

/** The two ways to log without a connection or a camera. `name` prefills a new food. */
export function ManualActions({target, name, onAdded}) {
  const {t} = useTranslation('food');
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
      <Button
        {...BUTTON_PROPS}
        icon={Zap}
        label={t('quickAdd.title')}
        onPress={() => setSheetName('quickAdd')}
      />
      <Button
        {...BUTTON_PROPS}
        icon={SquarePen}
        label={t('details.newTitle')}
        onPress={() => setSheetName('newFood')}
      />
      {sheetName === 'quickAdd' ? (
        <QuickAddSheet {...target} {...sheetProps} createEntries={createEntries} />
      ) : null}
      {sheetName === 'newFood' ? (
        <NewFoodSheet {...sheetProps} target={target} name={name} />
      ) : null}
    </Row>
  );
}
