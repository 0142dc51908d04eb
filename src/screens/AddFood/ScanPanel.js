import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {BarcodeForm} from '../../components/food/BarcodeForm';
import {BarcodeScanner} from '../../components/food/BarcodeScanner';
import {useBarcodeLookup} from '../../data/hooks/food/useBarcodeLookup';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useServices} from '../../data/hooks/useServices';
import {AmountSheet} from './AmountSheet';
import {NewFoodSheet} from './NewFoodSheet';

export function ScanPanel({target, onAdded}) {
  const {t} = useTranslation('food');
  const {camera} = useServices();
  const {permission} = useCameraPermission();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);

  const sheetProps = {
    target,
    onClose: () => lookup.reset(),
    onAdded(addition) {
      onAdded(addition);
      lookup.reset();
    },
  };

  return (
    <>
      {isTyping ? (
        <BarcodeForm lookup={lookup} onUseCamera={() => setIsTyping(false)} />
      ) : (
        <BarcodeScanner
          camera={camera}
          permission={permission}
          lookup={lookup}
          onTypeCode={() => setIsTyping(true)}
        />
      )}
      {lookup.isSuccess ? <AmountSheet {...sheetProps} initialFood={lookup.data} /> : null}
      {lookup.isError ? (
        <NewFoodSheet {...sheetProps} barcode={lookup.variables} overline={t('scan.remembered')}>
          {lookup.error.code === 'not_found' ? (
            <Banner icon={ScanBarcode} color="accentText" message={t('scan.unknown')} />
          ) : (
            <ErrorBanner error={lookup.error} />
          )}
        </NewFoodSheet>
      ) : null}
    </>
  );
}
