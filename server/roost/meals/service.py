from http import HTTPStatus
from uuid import UUID

from roost.consent.service import ConsentRequiredError, has_consent
from roost.context import AppContext
from roost.core.errors import AppError, ValidationFailedError
from roost.meals.model_output import convert_meal_output
from roost.meals.photo import prepare_photo
from roost.meals.prompt import create_meal_prompt
from roost.meals.schemas import MealEstimate
from roost.providers.structured_output import generate_valid_output


class ModelNotConfiguredError(AppError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "model_not_configured"


class NoFoodFoundError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_food_found"


async def estimate_meal(
    context: AppContext, user_id: UUID, text: str, photo: bytes | None
) -> MealEstimate:
    description = text.strip() or None
    if description is None and photo is None:
        raise ValidationFailedError("At least one of photo and text is required")
    model = context.providers.language_model
    if model is None:
        raise ModelNotConfiguredError("LANGUAGE_MODEL_URL is not set")
    if not await has_consent(context, user_id):
        raise ConsentRequiredError(f"User {user_id} has not consented; see PUT /ai/consent")
    settings = context.settings
    await context.rate_limiter.enforce_limit(settings.meal_rate_limit, scope="meal", key=user_id)

    jpeg_image = None if photo is None else await prepare_photo(photo)
    items = await generate_valid_output(
        model,
        create_meal_prompt(description, jpeg_image),
        convert_meal_output,
        settings.language_model_timeout_seconds,
    )
    if not items:
        raise NoFoodFoundError("The language model found no food in photo or text")
    return MealEstimate(items=items)
