from typing import Annotated, Self

from pydantic import Field

from roost.core.schemas import CamelCaseModel, is_none
from roost.foods.models import FoodRow, FoodSource, SearchTier

OptionalText = Annotated[str | None, Field(exclude_if=is_none)]


class FoodPortion(CamelCaseModel):
    label: str
    grams: float


class FoodResponse(CamelCaseModel):
    name: str
    kcal_per_100g: float
    protein_per_100g: float
    carbs_per_100g: float
    fat_per_100g: float
    brand: OptionalText = None
    barcode: OptionalText = Field(default=None, description="The GTIN-14 of a product.")
    source: FoodSource
    portions: list[FoodPortion] = Field(description="The usual portion first. May be empty.")

    @classmethod
    def from_food(cls, food: FoodRow) -> Self:
        return cls(
            name=food.name,
            kcal_per_100g=food.kcal,
            protein_per_100g=food.protein_g,
            carbs_per_100g=food.carbs_g,
            fat_per_100g=food.fat_g,
            brand=food.brand or None,
            barcode=None if food.tier == SearchTier.GENERIC else food.code,
            source=FoodSource(food.source),
            portions=[
                FoodPortion(label=label, grams=grams)
                for label, grams in food.grams_by_portion.items()
            ],
        )
