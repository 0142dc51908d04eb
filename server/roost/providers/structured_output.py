"""Validation, the single retry and the deadline of a language model call."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import replace
from typing import Any, Self, TypeVar

from pydantic import ConfigDict, ValidationError

from roost.core.errors import ValidationFailedError
from roost.core.scheduling import release_request_permits
from roost.core.schemas import Schema
from roost.providers.language_model import (
    InvalidModelOutputError,
    LanguageModel,
    ModelTimeoutError,
    Prompt,
)

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


def _make_schema_strict(schema: dict[str, Any]) -> None:
    schema["additionalProperties"] = False
    schema["required"] = list(schema["properties"])
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


class ModelOutput(Schema):
    """The base of what a model returns. Its JSON schema suits strict structured output.

    Subclasses declare no field bounds, because some vendors reject those keywords.
    """

    model_config = ConfigDict(json_schema_extra=_make_schema_strict)

    @classmethod
    def parse_output(cls, output_json: str) -> Self:
        try:
            return cls.model_validate_json(output_json)
        except ValidationError as error:
            reason = ValidationFailedError.from_pydantic_errors(error.errors()).message
            raise InvalidModelOutputError(reason) from error


async def generate_valid_output(
    model: LanguageModel,
    prompt: Prompt,
    convert_output: Callable[[str], ResultT],
    timeout_seconds: float,
) -> ResultT:
    """Return the converted output, retrying once after an `InvalidModelOutputError`.

    `timeout_seconds` covers both attempts together.
    """
    await release_request_permits()
    try:
        async with asyncio.timeout(timeout_seconds):
            try:
                return convert_output(await model.generate_json(prompt))
            except InvalidModelOutputError as error:
                logger.warning("Retrying after invalid model output: %s", error.message)
                instructions = f"{prompt.instructions}\nThe previous answer was rejected: {error}"
            retry_prompt = replace(prompt, instructions=instructions)
            return convert_output(await model.generate_json(retry_prompt))
    except TimeoutError as error:
        raise ModelTimeoutError(f"The language model took over {timeout_seconds:g} s") from error
