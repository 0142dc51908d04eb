import CupSoda from 'lucide-react-native/icons/cup-soda';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../ListRow';

/** The row that leads to My products. */
export function ProductsRow({onPress}) {
  const {t} = useTranslation('fuel');
  return (
    <ListRow
      icon={CupSoda}
      color="nutrition"
      title={t('products.title')}
      subtitle={t('products.summary')}
      onPress={onPress}
    />
  );
}
