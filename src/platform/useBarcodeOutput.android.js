import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export function useBarcodeOutput({onScan, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const barcode = barcodes.find(({rawValue}) => rawValue);
      if (barcode) {
        onScan({text: barcode.rawValue, format: barcode.format});
      }
    },
    onError,
  });
}
