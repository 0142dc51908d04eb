from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import RecordSchema
from roost.sync.records.food import FoodName

UnitGrams = Annotated[float, Field(ge=0, le=150)]
# Computed from any number of units, so these bounds only exclude corrupt values.
PackAmount = Annotated[float, Field(ge=0, le=1_000_000)]


class FuelProduct(RecordSchema):
    """A product that the rider packs. Its amounts are those of one scoop, gel, bar or piece."""

    kind: Literal["mix", "gel", "bar", "tablet", "food"]
    name: FoodName | None = None
    carbs_g: UnitGrams
    protein_g: UnitGrams | None = None
    fat_g: UnitGrams | None = None
    sodium_mg: float | None = Field(default=None, ge=0, le=2000)
    potassium_mg: float | None = Field(default=None, ge=0, le=2000)
    magnesium_mg: float | None = Field(default=None, ge=0, le=350)
    is_excluded: bool | None = None


class RidePack(RecordSchema):
    """The totals of a ride's pack list and of the pit time before it, when first logged."""

    fluid_ml: PackAmount
    carbs_g: PackAmount
    protein_g: PackAmount
    fat_g: PackAmount
    planned_carbs_g_per_hour: PackAmount
    planned_fluid_ml_per_hour: PackAmount
    pit_min: PackAmount | None = None
