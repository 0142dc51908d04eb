import pytest
from hypothesis import given
from hypothesis import strategies as st

from roost.meals.model_output import convert_meal_output
from roost.providers.language_model import InvalidModelOutputError
from roost.sync.records.food import FoodEntry
from tests.support.language_model import create_meal_json


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"name": "Rice\x00"},
        {"grams": 0},
        {"grams": 3001},
        {"kcal": -1},
        {"kcal": 2001},
        {"kcal": float("nan")},
        {"fatG": -1},
        {"proteinG": 150},
        {"carbsG": None},
    ],
    ids=str,
)
def test_impossible_item_is_invalid(overrides):
    with pytest.raises(InvalidModelOutputError):
        convert_meal_output(create_meal_json(**overrides))


def test_amounts_are_rounded():
    [item] = convert_meal_output(create_meal_json(grams=199.6, kcal=260.4, proteinG=5.4321))

    assert (item.grams, item.kcal, item.protein_g) == (200, 260, 5.4)


def test_name_is_reduced_to_one_line():
    [item] = convert_meal_output(create_meal_json(name=" Fried\n rice "))

    assert item.name == "Fried rice"


@given(st.floats(0.01, 3000), st.floats(0, 1), st.integers(1, 400))
def test_every_estimate_is_a_valid_food_entry(grams, fat_share, name_length):
    fat_g = grams * fat_share
    [item] = convert_meal_output(
        create_meal_json(
            name="x" * name_length, grams=grams, kcal=9 * fat_g, proteinG=0, carbsG=0, fatG=fat_g
        )
    )
    fields = item.model_dump() | {
        "date": "2027-06-14",
        "meal": "lunch",
        "source": "ai",
        "kcalPer100g": item.kcal / item.grams * 100,
        "fatPer100g": item.fat_g / item.grams * 100,
    }

    assert FoodEntry.model_validate(fields).model_dump(exclude_none=True) == fields
