import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {normalizeBarcode} from '../domain/food/barcode';

const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'qr-code', 'data-matrix'];

export function useBarcodeOutput({onScan, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      // A pack can show an advertising QR code beside its barcode.
      const barcode = barcodes.find(
        ({rawValue, format}) => rawValue && normalizeBarcode(rawValue, format),
      );
      if (barcode) {
        onScan({text: barcode.rawValue, format: barcode.format});
      }
    },
    onError,
  });
}
