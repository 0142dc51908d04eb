from roost.core.schemas import Schema


class MealItem(Schema):
    """One food. Energy and macronutrients are totals for `grams`."""

    name: str
    grams: int
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float


class MealEstimate(Schema):
    items: list[MealItem]
