import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {ProductSheet} from './ProductSheet';
import {SavedFoodSheet} from './SavedFoodSheet';
import {ScanSheet} from './ScanSheet';

const SOURCES = [
  {name: 'label', icon: Tag, SourceSheet: ProductSheet},
  {name: 'barcode', icon: ScanBarcode, SourceSheet: ScanSheet},
  {name: 'savedFood', icon: Star, SourceSheet: SavedFoodSheet},
];

export function AddProductSheet({onClose}) {
  const {t} = useTranslation('fuel');
  const [selectedSource, setSelectedSource] = useState(null);

  if (selectedSource) {
    return <selectedSource.SourceSheet onSaved={onClose} onClose={onClose} />;
  }
  return (
    <Sheet title={t('products.add')} onClose={onClose}>
      {SOURCES.map(source => (
        <ListRow
          key={source.name}
          icon={source.icon}
          title={t(`products.sources.${source.name}.title`)}
          subtitle={t(`products.sources.${source.name}.hint`)}
          onPress={() => setSelectedSource(source)}
        />
      ))}
    </Sheet>
  );
}
