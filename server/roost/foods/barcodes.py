"""Barcode normalisation to GTIN-14. src/domain/food/barcode.js passes the same test cases."""

import re

GTIN_LENGTH = 14
SHORT_CODE_LENGTH = 8

_BARCODE_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
_SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")
_UPC_E_PATTERN = re.compile(r"[01][0-9]{7}")
# The GTIN is GS1 application identifier 01, in a Digital Link or an element string.
_GS1_PATTERN = re.compile(
    r"^https?://[^?#]+/01/([0-9]{8}|[0-9]{12,14})(?:[/?#]|$)"
    r"|(?:(?:^(?:\][a-z][0-9])?|[^ -~])(?:1[1-7][0-9]{6})*01|\(01\) ?)([0-9]{14})",
    re.IGNORECASE,
)


def normalize_barcode(text: str) -> str | None:
    """Return the GTIN-14 of `text`, or None. EAN-8 wins if UPC-E is valid too."""
    if match := _GS1_PATTERN.search(text.strip()):
        return _convert_to_gtin(match[1] or match[2])
    digits = _SEPARATOR_PATTERN.sub("", text)
    if not _BARCODE_PATTERN.fullmatch(digits):
        return None
    return _convert_to_gtin(digits) or _expand_upc_e(digits)


def normalize_exported_barcode(text: str) -> str | None:
    """Return the GTIN-14 of a data set's code, which may have lost or gained leading zeros."""
    digits = _SEPARATOR_PATTERN.sub("", text).lstrip("0")
    if not digits:
        return None
    length = SHORT_CODE_LENGTH if len(digits) <= SHORT_CODE_LENGTH else GTIN_LENGTH
    return normalize_barcode(digits.zfill(length))


def list_equivalent_gtins(gtin: str) -> list[str]:
    """List `gtin`, then the GTINs that the same eight printed digits have in the other symbology.

    Neither a data set nor a typed code says whether eight digits are EAN-8 or UPC-E.
    """
    expanded_gtin = _expand_upc_e(gtin.lstrip("0").zfill(SHORT_CODE_LENGTH))
    alternatives = [expanded_gtin, *map(_convert_to_gtin, _list_upc_e_forms(gtin))]
    return [gtin, *filter(None, alternatives)]


def calculate_check_digit(payload: str) -> str:
    weighted_sum = 3 * sum(map(int, payload[::-2])) + sum(map(int, payload[-2::-2]))
    return str(-weighted_sum % 10)


def _convert_to_gtin(digits: str) -> str | None:
    return digits.zfill(GTIN_LENGTH) if calculate_check_digit(digits[:-1]) == digits[-1] else None


def _expand_upc_e(digits: str) -> str | None:
    if not _UPC_E_PATTERN.fullmatch(digits):
        return None
    # The seventh digit encodes where the zeros of the UPC-A form were suppressed.
    mode = int(digits[6])
    if mode <= 2:
        payload = f"{digits[:3]}{mode}0000{digits[3:6]}"
    elif mode <= 4:
        payload = f"{digits[: mode + 1]}00000{digits[mode + 1 : 6]}"
    else:
        payload = f"{digits[:6]}0000{mode}"
    return _convert_to_gtin(payload + digits[7])


def _list_upc_e_forms(gtin: str) -> list[str]:
    upc_a = gtin[2:]
    payloads = [
        upc_a[:3] + upc_a[8:11] + upc_a[3],
        upc_a[:4] + upc_a[9:11] + "3",
        upc_a[:5] + upc_a[10] + "4",
        upc_a[:6] + upc_a[10],
    ]
    candidates = [payload + upc_a[11] for payload in payloads]
    return [candidate for candidate in candidates if _expand_upc_e(candidate) == gtin]
