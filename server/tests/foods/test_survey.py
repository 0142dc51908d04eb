"""Dishes from USDA's survey foods (FNDDS), beside popular products with the same names."""

import pytest

from roost.foods.models import FoodSource
from roost.foods.readers.food_data_central import read_food_data_central
from tests.foods.data_files import parse_only_row, write_csv


def write_survey(directory, description, grams_by_portion=None):
    food = {"fdc_id": "1"}
    write_csv(
        directory / "food.csv",
        [food | {"data_type": "survey_fndds_food", "description": description}],
    )
    amounts = {"208": "100", "203": "5", "204": "0", "205": "20"}
    nutrients = [food | {"nutrient_id": key, "amount": amount} for key, amount in amounts.items()]
    write_csv(directory / "food_nutrient.csv", nutrients)
    portion = food | {"amount": "", "measure_unit_id": "9999", "modifier": "10205"}
    portions = [
        portion | {"portion_description": label, "gram_weight": grams}
        for label, grams in (grams_by_portion or {"1 cup": 240}).items()
    ]
    write_csv(directory / "food_portion.csv", portions)
    return directory


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("Sushi, NFS", "Sushi"),
        ("Chicken, NS as to part, rotisserie, NS as to skin eaten", "Chicken, rotisserie"),
        ("Bread, white or NFS, toasted", "Bread, white, toasted"),
    ],
)
def test_name_has_no_survey_abbreviation(tmp_path, description, expected_name):
    food = parse_only_row(read_food_data_central(write_survey(tmp_path, description)))

    assert food.name == expected_name


def test_usual_portion_comes_first(tmp_path):
    portions = {
        "1 fl oz": 30,
        "Quantity not specified": 360,
        "Guideline amount per cup": 61,
        "1 small": 360,
    }

    food = parse_only_row(read_food_data_central(write_survey(tmp_path, "Latte", portions)))

    assert list(food.grams_by_portion.items()) == [("1 small", 360), ("1 fl oz", 30)]


@pytest.mark.parametrize(
    ("query", "description"),
    [("sushi", "Sushi, NFS"), ("latte", "Coffee, Latte"), ("chicken curry", "Chicken curry")],
)
async def test_dish_outranks_a_popular_product(
    rider, import_path, import_products, tmp_path, query, description
):
    await import_path(write_survey(tmp_path, description), FoodSource.USDA_FDC)
    await import_products({"product_name": query, "unique_scans_n": "5000"})

    response = await rider.get("/food/search", params={"q": query})

    assert response.json()[0]["source"] == "usda_fdc"
