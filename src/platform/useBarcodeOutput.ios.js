import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import {normalizeBarcode} from '../domain/food/barcode';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const BARCODE_TYPES = ['ean-13', 'ean-8', 'upc-e', 'qr', 'data-matrix'];

export function useBarcodeOutput({onScan}) {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      // A pack can show an advertising QR code beside its barcode.
      const code = objects
        .filter(isScannedCode)
        .find(({value, type}) => value && normalizeBarcode(value, type));
      if (code) {
        onScan({text: code.value, format: code.type});
      }
    },
  });
}
