"""Meal estimates from the words of a description, with approximate nutrient values."""

import re
from typing import NamedTuple

from roost.meals.model_output import MAX_ITEM_COUNT, MealItemOutput
from roost.sync.records.food import MAX_FOOD_GRAMS


class FakeFood(NamedTuple):
    name: str
    pattern: str
    portion_grams: int
    kcal_per_100g: float
    protein_per_100g: float
    carbs_per_100g: float
    fat_per_100g: float


FAKE_FOODS = (
    FakeFood("Apple", "apple", 180, 52, 0.3, 14, 0.2),
    FakeFood("Avocado", "avocado", 140, 160, 2, 9, 15),
    FakeFood("Bacon", "bacon", 25, 470, 34, 1.5, 36),
    FakeFood("Baked beans", "bean", 200, 94, 5, 18, 0.4),
    FakeFood("Banana", "banana", 120, 89, 1.1, 23, 0.3),
    FakeFood("Beef burger", "(?:cheese|ham|beef )?burger", 220, 255, 14, 22, 12),
    FakeFood("Beer", "beer", 500, 43, 0.5, 3.6, 0),
    FakeFood("Berries", "(?:blue|straw|rasp)?berri", 80, 50, 0.8, 12, 0.3),
    FakeFood("Bolognese sauce", "bolognese", 180, 120, 9, 5, 7),
    FakeFood("Bread", "bread", 40, 265, 9, 49, 3.2),
    FakeFood("Broccoli", "broccoli", 90, 35, 2.4, 7, 0.4),
    FakeFood("Butter", "butter", 10, 717, 0.9, 0.1, 81),
    FakeFood("Cheese", "cheese", 30, 403, 25, 1.3, 33),
    FakeFood("Coffee with milk", "coffee|latte", 250, 30, 1.7, 2.5, 1.5),
    FakeFood("Egg", "egg", 50, 150, 12.6, 1, 10.6),
    FakeFood("Fries", "fries|chips", 150, 312, 3.4, 41, 15),
    FakeFood("Grilled chicken", "chicken", 160, 165, 31, 0, 3.6),
    FakeFood("Milk", "milk", 250, 61, 3.2, 4.8, 3.3),
    FakeFood("Mixed salad", "salad", 100, 20, 1.3, 3.5, 0.2),
    FakeFood("Orange juice", "juice", 250, 45, 0.7, 10, 0.2),
    FakeFood("Pasta", "pasta|spaghetti", 250, 158, 5.8, 31, 0.9),
    FakeFood("Peanut butter", "peanut butter", 30, 590, 25, 20, 50),
    FakeFood("Pizza", "pizza", 110, 266, 11, 33, 10),
    FakeFood("Porridge", "porridge|oatmeal|oat", 280, 71, 2.5, 12, 1.5),
    FakeFood("Potatoes", "potato", 200, 87, 1.9, 20, 0.1),
    FakeFood("Protein shake", "shake", 330, 55, 8, 3, 1.2),
    FakeFood("Rice", "rice", 200, 130, 2.7, 28, 0.3),
    FakeFood("Salmon", "salmon|fish", 140, 206, 22, 0, 12),
    FakeFood("Sandwich", "sandwich", 180, 230, 11, 27, 8.5),
    FakeFood("Steak", "steak|beef", 200, 240, 27, 0, 14),
    FakeFood("Toast", "toast", 35, 290, 10, 54, 4),
    FakeFood("Yoghurt", "yogh?urt", 150, 61, 3.5, 4.7, 3.3),
)
COUNT_BY_WORD = {"half": 0.5, "one": 1, "two": 2, "three": 3, "four": 4}
AMOUNT_PATTERN = re.compile(rf"\b([0-9]+(?:\.[0-9]+)?|{'|'.join(COUNT_BY_WORD)}) ?(g|grams|ml)?\b")
FOOD_PATTERN = re.compile(rf"\b({'|'.join(food.pattern for food in FAKE_FOODS)})(?:e?s)?\b")
MIXED_DISH = MealItemOutput(
    name="Mixed dish", grams=350, kcal=550, protein_g=26, carbs_g=62, fat_g=22
)
PHOTO_DESCRIPTION = "chicken, rice and broccoli"


def estimate_fake_meal(description: str) -> list[MealItemOutput]:
    text = description.lower()
    if not FOOD_PATTERN.search(text):
        if description:
            return [MIXED_DISH.model_copy(update={"name": description.capitalize()})]
        text = PHOTO_DESCRIPTION
    # The parts alternate between a food's word and the text before it.
    parts = FOOD_PATTERN.split(text)
    items = [
        _create_item(word, prefix) for prefix, word in zip(parts[::2], parts[1::2], strict=False)
    ]
    return items[:MAX_ITEM_COUNT]


def _create_item(word: str, prefix: str) -> MealItemOutput:
    food = next(food for food in FAKE_FOODS if re.fullmatch(food.pattern, word))
    grams: float = food.portion_grams
    if amount := AMOUNT_PATTERN.search(prefix):
        number_text, unit = amount.groups()
        number = COUNT_BY_WORD.get(number_text) or float(number_text)
        grams = min(max(number if unit else number * grams, 1), MAX_FOOD_GRAMS)
    return MealItemOutput(
        name=food.name,
        grams=grams,
        kcal=food.kcal_per_100g * grams / 100,
        protein_g=food.protein_per_100g * grams / 100,
        carbs_g=food.carbs_per_100g * grams / 100,
        fat_g=food.fat_per_100g * grams / 100,
    )
