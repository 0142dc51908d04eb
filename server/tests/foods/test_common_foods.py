"""Search relevance on the dev seed: SR28, the common foods and the sample products."""

import pytest

from dev.food_seed import import_seed_foods
from roost.core.database import open_database
from roost.core.settings import DatabaseSettings
from roost.foods.importer import import_foods
from roost.foods.models import FoodSource
from roost.foods.schemas import FoodResponse
from roost.foods.service import search_foods
from tests.foods.data_files import create_products, format_tsv


@pytest.fixture(scope="module")
async def seeded_session(database_url, tmp_path_factory):
    """One uncommitted import for the whole module."""
    path = tmp_path_factory.mktemp("foods") / "obscure_products.csv"
    path.write_text(format_tsv(*create_products(["Cauli", "Cauli rice", "Pinapple", "Tomatoe"])))
    settings = DatabaseSettings(database_url=database_url)
    async with open_database(settings) as database, database.open_session() as session:
        await import_seed_foods(session)
        await import_foods(session, FoodSource.OPEN_FOOD_FACTS, path)
        yield session
        await session.rollback()


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("egg", "Egg"),
        ("2 eggs", "Egg"),
        ("eggs x2", "Egg"),
        ("2eggs", "Egg"),
        ("cola (12 oz)", "Cola"),
        ("rice100g", "White rice, cooked"),
        ("chicken 150 g breast", "Chicken breast, cooked"),
        ("1 1/2 cups of milk", "Milk, whole"),
        ("½ banana", "Banana"),
        ("milk 2%", "Milk, semi-skimmed (2%)"),
        ("peanutbutter", "Peanut butter"),
        ("grilled chickenbreast", "Chicken breast, cooked"),
        ("cauli", "Cauliflower"),
        ("pinapple", "Pineapple"),
        ("tomatoe", "Tomato"),
        ("eggnog", "Eggnog"),
        ("boiled egg", "Egg, boiled"),
        ("porridge", "Porridge, made with water"),
        ("yoghurt", "Yogurt, plain"),
        ("ban", "Banana"),
        ("pea", "Peas, cooked"),
        ("peanut b", "Peanut butter"),
        ("strawberry", "Strawberries"),
        ("tomatoes", "Tomato"),
        ("blueberrys", "Blueberries"),
        ("cherries", "Cherries, sweet, raw"),
        ("almond milk", "Beverages, almond milk, unsweetened, shelf stable"),
        ("beer", "Beer"),
        ("mlik", "Milk, whole"),
        ("brocolli", "Broccoli, cooked"),
        ("chiken brest", "Chicken breast, cooked"),
        ("cup of tea", "Tea, black"),
        ("gatorade", "Sports drink"),
        ("oat bar", "Oat bar"),
        ("stew", "Beef stew, canned"),
        ("cake", "Chocolate cake"),
        ("fruit", "Banana"),
        ("moose stew", "Stew, moose (Alaska Native)"),
    ],
)
async def test_everyday_query_ranks_the_expected_food_first(seeded_session, query, expected_name):
    assert (await search_foods(seeded_session, query))[0].name == expected_name


@pytest.mark.parametrize("query", ["banana", "tea", "corn", "tortilla"])
async def test_everyday_query_has_no_regional_food_in_its_top_five(seeded_session, query):
    foods = await search_foods(seeded_session, query)

    assert [food.name for food in foods[:5] if food.name.endswith(("(Navajo)", "(Hopi)"))] == []


async def test_common_food_has_usda_nutrients_and_everyday_portions(seeded_session):
    [banana, *_] = await search_foods(seeded_session, "banana")

    assert FoodResponse.from_food(banana).model_dump() == {
        "name": "Banana",
        "kcalPer100g": 89,
        "proteinPer100g": 1.09,
        "carbsPer100g": 22.84,
        "fatPer100g": 0.33,
        "source": "usda_sr28",
        "portions": [
            {"label": "1 medium", "grams": 118},
            {"label": "1 small", "grams": 101},
            {"label": "1 large", "grams": 136},
        ],
    }
