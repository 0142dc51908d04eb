import re
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, field_validator

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

ValueT = TypeVar("ValueT")


def convert_to_camel_case(name: str) -> str:
    """Map `kcal_per_100g` to `kcalPer100g`, where pydantic's `to_camel` gives `kcalPer100G`."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def reject_unstorable_text(value: ValueT) -> ValueT:
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    if isinstance(value, list):
        for item in value:
            reject_unstorable_text(item)
    return value


# For path, query and form parameters. The fields of a `Schema` are checked without it.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]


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
        return reject_unstorable_text(value)
