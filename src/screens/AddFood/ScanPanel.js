import {useState} from 'react';
import {BarcodeForm} from '../../components/food/BarcodeForm';
import {BarcodeScanner} from '../../components/food/BarcodeScanner';
import {useBarcodeLookup} from '../../data/hooks/food/useBarcodeLookup';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useServices} from '../../data/hooks/useServices';
import {LookupSheets} from './LookupSheets';

export function ScanPanel({target, onAdded}) {
  const {camera} = useServices();
  const {permission} = useCameraPermission();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);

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
      <LookupSheets lookup={lookup} target={target} onAdded={onAdded} />
    </>
  );
}
