const GTIN_LENGTH = 14;
const BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const UPC_E_PATTERN = /^[01]\d{7}$/;
// The GTIN is GS1 application identifier 01: a path segment of a Digital Link, or a field of an
// element string, after a symbology identifier, a group separator or dates (11 to 17).
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const ELEMENT_STRING_PATTERN = /(?:(?:^(?:\][a-z]\d)?|[^ -~])(?:1[1-7]\d{6})*01|\(01\) ?)(\d{14})/i;

/** Returns `digits` padded to GTIN-14, or null if the check digit is wrong. */
function toGtin(digits) {
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0 ? gtin : null;
}

/** Returns the UPC-A form. The seventh digit encodes where UPC-E suppressed the zeros. */
function expandUpcE(digits) {
  const mode = Number(digits[6]);
  const checkDigit = digits[7];
  if (mode <= 2) {
    return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the GTIN-14 of a scanned or typed barcode, or null if `text` is not a valid one.
 * `format` is the scanner's symbology. Unless it is 'ean-8' or 'upc-e', eight digits that are valid
 * as both are read as EAN-8; the server's lookup tries both readings.
 */
export function normalizeBarcode(text, format) {
  const gs1Match =
    DIGITAL_LINK_PATTERN.exec(text.trim()) ?? ELEMENT_STRING_PATTERN.exec(text.trim());
  if (gs1Match) {
    return toGtin(gs1Match[1]);
  }
  const digits = text.replace(SEPARATOR_PATTERN, '');
  if (!BARCODE_PATTERN.test(digits)) {
    return null;
  }
  if (format === 'ean-8' || !UPC_E_PATTERN.test(digits)) {
    return toGtin(digits);
  }
  const expandedGtin = toGtin(expandUpcE(digits));
  return format === 'upc-e' ? expandedGtin : (toGtin(digits) ?? expandedGtin);
}
