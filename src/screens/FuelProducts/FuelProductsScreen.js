import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useProducts} from '../../data/hooks/fuel/useProducts';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {AddProductSheet} from './AddProductSheet';
import {NeedsHero} from './NeedsHero';
import {NeedsSheet} from './NeedsSheet';
import {ProductRow} from './ProductRow';
import {ProductSheet} from './ProductSheet';

export function FuelProductsScreen({navigation}) {
  const {t} = useTranslation('fuel');
  const products = useProducts();
  const requireEntitlement = useEntitlementGate();
  const [sheet, setSheet] = useState(null);

  const openSheet = requireEntitlement(setSheet);
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      header={<StackHeader title={t('products.title')} onBack={navigation.goBack} />}
      footer={
        <Button icon={Plus} label={t('products.add')} onPress={() => openSheet({name: 'add'})} />
      }>
      <NeedsHero onEdit={() => openSheet({name: 'needs'})} />
      <CardList>
        {products.map(product => (
          <ProductRow
            key={product.id}
            product={product}
            onEdit={() => openSheet({name: 'product', product})}
          />
        ))}
      </CardList>
      <Text variant="caption" color="secondaryText" align="center">
        {t('products.footnote')}
      </Text>
      {sheet?.name === 'needs' ? <NeedsSheet onClose={closeSheet} /> : null}
      {sheet?.name === 'add' ? <AddProductSheet onClose={closeSheet} /> : null}
      {sheet?.name === 'product' ? (
        <ProductSheet product={sheet.product} onSaved={closeSheet} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}
