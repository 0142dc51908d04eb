import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {AmountSheet} from './AmountSheet';
import {NewFoodSheet} from './NewFoodSheet';

/** The sheet that follows `lookup`, the mutation of useBarcodeLookup. */
export function LookupSheets({lookup, target, onAdded}) {
  const {t} = useTranslation('food');
  const sheetProps = {
    target,
    onClose: () => lookup.reset(),
    onAdded(addition) {
      onAdded(addition);
      lookup.reset();
    },
  };

  if (lookup.isError) {
    return (
      <NewFoodSheet {...sheetProps} barcode={lookup.variables} overline={t('scan.remembered')}>
        {lookup.error.code === 'not_found' ? (
          <Banner icon={ScanBarcode} color="accentText" message={t('scan.unknown')} />
        ) : (
          <ErrorBanner error={lookup.error} />
        )}
      </NewFoodSheet>
    );
  }
  return lookup.isSuccess ? <ProductSheet {...sheetProps} product={lookup.data} /> : null;
}

function ProductSheet({product, ...sheetProps}) {
  const {t} = useTranslation('food');
  const [{typedFood, ...food}, setFood] = useState(product);
  return (
    <AmountSheet key={food.source} {...sheetProps} initialFood={food}>
      {typedFood ? (
        <Banner
          icon={ScanBarcode}
          color="accentText"
          message={t('scan.replacesTyped', {name: typedFood.name})}
          actionLabel={t('scan.useTyped')}
          onAction={() => setFood(typedFood)}
        />
      ) : null}
    </AmountSheet>
  );
}
