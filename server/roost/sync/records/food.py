from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, RecordSchema
from roost.sync.records.profile import WeightKg

MAX_FOOD_NAME_LENGTH = 200
MAX_FOOD_GRAMS = 3000
MAX_KCAL_PER_100G = 1000

# Computed from any number of rides, so these bounds only exclude corrupt values.
TargetAmount = Annotated[int, Field(ge=0, le=1_000_000)]
TargetComponentKcal = Annotated[float, Field(ge=-1_000_000, le=1_000_000)]
MacroGrams = Annotated[float, Field(ge=0, le=MAX_FOOD_GRAMS)]
MacroGramsPer100g = Annotated[float, Field(ge=0, le=100)]


class Targets(RecordSchema):
    date: DateText
    kcal: TargetAmount
    protein_g: TargetAmount
    carbs_g: TargetAmount
    fat_g: TargetAmount
    weight_kg: WeightKg | None = None
    resting_kcal: TargetComponentKcal | None = None
    ride_kcal: TargetComponentKcal | None = None
    goal_kcal: TargetComponentKcal | None = None
    adjustment_kcal: TargetComponentKcal | None = None


class WeightEntry(RecordSchema):
    date: DateText
    kg: WeightKg


class FoodEntry(RecordSchema):
    date: DateText
    meal: Literal["breakfast", "lunch", "dinner", "snack"]
    name: str = Field(min_length=1, max_length=MAX_FOOD_NAME_LENGTH)
    grams: float | None = Field(default=None, ge=1, le=MAX_FOOD_GRAMS)
    kcal: float = Field(ge=0, le=30_000)
    protein_g: MacroGrams
    carbs_g: MacroGrams
    fat_g: MacroGrams
    source: Literal["barcode", "search", "ai", "manual"]
    barcode: str | None = Field(default=None, pattern=r"^[0-9]{8,14}$")
    brand: str | None = Field(default=None, max_length=200)
    kcal_per_100g: float | None = Field(default=None, ge=0, le=MAX_KCAL_PER_100G)
    protein_per_100g: MacroGramsPer100g | None = None
    carbs_per_100g: MacroGramsPer100g | None = None
    fat_per_100g: MacroGramsPer100g | None = None
    logged_at: DateTimeText | None = None
