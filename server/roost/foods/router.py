from typing import Annotated

from fastapi import APIRouter, Depends, Query

from roost.auth.dependencies import get_current_user
from roost.foods import service
from roost.foods.schemas import FoodResponse
from roost.http.dependencies import DatabaseSession

MAX_QUERY_LENGTH = 200

router = APIRouter(prefix="/food", tags=["food"], dependencies=[Depends(get_current_user)])


@router.get("/search")
async def search_foods(
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)], session: DatabaseSession
) -> list[FoodResponse]:
    """Return the foods that best match `q`, best first."""
    return [FoodResponse.from_food(food) for food in await service.search_foods(session, query)]


@router.get("/barcode/{code}")
async def get_food_by_barcode(code: str, session: DatabaseSession) -> FoodResponse:
    """Return the product with this EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14."""
    return FoodResponse.from_food(await service.get_product(session, code))
