"""A stand-in for the language model. The `X-Dev-Model-Mode` request header sets its behaviour."""

import asyncio
import json
from contextvars import ContextVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.fake_meals import estimate_fake_meal
from dev.fake_plans import create_fake_plan_json
from roost.core.errors import ValidationFailedError
from roost.meals.model_output import MealOutput
from roost.providers.language_model import (
    ModelRefusedError,
    ModelTimeoutError,
    ModelUnavailableError,
    Prompt,
)

MODE_HEADER = "X-Dev-Model-Mode"
# Long enough to see the progress state and cancel, without waiting for the real deadline.
SLOW_MODE_SECONDS = 15

_request_mode: ContextVar[str] = ContextVar("fake_model_mode", default="normal")


class FakeModelModeMiddleware:
    """Scopes the mode to one request, so that concurrent clients do not affect each other."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            _request_mode.set(Headers(scope=scope).get(MODE_HEADER, "normal"))
        await self._app(scope, receive, send)


class FakeLanguageModel:
    async def generate_json(self, prompt: Prompt) -> str:
        is_meal = prompt.output_type is MealOutput
        match _request_mode.get():
            case "no_food" if is_meal:
                return MealOutput(items=[]).model_dump_json()
            case "normal" | "no_food":
                return _create_meal_json(prompt) if is_meal else create_fake_plan_json(prompt)
            case "invalid":
                return "Here is what you asked for: {"
            case "slow":
                await asyncio.sleep(SLOW_MODE_SECONDS)
                raise ModelTimeoutError(f"The fake model timed out after {SLOW_MODE_SECONDS} s")
            case "refusing":
                raise ModelRefusedError("The fake model refused the request")
            case "unavailable":
                raise ModelUnavailableError("The fake model is unavailable")
            case mode:
                raise ValidationFailedError(f"{MODE_HEADER} has the unknown value {mode!r}")


def _create_meal_json(prompt: Prompt) -> str:
    description = json.loads(prompt.input_json)["description"] or ""
    return MealOutput(items=estimate_fake_meal(description)).model_dump_json()
