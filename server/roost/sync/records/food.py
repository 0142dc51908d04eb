from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, FormulaVersion, Identifier, RecordSchema
from roost.sync.records.profile import ExpenditureKcal, WeeklyRateKg, WeightKg

MAX_FOOD_NAME_LENGTH = 200
MAX_FOOD_GRAMS = 3000
MAX_KCAL_PER_100G = 1000

# Computed from any number of rides, so these bounds only exclude corrupt values.
TargetAmount = Annotated[int, Field(ge=0, le=1_000_000)]
TargetComponentKcal = Annotated[float, Field(ge=-1_000_000, le=1_000_000)]
MacroGrams = Annotated[float, Field(ge=0, le=MAX_FOOD_GRAMS)]
MacroGramsPer100g = Annotated[float, Field(ge=0, le=100)]
KcalPer100g = Annotated[float, Field(ge=0, le=MAX_KCAL_PER_100G)]
FoodGrams = Annotated[float, Field(ge=1, le=MAX_FOOD_GRAMS)]
FoodName = Annotated[str, Field(min_length=1, max_length=MAX_FOOD_NAME_LENGTH)]
Barcode = Annotated[str, Field(pattern=r"^[0-9]{8,14}$")]
EntrySource = Literal["barcode", "search", "ai", "manual"]
GoalPause = Literal["underage", "underweight", "reached", "illness", "race"]
AmountUnit = Literal["serving", "oz", "ml", "fl_oz"]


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
    goal_pause: GoalPause | None = Field(
        default=None, description="Why `goalKcal` and `adjustmentKcal` are 0 despite the goal."
    )
    adjustment_kcal: TargetComponentKcal | None = None
    weekly_rate_kg: WeeklyRateKg | None = None
    expenditure_kcal: ExpenditureKcal | None = None
    carb_load_kcal: TargetComponentKcal | None = Field(
        default=None, description="Positive on the day before a race, and negative on its day."
    )
    formula_version: FormulaVersion | None = None


class WeightEntry(RecordSchema):
    date: DateText
    kg: WeightKg


class FoodEntry(RecordSchema):
    date: DateText
    meal: Literal["breakfast", "lunch", "dinner", "snack"]
    name: FoodName
    grams: FoodGrams | None = None
    portion_label: FoodName | None = None
    kcal: float = Field(ge=0, le=30_000)
    protein_g: MacroGrams
    carbs_g: MacroGrams
    fat_g: MacroGrams
    source: EntrySource
    barcode: Barcode | None = None
    brand: FoodName | None = None
    kcal_per_100g: KcalPer100g | None = None
    protein_per_100g: MacroGramsPer100g | None = None
    carbs_per_100g: MacroGramsPer100g | None = None
    fat_per_100g: MacroGramsPer100g | None = None
    amount_unit: AmountUnit | None = Field(default=None, description="Absent for grams.")
    grams_per_ml: float | None = Field(default=None, ge=0.01, le=10)
    water_ml_per_100g: float | None = Field(default=None, ge=0, le=10_000)
    recipe_id: Identifier | None = None
    logged_at: DateTimeText | None = None


class SavedPortion(RecordSchema):
    label: FoodName
    grams: FoodGrams


class FoodValues(RecordSchema):
    name: FoodName
    source: EntrySource
    kcal_per_100g: KcalPer100g
    protein_per_100g: MacroGramsPer100g
    carbs_per_100g: MacroGramsPer100g
    fat_per_100g: MacroGramsPer100g
    portions: list[SavedPortion] = Field(max_length=10)
    barcode: Barcode | None = None
    brand: FoodName | None = None
    dataset: Identifier | None = Field(default=None, description="`source` of the food response.")
    is_drink: bool | None = Field(default=None, description="Overrides the app's detection.")


class SavedFood(FoodValues):
    """A distinct food that the rider has logged or marked as a favourite."""

    date: DateText = Field(description="The day of the last use, which selects the phone's shard.")
    last_grams: FoodGrams | None = None
    amount_unit: AmountUnit | None = None
    is_favorite: bool | None = None


class Ingredient(FoodValues):
    grams: FoodGrams


class Recipe(RecordSchema):
    name: FoodName
    serving_count: int = Field(ge=1, le=50)
    ingredients: list[Ingredient] = Field(min_length=1, max_length=40)
    edit_date: DateText
