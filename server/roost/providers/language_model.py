"""The language model interface, and its client for the OpenAI-compatible protocol."""

import base64
from contextlib import AsyncExitStack
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus
from typing import Any, Protocol

import httpx
from pydantic import BaseModel, Field, ValidationError

from roost.core.errors import AppError
from roost.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
MAX_CONNECTION_COUNT = 200
# Includes reasoning tokens, so it is several times the length of a plan.
MAX_COMPLETION_TOKENS = 12_000


class ModelUnavailableError(AppError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "model_unavailable"


class ModelTimeoutError(AppError):
    status_code = HTTPStatus.GATEWAY_TIMEOUT
    code = "model_timeout"


class ModelRefusedError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "model_refused"


class InvalidModelOutputError(AppError):
    """Its message is logged and sent to the model with the retry, so it quotes no output."""

    status_code = HTTPStatus.BAD_GATEWAY
    code = "model_output_invalid"


@dataclass(frozen=True, kw_only=True)
class Prompt:
    """Anything that comes from a rider belongs in `input_json`, never in `instructions`."""

    instructions: str
    input_json: str
    output_type: type[BaseModel]
    jpeg_image: bytes | None = None


class LanguageModel(Protocol):
    async def generate_json(self, prompt: Prompt) -> str:
        """Return unvalidated output, or raise one of this module's errors."""


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _ChatCompletion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@cache
def _create_json_schema(output_type: type[BaseModel]) -> dict[str, Any]:
    return output_type.model_json_schema()


class ChatCompletionsClient:
    def __init__(self, http_client: httpx.AsyncClient, model_name: str) -> None:
        self._http_client = http_client
        self._model_name = model_name

    async def generate_json(self, prompt: Prompt) -> str:
        choice = (await self._fetch_completion(prompt)).choices[0]
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise ModelRefusedError(f"The model refused; finish_reason is {choice.finish_reason}")
        if choice.finish_reason == "length":
            raise InvalidModelOutputError(
                f"The output was truncated at {MAX_COMPLETION_TOKENS} tokens"
            )
        return choice.message.content or ""

    async def _fetch_completion(self, prompt: Prompt) -> _ChatCompletion:
        body = self._create_request_body(prompt)
        try:
            response = await self._http_client.post("chat/completions", json=body)
        except httpx.RequestError as error:
            raise ModelUnavailableError(
                f"POST chat/completions failed with {type(error).__name__}"
            ) from error
        if not response.is_success:
            raise ModelUnavailableError(f"The language model returned HTTP {response.status_code}")
        try:
            return _ChatCompletion.model_validate_json(response.content)
        except ValidationError as error:
            raise ModelUnavailableError("POST chat/completions returned an invalid body") from error

    def _create_request_body(self, prompt: Prompt) -> dict[str, Any]:
        user_content: list[dict[str, Any]] = [{"type": "text", "text": prompt.input_json}]
        if prompt.jpeg_image is not None:
            image_url = f"data:image/jpeg;base64,{base64.b64encode(prompt.jpeg_image).decode()}"
            user_content.append({"type": "image_url", "image_url": {"url": image_url}})
        return {
            "model": self._model_name,
            "max_completion_tokens": MAX_COMPLETION_TOKENS,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": user_content},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": prompt.output_type.__name__,
                    "strict": True,
                    "schema": _create_json_schema(prompt.output_type),
                },
            },
        }


def create_language_model(settings: Settings, exit_stack: AsyncExitStack) -> LanguageModel | None:
    """Return the configured client, which `exit_stack` closes, or None when there is none."""
    if settings.language_model_url is None:
        return None
    api_key = settings.language_model_api_key
    http_client = httpx.AsyncClient(
        base_url=str(settings.language_model_url),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        # `generate_valid_output` sets one deadline for all attempts, in place of a read timeout.
        timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT),
    )
    exit_stack.push_async_callback(http_client.aclose)
    return ChatCompletionsClient(http_client, settings.language_model_name)
