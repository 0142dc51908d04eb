from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from roost.entitlements.dependencies import EntitledUser
from roost.http.dependencies import Context
from roost.meals import service
from roost.meals.photo import MAX_PHOTO_BYTES
from roost.meals.schemas import MealEstimate

MEAL_PATH = "/ai/meal"
MAX_TEXT_LENGTH = 2000
# The photo, plus the text and the multipart headers.
MAX_MEAL_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024

router = APIRouter(tags=["ai"])


@router.post(MEAL_PATH)
async def estimate_meal(
    user: EntitledUser,
    context: Context,
    photo: UploadFile | None = None,
    text: Annotated[str, Form(max_length=MAX_TEXT_LENGTH)] = "",
) -> MealEstimate:
    """Estimate the foods in a photo (JPEG, PNG, WebP or HEIC), a description or both."""
    photo_bytes = None if photo is None else await photo.read()
    return await service.estimate_meal(context, user.id, text, photo_bytes)
