import pytest
from pydantic import ValidationError

from roost.core.schemas import Schema


class Sample(Schema):
    text: str = ""
    texts: list[str] = []  # noqa: RUF012
    number: float = 0


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "a\0"},
        {"text": "\ud83d"},
        {"texts": ["a\0"]},
        {"number": float("nan")},
        {"number": float("inf")},
    ],
)
def test_schema_rejects_an_unstorable_value(fields):
    with pytest.raises(ValidationError):
        Sample(**fields)
