import re
from typing import Self

from pydantic import BaseModel, ConfigDict, field_validator

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1


def convert_to_camel_case(name: str) -> str:
    """Map `kcal_per_100g` to `kcalPer100g`, where pydantic's `to_camel` gives `kcalPer100G`."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def is_none(value: object) -> bool:
    """For `Field(exclude_if=...)`, which then omits the key instead of writing null."""
    return value is None


def is_empty(value: object) -> bool:
    return not value


def _reject_unstorable_text(value: object) -> None:
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    if isinstance(value, list):
        for item in value:
            _reject_unstorable_text(item)


class CamelCaseModel(BaseModel):
    """Snake_case in Python and camelCase in JSON, with finite floats."""

    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class Schema(CamelCaseModel):
    """The base of request and response bodies. Its strings are safe to store in PostgreSQL."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        _reject_unstorable_text(value)
        return value


class RowSchema(Schema):
    """A response that is read from the attributes of a row or a mapped object."""

    model_config = ConfigDict(from_attributes=True)

    @classmethod
    def from_row(cls, row: object) -> Self:
        # Looking up each camelCase alias on a Row first would take five times as long.
        return cls.model_validate(row, by_alias=False, by_name=True)
