import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const BARCODE_TYPES = ['ean-13', 'ean-8', 'upc-e'];

export function useBarcodeOutput({onScan}) {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(object => isScannedCode(object) && object.value);
      if (code) {
        onScan({text: code.value, format: code.type});
      }
    },
  });
}
