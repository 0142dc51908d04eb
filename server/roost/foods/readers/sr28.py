"""Reads the ASCII files of the USDA National Nutrient Database for Standard Reference, release 28.

Foods listed in common_foods.csv get its everyday name, synonyms and portions. The list is
model-labelled; nutrients always come from USDA.
"""

from collections.abc import Iterator
from dataclasses import replace
from functools import partial
from importlib.resources import files
from pathlib import Path
from typing import NamedTuple

from roost.foods.readers.files import DataDirectory, FoodFileError, read_csv_columns, read_csv_rows
from roost.foods.readers.portions import parse_portions
from roost.foods.readers.records import (
    DataSet,
    FoodRecord,
    clean_text,
    parse_name,
    parse_nutrients,
)

# All 8,789 foods fit in one batch.
BATCH_ROW_COUNT = 10_000
DESCRIPTION_FIELD_COUNT = 14
NUTRIENT_FIELD_COUNT = 53


class _CommonFood(NamedTuple):
    name: str
    synonyms: list[str]
    grams_by_portion: dict[str, float]
    popularity: int


def read_sr28(path: Path) -> DataSet[list[str]]:
    return DataSet(
        _read_joined_rows(path), partial(_parse_food, _read_common_foods()), BATCH_ROW_COUNT
    )


def _read_joined_rows(path: Path) -> Iterator[list[str]]:
    """Yield the fields of FOOD_DES.txt followed by those of ABBREV.txt, for each food."""
    directory = DataDirectory(path)
    descriptions = _read_rows_by_code(directory, "FOOD_DES.txt", DESCRIPTION_FIELD_COUNT)
    nutrients = _read_rows_by_code(directory, "ABBREV.txt", NUTRIENT_FIELD_COUNT)
    if descriptions.keys() != nutrients.keys():
        raise FoodFileError(
            f"FOOD_DES.txt ({len(descriptions)} rows) and ABBREV.txt ({len(nutrients)} rows) "
            "list different foods: one is truncated or from another release"
        )
    for code, description_row in descriptions.items():
        yield description_row + nutrients[code]


def _read_rows_by_code(
    directory: DataDirectory, file_name: str, field_count: int
) -> dict[str, list[str]]:
    file = directory.get_file(file_name)
    rows = list(read_csv_rows(file, encoding="cp1252", delimiter="^", quotechar="~"))
    if not rows or len(rows[0]) != field_count:
        raise FoodFileError(f"{file_name} is not SR28: expected {field_count} ^-separated fields")
    return {row[0]: row for row in rows}


def _parse_food(common_foods: dict[str, _CommonFood], row: list[str]) -> FoodRecord:
    code, _food_group, description, _abbreviation, _other_names, manufacturer = row[:6]
    nutrient_row = row[DESCRIPTION_FIELD_COUNT:]
    kcal, protein, fat, _ash, carbs = nutrient_row[3:8]
    first_weight, first_portion, second_weight, second_portion = nutrient_row[48:52]
    food = FoodRecord(
        code=code,
        name=parse_name(description),
        brand=clean_text(manufacturer),
        nutrients=parse_nutrients(kcal=kcal, protein=protein, carbs=carbs, fat=fat),
        grams_by_portion=parse_portions(
            [(first_portion, first_weight), (second_portion, second_weight)]
        ),
    )
    if code not in common_foods:
        return food
    return replace(food, keywords=food.name, brand="", **common_foods[code]._asdict())


def _read_common_foods() -> dict[str, _CommonFood]:
    """Read the list by SR28 code. An earlier row is more popular, which breaks ties in search."""
    file = files("roost.foods.readers") / "common_foods.csv"
    rows = list(read_csv_columns(file, ("code", "name", "synonyms", "portions")))
    common_foods = {}
    for index, (code, name, synonyms, portions) in enumerate(rows):
        portion_pairs = (portion.split("=") for portion in portions.split("|"))
        common_foods[code] = _CommonFood(
            name=name,
            synonyms=synonyms.split("|") if synonyms else [],
            grams_by_portion={label: float(grams) for label, grams in portion_pairs},
            popularity=len(rows) - index,
        )
    return common_foods
