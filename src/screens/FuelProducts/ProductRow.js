import Banana from 'lucide-react-native/icons/banana';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Tablets from 'lucide-react-native/icons/tablets';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {getProductName} from '../../components/fuel/fuelText';
import {ListRow} from '../../components/ListRow';
import {getProductKind} from '../../domain/fuel/products';
import {formatNumber, joinDetails} from '../../i18n/format';

const KIND_APPEARANCE = {
  mix: {icon: CupSoda, color: 'hydration'},
  gel: {icon: Zap, color: 'nutrition'},
  bar: {icon: Wheat, color: 'positive'},
  tablet: {icon: Tablets, color: 'sleep'},
  food: {icon: Banana, color: 'warning'},
};

export function ProductRow({product, onEdit}) {
  const {t} = useTranslation('fuel');
  const {icon, color} = KIND_APPEARANCE[getProductKind(product)];
  const amounts = joinDetails(
    product.carbsG && t('amounts.carbs', {grams: formatNumber(product.carbsG, 1)}),
    product.sodiumMg && t('amounts.sodium', {milligrams: formatNumber(product.sodiumMg)}),
  );
  return (
    <ListRow
      icon={icon}
      color={product.isExcluded ? 'secondaryText' : color}
      title={getProductName(product)}
      subtitle={product.isExcluded ? t('products.excluded') : amounts}
      onPress={onEdit}
    />
  );
}
