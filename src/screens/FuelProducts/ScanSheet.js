import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {BarcodeForm} from '../../components/food/BarcodeForm';
import {BarcodeScanner} from '../../components/food/BarcodeScanner';
import {Sheet} from '../../components/Sheet';
import {useBarcodeLookup} from '../../data/hooks/food/useBarcodeLookup';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useServices} from '../../data/hooks/useServices';
import {ProductSheet} from './ProductSheet';

/** A code is typed if the camera is denied. A failed lookup leads to an empty form for the label. */
export function ScanSheet({onSaved, onClose}) {
  const {t} = useTranslation('fuel');
  const {camera} = useServices();
  const lookup = useBarcodeLookup();
  const {permission, requestPermission} = useCameraPermission();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  const isDenied = permission === 'denied';
  const sheetProps = {onSaved, onClose: () => lookup.reset()};

  return (
    <Sheet title={t('products.sources.barcode.title')} onClose={onClose}>
      {isTyping || isDenied ? (
        <BarcodeForm
          lookup={lookup}
          onUseCamera={isDenied ? undefined : () => setIsTyping(false)}
        />
      ) : (
        <BarcodeScanner
          camera={camera}
          permission={permission}
          lookup={lookup}
          onTypeCode={() => setIsTyping(true)}
        />
      )}
      {lookup.isSuccess ? <ProductSheet {...sheetProps} food={lookup.data} /> : null}
      {lookup.isError ? (
        <ProductSheet {...sheetProps}>
          {lookup.error.code === 'not_found' ? (
            <Banner icon={ScanBarcode} color="accentText" message={t('products.unknownBarcode')} />
          ) : (
            <ErrorBanner error={lookup.error} />
          )}
        </ProductSheet>
      ) : null}
    </Sheet>
  );
}
