"""Converts a model's output to items that are valid as food entries."""

from typing import Self

from pydantic import model_validator

from roost.core.schemas import collapse_whitespace
from roost.meals.schemas import MealItem
from roost.providers.language_model import InvalidModelOutputError
from roost.providers.structured_output import ModelOutput
from roost.sync.records.food import MAX_FOOD_GRAMS, MAX_FOOD_NAME_LENGTH, MAX_KCAL_PER_100G

MAX_ITEM_COUNT = 20
# A model rounds each macronutrient, so their sum can slightly exceed the weight of oil or sugar.
MACRO_SUM_TOLERANCE_G = 1.5


class MealItemOutput(ModelOutput):
    name: str
    grams: float
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float

    @model_validator(mode="after")
    def validate_plausibility(self) -> Self:
        macros = (self.protein_g, self.carbs_g, self.fat_g)
        if not self.name.strip():
            raise ValueError("name must not be blank")
        if not 0 < self.grams <= MAX_FOOD_GRAMS:
            raise ValueError(f"grams must be above 0 and at most {MAX_FOOD_GRAMS}")
        if not 0 <= self.kcal <= self.grams * MAX_KCAL_PER_100G / 100:
            raise ValueError(f"kcal must be from 0 to {MAX_KCAL_PER_100G} per 100 g")
        if min(macros) < 0 or sum(macros) > self.grams + MACRO_SUM_TOLERANCE_G:
            raise ValueError("proteinG, carbsG and fatG must be at least 0 and total at most grams")
        return self


class MealOutput(ModelOutput):
    items: list[MealItemOutput]


def convert_meal_output(output_json: str) -> list[MealItem]:
    items = MealOutput.parse_output(output_json).items
    if len(items) > MAX_ITEM_COUNT:
        raise InvalidModelOutputError(f"items has {len(items)} entries, over {MAX_ITEM_COUNT}")
    return [_round_item(item) for item in items]


def _round_item(item: MealItemOutput) -> MealItem:
    grams = max(1, round(item.grams))
    # The app derives per-100 g values from the rounded weight, and those have bounds too.
    return MealItem(
        name=collapse_whitespace(item.name)[:MAX_FOOD_NAME_LENGTH],
        grams=grams,
        kcal=min(round(item.kcal), grams * MAX_KCAL_PER_100G // 100),
        protein_g=min(round(item.protein_g, 1), grams),
        carbs_g=min(round(item.carbs_g, 1), grams),
        fat_g=min(round(item.fat_g, 1), grams),
    )
