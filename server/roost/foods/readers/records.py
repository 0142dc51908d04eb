"""What every reader returns, and the validation that all data sets share."""

import html
import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, NamedTuple, TypeVar

from roost.foods.barcodes import normalize_exported_barcode

KJ_PER_KCAL = 4.184
MAX_TEXT_LENGTH = 200
# Values scaled up from a rounded serving exceed the physical limits of 900 kcal and 100 g.
MAX_KCAL_PER_100G = 950
MAX_MACRO_SUM_G = 110
# Alcohol is not one of the macros, and 100-proof spirits have 295 kcal per 100 g.
MAX_ALCOHOL_KCAL = 300

# A comma before exactly three digits may separate thousands, so "1,674" stays invalid.
_DECIMAL_COMMA_PATTERN = re.compile(r",(?!\d{3}$)")
_WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f]+")
_INVALID_CHARACTER_PATTERN = re.compile(r"[\ufffd\ud800-\udfff]")

RowT = TypeVar("RowT")


class SkipReason(StrEnum):
    MALFORMED_ROW = "malformed row"
    NOT_A_FOOD = "laboratory sample, not a food"
    MISSING_NAME = "missing name"
    INVALID_ENCODING = "invalid text encoding"
    MISSING_NUTRIENT = "missing energy, protein, carbohydrate or fat"
    INVALID_NUMBER = "nutrient is not a decimal number"
    OUT_OF_RANGE = "nutrient out of range"
    INCONSISTENT_ENERGY = "energy inconsistent with macros"
    INVALID_BARCODE = "invalid barcode"
    MISSING_PRODUCT_ROW = "no row in branded_food.csv"
    DUPLICATE = "duplicate of another row"


class InvalidRowError(Exception):
    """One row cannot be imported. The import continues."""

    def __init__(self, reason: SkipReason) -> None:
        self.reason = reason


class Nutrients(NamedTuple):
    """Values per 100 g."""

    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float


@dataclass(slots=True, kw_only=True)
class FoodRecord:
    code: str
    name: str
    nutrients: Nutrients
    grams_by_portion: dict[str, float]
    is_product: bool = False
    brand: str = ""
    popularity: int = 0
    revision: int = 0
    synonyms: Sequence[str] = ()
    # Searchable but not displayed.
    keywords: str = ""


@dataclass(frozen=True)
class DataSet(Generic[RowT]):
    rows: Iterator[RowT]
    # Raises InvalidRowError. Runs in worker processes, so it and the rows must be picklable.
    parse_row: Callable[[RowT], FoodRecord]
    batch_row_count: int


def clean_text(text: str) -> str:
    if _INVALID_CHARACTER_PATTERN.search(text):
        raise InvalidRowError(SkipReason.INVALID_ENCODING)
    return _WHITESPACE_PATTERN.sub(" ", html.unescape(text)).strip()[:MAX_TEXT_LENGTH]


def parse_name(text: str) -> str:
    name = clean_text(text)
    if not name:
        raise InvalidRowError(SkipReason.MISSING_NAME)
    return name.capitalize() if name.isupper() or name.islower() else name


def parse_barcode(text: str) -> str:
    gtin = normalize_exported_barcode(text)
    if gtin is None:
        raise InvalidRowError(SkipReason.INVALID_BARCODE)
    return gtin


def parse_optional_number(value: str) -> float:
    """Return a non-negative `value`, or 0: a bad serving size or count does not reject a row."""
    try:
        number = _parse_decimal(value or "0")
    except ValueError:
        return 0
    return number if 0 < number < 2**53 else 0


def parse_nutrients(*, kcal: str, protein: str, carbs: str, fat: str, kj: str = "") -> Nutrients:
    """Validate values per 100 g. `kj` is used only if `kcal` is missing."""
    energy = _parse_amount(kcal) if kcal else _parse_amount(kj) / KJ_PER_KCAL
    macros = _parse_amount(protein), _parse_amount(carbs), _parse_amount(fat)
    if not (
        0 <= energy <= MAX_KCAL_PER_100G and min(macros) >= 0 and sum(macros) <= MAX_MACRO_SUM_G
    ):
        raise InvalidRowError(SkipReason.OUT_OF_RANGE)
    nutrients = Nutrients(round(energy, 1), *[round(min(grams, 100), 2) for grams in macros])
    if not _is_energy_consistent(nutrients):
        raise InvalidRowError(SkipReason.INCONSISTENT_ENERGY)
    return nutrients


def _parse_decimal(value: str) -> float:
    return float(_DECIMAL_COMMA_PATTERN.sub(".", value) if "," in value else value)


def _parse_amount(value: str) -> float:
    if not value:
        raise InvalidRowError(SkipReason.MISSING_NUTRIENT)
    try:
        return _parse_decimal(value)
    except ValueError:
        raise InvalidRowError(SkipReason.INVALID_NUMBER) from None


def _is_energy_consistent(nutrients: Nutrients) -> bool:
    kcal, protein_g, carbs_g, fat_g = nutrients
    # Carbohydrate may be fibre or polyols, so it sets no lower bound.
    protein_and_fat_kcal = 4 * protein_g + 9 * fat_g
    macro_kcal = protein_and_fat_kcal + 4 * carbs_g
    # Under 30 kcal from macros, wine has the same ratio as kilojoules entered as kilocalories.
    is_kj_value = macro_kcal >= 30 and abs(kcal / macro_kcal - KJ_PER_KCAL) < 0.4
    return (
        not is_kj_value and protein_and_fat_kcal / 2 - 20 <= kcal <= macro_kcal + MAX_ALCOHOL_KCAL
    )
