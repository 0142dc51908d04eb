"""Reads the tab-separated and the JSONL export of Open Food Facts, and CSV extracts of it."""

import re
from collections.abc import Callable, Iterator
from functools import partial
from itertools import chain, islice
from pathlib import Path
from typing import Any

from pydantic import AliasPath, BaseModel, Field, ValidationError

from roost.foods.readers.files import FoodFileError, find_column_indexes, parse_csv_rows, read_lines
from roost.foods.readers.portions import parse_portions
from roost.foods.readers.records import (
    DataSet,
    FoodRecord,
    InvalidRowError,
    RowT,
    SkipReason,
    clean_text,
    parse_barcode,
    parse_name,
    parse_nutrients,
    parse_optional_number,
)

# Bounds the memory of a batch. A JSONL line holds the whole product and is many times longer.
TSV_BATCH_ROW_COUNT = 2500
JSONL_BATCH_ROW_COUNT = 250
# A spreadsheet may have a title above its header.
MAX_HEADER_LINE_COUNT = 10

_HEADER_PATTERN = re.compile("product_name|_100g", re.IGNORECASE)
_QUOTED_FIELD_PATTERN = re.compile(r'"((?:[^"]|"")*)"')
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


# Returns the values of one line by column name, or None if the line is malformed.
_LineDecoder = Callable[[str], dict[str, str] | None]


def read_open_food_facts(path: Path) -> DataSet[Any]:
    lines = (line for line in read_lines(path) if not line.isspace())
    if path.name.lower().removesuffix(".gz").endswith((".jsonl", ".json")):
        return _create_line_data_set(path, lines, _decode_json_line, JSONL_BATCH_ROW_COUNT)
    header_line = next(filter(_HEADER_PATTERN.search, islice(lines, MAX_HEADER_LINE_COUNT)), "")
    delimiter = max("\t,;", key=header_line.count)
    if delimiter != "\t" or '"' in header_line:
        return _read_extract(path, chain([header_line], lines), delimiter)
    header = header_line.split("\t")
    decode_line = partial(_decode_tsv_line, _find_used_columns(path, header), len(header))
    return _create_line_data_set(path, lines, decode_line, TSV_BATCH_ROW_COUNT)


def _read_extract(path: Path, lines: Iterator[str], delimiter: str) -> DataSet[list[str]]:
    """Read a file saved by a spreadsheet or a data tool, which unlike the export has quoting."""
    rows = parse_csv_rows(path, lines, delimiter=delimiter)
    decode_row = partial(_select_values, _find_used_columns(path, next(rows, [])))
    return DataSet(rows, partial(_parse_product, decode_row), TSV_BATCH_ROW_COUNT)


def _create_line_data_set(
    path: Path, lines: Iterator[str], decode_line: _LineDecoder, batch_row_count: int
) -> DataSet[str]:
    return DataSet(
        rows=_reject_truncation(path, lines, decode_line),
        parse_row=partial(_parse_product, decode_line),
        batch_row_count=batch_row_count,
    )


def _reject_truncation(
    path: Path, lines: Iterator[str], decode_line: _LineDecoder
) -> Iterator[str]:
    """Yield `lines`, then raise FoodFileError if the last one is malformed."""
    line = None
    for line in lines:
        yield line
    if line is not None and decode_line(line) is None:
        raise FoodFileError(
            f"{path.name} is truncated or malformed: its last line is not one complete product"
        )


def _find_used_columns(path: Path, header: list[str]) -> dict[str, int]:
    indexes = find_column_indexes(path, header, _REQUIRED_COLUMNS)
    return {column: index for column, index in indexes.items() if column in _EMPTY_ROW}


def _select_values(indexes: dict[str, int], values: list[str]) -> dict[str, str]:
    return _EMPTY_ROW | {column: values[index].strip() for column, index in indexes.items()}


def _decode_tsv_line(indexes: dict[str, int], field_count: int, line: str) -> dict[str, str] | None:
    # The export has no quoting: a name may start with an unmatched quote.
    values = line.split("\t")
    if len(values) != field_count:
        return None
    row = _select_values(indexes, values)
    return {column: _unquote_field(value) for column, value in row.items()} if '"' in line else row


def _unquote_field(value: str) -> str:
    """Undo the quoting that a spreadsheet adds to some fields of a tab-separated file."""
    match = _QUOTED_FIELD_PATTERN.fullmatch(value)
    return match[1].replace('""', '"') if match else value


def _decode_json_line(line: str) -> dict[str, str] | None:
    try:
        product = _JsonProduct.model_validate_json(line)
    except ValidationError:
        return None
    values = _get_nutrient_values(product) | dict(product)
    return {name: "" if values.get(name) is None else str(values[name]) for name in _EMPTY_ROW}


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


def _parse_product(
    decode_row: Callable[[RowT], dict[str, str] | None], raw_row: RowT
) -> FoodRecord:
    row = decode_row(raw_row)
    if row is None:
        raise InvalidRowError(SkipReason.MALFORMED_ROW)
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
