import shutil
from pathlib import Path

import pytest

from dev.food_seed import get_sr28_directory
from roost.foods.models import FoodSource
from roost.foods.readers.files import FoodFileError
from roost.foods.readers.food_data_central import read_food_data_central
from roost.foods.readers.records import InvalidRowError, SkipReason
from roost.foods.readers.sr28 import read_sr28
from tests.foods.data_files import parse_only_row, write_csv

AMOUNTS = {"1008": "120", "1003": "22.5", "1005": "1", "1004": "2.6"}
BRANDED_FOOD = {
    "fdc_id": "7",
    "brand_owner": "Ridgeline Foods, Inc.",
    "brand_name": "RIDGELINE",
    "gtin_upc": "31146262571",
    "serving_size": "28.0",
    "serving_size_unit": "GRM",
    "household_serving_fulltext": "1 ONZ",
}


@pytest.fixture
def write_download(tmp_path):
    def write_download(data_type="foundation_food", amounts=AMOUNTS, **rows_by_table):
        directory = tmp_path / "download"
        directory.mkdir()
        rows_by_table["food"] = [
            {"fdc_id": "7", "data_type": data_type, "description": "SMOKED TURKEY, SMOKED"}
        ]
        rows_by_table["food_nutrient"] = [
            {"amount": amount, "fdc_id": "7", "nutrient_id": nutrient_id}
            for nutrient_id, amount in amounts.items()
        ]
        for table, rows in rows_by_table.items():
            write_csv(directory / f"{table}.csv", rows)
        return directory

    return write_download


def parse_food(path):
    return parse_only_row(read_food_data_central(path))


def create_archive(directory):
    return Path(shutil.make_archive(directory, "zip", directory.parent, directory.name))


def remove_last_bytes(path):
    path.write_bytes(path.read_bytes()[:-5])


def test_branded_food_is_joined_from_a_zip_archive(write_download):
    food = parse_food(create_archive(write_download("branded_food", branded_food=[BRANDED_FOOD])))

    assert (food.code, food.name, food.brand) == ("00031146262571", "Smoked turkey", "Ridgeline")
    assert (food.nutrients, food.grams_by_portion) == ((120, 22.5, 1, 2.6), {"1 oz": 28})


def test_serving_that_is_not_in_grams_or_millilitres_is_ignored(write_download):
    product = BRANDED_FOOD | {"serving_size_unit": "IU"}

    assert parse_food(write_download("branded_food", branded_food=[product])).grams_by_portion == {}


@pytest.mark.parametrize(
    "amounts",
    [
        AMOUNTS | {"1008": "", "2047": "117", "2048": "120"},
        AMOUNTS | {"1008": "", "1062": "502"},
        {"208": "120", "203": "22.5", "205": "1", "204": "2.6"},
    ],
    ids=["Atwater energy", "kilojoules", "survey nutrient numbers"],
)
def test_alternative_nutrient_ids_are_read(write_download, amounts):
    assert parse_food(write_download(amounts=amounts)).nutrients == (120, 22.5, 1, 2.6)


def test_slightly_negative_carbohydrate_becomes_zero(write_download):
    assert parse_food(write_download(amounts=AMOUNTS | {"1005": "-0.43"})).nutrients.carbs_g == 0


def test_portions_are_labelled_from_unit_modifier_or_description(write_download):
    columns = ("amount", "measure_unit_id", "portion_description", "modifier", "gram_weight")
    rows = [
        ("1.0", "1000", "", "diced", "140"),
        ("2.0", "9999", "", "slices", "30"),
        ("", "9999", "1 large", "60919", "205"),
    ]
    directory = write_download(
        food_portion=[dict(zip(columns, row, strict=True), fdc_id="7") for row in rows],
        measure_unit=[{"id": "1000", "name": "cup"}, {"id": "9999", "name": "undetermined"}],
    )

    portions = parse_food(directory).grams_by_portion

    assert portions == {"1 cup, diced": 140, "2 slices": 30, "1 large": 205}


def test_laboratory_sample_is_rejected(write_download):
    with pytest.raises(InvalidRowError, match=SkipReason.NOT_A_FOOD):
        parse_food(write_download("sub_sample_food"))


def test_missing_file_is_named(write_download):
    with pytest.raises(FoodFileError, match=r"contains no branded_food\.csv"):
        parse_food(write_download("branded_food"))


def test_truncated_csv_is_named_with_its_line(write_download):
    directory = write_download()
    remove_last_bytes(directory / "food_nutrient.csv")

    with pytest.raises(FoodFileError, match=r"food_nutrient\.csv is truncated .* line 5"):
        parse_food(directory)


def test_truncated_archive_is_rejected(write_download):
    archive = create_archive(write_download())
    remove_last_bytes(archive)

    with pytest.raises(FoodFileError, match="complete zip archive"):
        parse_food(archive)


async def test_lookup_prefers_usda_to_open_food_facts(
    rider, write_download, import_path, import_products
):
    await import_products({"code": "031146262571"})
    directory = write_download("branded_food", branded_food=[BRANDED_FOOD])
    await import_path(directory, FoodSource.USDA_FDC)

    assert (await rider.get("/food/barcode/031146262571")).json()["source"] == "usda_fdc"


def test_sr28_has_8789_valid_foods_of_which_223_are_common():
    data_set = read_sr28(get_sr28_directory())

    foods = list(map(data_set.parse_row, data_set.rows))

    assert (len(foods), sum(food.popularity > 0 for food in foods)) == (8789, 223)


def test_sr28_truncated_at_a_line_end_is_rejected(tmp_path):
    directory = shutil.copytree(get_sr28_directory(), tmp_path / "sr28")
    path = directory / "ABBREV.txt"
    path.write_bytes(path.read_bytes().splitlines(keepends=True)[0])

    with pytest.raises(FoodFileError, match="list different foods"):
        list(read_sr28(directory).rows)
