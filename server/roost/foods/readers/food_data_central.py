"""Reads a CSV download of USDA FoodData Central.

Its files are unsorted and hold tens of millions of rows, so they are joined in a temporary SQLite
database on disk.
"""

import json
import re
import sqlite3
import string
from collections.abc import Iterable, Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

from roost.foods.readers.files import DataDirectory, read_csv_columns
from roost.foods.readers.portions import parse_portions
from roost.foods.readers.records import (
    DataSet,
    FoodRecord,
    InvalidRowError,
    Nutrients,
    SkipReason,
    clean_text,
    parse_barcode,
    parse_name,
    parse_nutrients,
    parse_optional_number,
)

BATCH_ROW_COUNT = 2500

_COLUMNS_BY_TABLE = {
    "food": ("fdc_id", "data_type", "description"),
    "food_nutrient": ("fdc_id", "nutrient_id", "amount"),
    "branded_food": (
        "fdc_id",
        "gtin_upc",
        "brand_name",
        "brand_owner",
        "serving_size",
        "serving_size_unit",
        "household_serving_fulltext",
    ),
    "food_portion": (
        "fdc_id",
        "amount",
        "measure_unit_id",
        "portion_description",
        "modifier",
        "gram_weight",
    ),
    "measure_unit": ("id", "name"),
}
# In order of preference. The survey download uses the three-digit nutrient numbers as ids.
_IDS_BY_NUTRIENT = {
    "kcal": ("1008", "2048", "2047", "208"),
    "kj": ("1062",),
    "protein": ("1003", "203"),
    "carbs": ("1005", "1050", "205"),
    "fat": ("1004", "204"),
}
_NUTRIENT_IDS = {nutrient_id for ids in _IDS_BY_NUTRIENT.values() for nutrient_id in ids}
_GENERIC_DATA_TYPES = {"foundation_food", "sr_legacy_food", "survey_fndds_food"}
_METRIC_SERVING_UNITS = {"g", "gm", "grm", "ml", "mlt"}
# The survey's "not further specified" and "not specified as to".
_UNSPECIFIED_PATTERN = re.compile(r"(,| or) NFS\b|, NS as to [^,]*")
# The survey's weight for a portion of unknown size, which is the usual one.
_USUAL_PORTION = "Quantity not specified"

_HAS_PRODUCTS_QUERY = "SELECT 1 FROM food WHERE data_type = 'branded_food'"
# Measure unit 9999 is "undetermined": the modifier then holds the unit.
_JOIN_QUERY = """
    SELECT food.*, branded_food.*,
        (SELECT json_group_object(nutrient_id, amount) FROM food_nutrient
         WHERE fdc_id = food.fdc_id) AS amounts,
        (SELECT json_group_array(json_array(CASE
            WHEN amount = '' THEN portion_description
            WHEN measure_unit_id = '9999' THEN amount || ' ' || modifier
            ELSE coalesce(amount || ' ' || measure_unit.name || ', ' || modifier, '')
         END, gram_weight))
         FROM food_portion LEFT JOIN measure_unit ON measure_unit.id = measure_unit_id
         WHERE fdc_id = food.fdc_id) AS portions
    FROM food LEFT JOIN branded_food USING (fdc_id)
"""

# The columns of branded_food are None for a food that has no row there.
_JoinedRow = dict[str, Any]


def read_food_data_central(path: Path) -> DataSet[_JoinedRow]:
    return DataSet(_read_joined_rows(path), _parse_food, BATCH_ROW_COUNT)


def _read_joined_rows(path: Path) -> Iterator[_JoinedRow]:
    directory = DataDirectory(path)
    # The importer advances this generator from a thread pool, one call at a time.
    with closing(sqlite3.connect("", check_same_thread=False)) as database:
        database.row_factory = sqlite3.Row
        _load_tables(database, directory)
        yield from map(dict, database.execute(_JOIN_QUERY))


def _load_tables(database: sqlite3.Connection, directory: DataDirectory) -> None:
    def read_table(table: str, *, is_required: bool = True) -> Iterable[list[str]]:
        file_name = f"{table}.csv"
        file = directory.get_file(file_name) if is_required else directory.find_file(file_name)
        return read_csv_columns(file, _COLUMNS_BY_TABLE[table]) if file else []

    _create_table(database, "food", read_table("food"))
    has_products = database.execute(_HAS_PRODUCTS_QUERY).fetchone() is not None
    _create_table(database, "branded_food", read_table("branded_food", is_required=has_products))
    nutrient_rows = (row for row in read_table("food_nutrient") if row[1] in _NUTRIENT_IDS)
    _create_table(database, "food_nutrient", nutrient_rows)
    for table in ("food_portion", "measure_unit"):
        _create_table(database, table, read_table(table, is_required=False))


def _create_table(database: sqlite3.Connection, table: str, rows: Iterable[list[str]]) -> None:
    columns = _COLUMNS_BY_TABLE[table]
    database.execute(f"CREATE TABLE {table} ({', '.join(columns)})")
    database.executemany(f"INSERT INTO {table} VALUES ({', '.join('?' * len(columns))})", rows)
    database.execute(f"CREATE INDEX {table}_key ON {table} ({columns[0]})")


def _parse_food(row: _JoinedRow) -> FoodRecord:
    if row["data_type"] == "branded_food":
        return _parse_product(row)
    if row["data_type"] not in _GENERIC_DATA_TYPES:
        raise InvalidRowError(SkipReason.NOT_A_FOOD)
    return FoodRecord(
        code=clean_text(row["fdc_id"]),
        name=parse_name(_UNSPECIFIED_PATTERN.sub("", row["description"])),
        nutrients=_parse_amounts(row),
        grams_by_portion=parse_portions(_order_portions(json.loads(row["portions"]))),
    )


def _order_portions(portions: list[tuple[str, str]]) -> list[tuple[str, str]]:
    """Put the usual weight first, under a household measure if one has that weight."""
    usual_weight = dict(portions).get(_USUAL_PORTION)
    return sorted(
        (portion for portion in portions if not portion[0].startswith("Guideline amount")),
        key=lambda portion: (portion[1] != usual_weight, portion[0] == _USUAL_PORTION),
    )


def _parse_product(row: _JoinedRow) -> FoodRecord:
    if row["gtin_upc"] is None:
        raise InvalidRowError(SkipReason.MISSING_PRODUCT_ROW)
    brand = clean_text(row["brand_name"].replace("NOT A BRANDED ITEM", "") or row["brand_owner"])
    has_metric_serving = row["serving_size_unit"].lower() in _METRIC_SERVING_UNITS
    serving = (row["household_serving_fulltext"], row["serving_size"])
    return FoodRecord(
        code=parse_barcode(row["gtin_upc"]),
        is_product=True,
        name=parse_name(_remove_repeated_variant(row["description"])),
        brand=string.capwords(brand) if brand.isupper() else brand,
        nutrients=_parse_amounts(row),
        grams_by_portion=parse_portions([serving] if has_metric_serving else []),
        # Each update of a product is published under a new, higher fdc_id.
        revision=int(parse_optional_number(row["fdc_id"])),
    )


def _parse_amounts(row: _JoinedRow) -> Nutrients:
    amounts_by_id: dict[str, str] = json.loads(row["amounts"])
    amounts = {
        nutrient: next(filter(None, map(amounts_by_id.get, ids)), "")
        for nutrient, ids in _IDS_BY_NUTRIENT.items()
    }
    # Carbohydrate is measured by difference, which leaves some meat and fish between -1 and 0.
    amounts["carbs"] = re.sub(r"^-0\.\d+$", "0", amounts["carbs"])
    return parse_nutrients(**amounts)


def _remove_repeated_variant(description: str) -> str:
    """Return "MARINARA SAUCE" for "MARINARA SAUCE, MARINARA"."""
    name, _, variant = description.rpartition(", ")
    return name if f" {variant} " in f" {name} " else description
