"""Reads the tab-separated and the JSONL export of Open Food Facts."""

from collections.abc import Iterator, Mapping
from operator import itemgetter
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field, ValidationError

from roost.foods.readers.files import FoodFileError, find_column_indexes, read_lines
from roost.foods.readers.portions import parse_portions
from roost.foods.readers.records import (
    FoodRecord,
    InvalidRowError,
    RowResult,
    SkipReason,
    clean_text,
    parse_barcode,
    parse_name,
    parse_nutrients,
    parse_optional_number,
)

_REQUIRED_COLUMNS = ("code", "product_name", "proteins_100g", "carbohydrates_100g", "fat_100g")
_PRODUCT_COLUMNS = (
    "code",
    "product_name",
    "brands",
    "serving_size",
    "serving_quantity",
    "product_quantity",
    "unique_scans_n",
    "last_modified_t",
)
_NUTRIENT_COLUMNS = (
    "energy-kcal_100g",
    "energy-kj_100g",
    "energy_100g",
    "proteins_100g",
    "carbohydrates_100g",
    "carbohydrates-total_100g",
    "fat_100g",
)
_EMPTY_ROW = dict.fromkeys(_PRODUCT_COLUMNS + _NUTRIENT_COLUMNS, "")


class _AggregatedNutrient(BaseModel):
    value: str | float | None = None
    source: str | None = None


class _AggregatedSet(BaseModel):
    per: str | None = None
    preparation: str | None = None
    nutrients: dict[str, _AggregatedNutrient] = {}


class _JsonProduct(BaseModel, coerce_numbers_to_str=True):
    code: str | None = None
    product_name: str | None = None
    brands: str | None = None
    serving_size: str | None = None
    serving_quantity: str | None = None
    product_quantity: str | None = None
    unique_scans_n: str | None = None
    last_modified_t: str | None = None
    nutriments: dict[str, object] | None = None
    # Replaces `nutriments` in products saved since 2026.
    aggregated_set: _AggregatedSet | None = Field(
        default=None, validation_alias=AliasPath("nutrition", "aggregated_set")
    )


def read_open_food_facts(path: Path) -> Iterator[RowResult]:
    is_jsonl = path.name.removesuffix(".gz").endswith((".jsonl", ".json"))
    row: Mapping[str, str] | None = _EMPTY_ROW
    for row in _read_jsonl_rows(path) if is_jsonl else _read_tsv_rows(path):
        try:
            yield SkipReason.MALFORMED_ROW if row is None else _parse_product(row)
        except InvalidRowError as error:
            yield error.reason
    if row is None:
        expected_row = "JSON object" if is_jsonl else "tab-separated row"
        raise FoodFileError(
            f"{path.name} is truncated or malformed: its last line is not a complete {expected_row}"
        )


def _read_tsv_rows(path: Path) -> Iterator[dict[str, str] | None]:
    """Yield each row by column name, or None if it is malformed. The export has no quoting."""
    lines = (line for line in read_lines(path) if not line.isspace())
    header = [name.strip().lower() for name in next(lines, "").split("\t")]
    columns = [name for name in _EMPTY_ROW if name in header or name in _REQUIRED_COLUMNS]
    select_values = itemgetter(*find_column_indexes(path, header, columns))
    for line in lines:
        values = line.split("\t")
        if len(values) == len(header):
            yield _EMPTY_ROW | dict(
                zip(columns, map(str.strip, select_values(values)), strict=True)
            )
        else:
            yield None


def _read_jsonl_rows(path: Path) -> Iterator[dict[str, str] | None]:
    """Yield each product in the shape of a tab-separated row, or None if it is malformed."""
    for line in read_lines(path):
        if line.isspace():
            continue
        try:
            product = _JsonProduct.model_validate_json(line)
        except ValidationError:
            yield None
        else:
            values = _get_nutrient_values(product) | dict(product)
            yield {
                name: "" if values.get(name) is None else str(values[name]) for name in _EMPTY_ROW
            }


def _get_nutrient_values(product: _JsonProduct) -> dict[str, object]:
    aggregated_set = product.aggregated_set
    if (
        aggregated_set is None
        or aggregated_set.per not in ("100g", "100ml")
        or aggregated_set.preparation == "prepared"
    ):
        return product.nutriments or {}
    return {
        f"{name}_100g": nutrient.value
        for name, nutrient in aggregated_set.nutrients.items()
        if nutrient.source != "estimate"
    }


def _parse_product(row: Mapping[str, str]) -> FoodRecord:
    name = parse_name(row["product_name"])
    nutrients = parse_nutrients(
        kcal=row["energy-kcal_100g"],
        kj=row["energy-kj_100g"] or row["energy_100g"],
        protein=row["proteins_100g"],
        carbs=row["carbohydrates_100g"] or row["carbohydrates-total_100g"],
        fat=row["fat_100g"],
    )
    return FoodRecord(
        code=parse_barcode(row["code"]),
        is_product=True,
        name=name,
        brand=clean_text(row["brands"].partition(",")[0]),
        nutrients=nutrients,
        grams_by_portion=parse_portions(
            [(row["serving_size"], row["serving_quantity"]), ("1 pack", row["product_quantity"])]
        ),
        popularity=int(parse_optional_number(row["unique_scans_n"])),
        revision=int(parse_optional_number(row["last_modified_t"])),
    )
