import barcodeCases from '../../../server/tests/foods/barcode_cases.json';
import {normalizeBarcode} from './barcode';

test.each(barcodeCases)('$description', ({text, expected}) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test('the upc-e format expands a code that is also a valid EAN-8', () => {
  expect(normalizeBarcode('01234565', 'upc-e')).toBe('00012345000065');
});

test('the ean-8 format rejects a code that is valid only as UPC-E', () => {
  expect(normalizeBarcode('04252614', 'ean-8')).toBeNull();
});

test('the upc-e format accepts a code that the scanner already expanded', () => {
  expect(normalizeBarcode('042100005264', 'upc-e')).toBe('00042100005264');
});
