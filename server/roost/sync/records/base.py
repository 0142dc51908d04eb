from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from roost.core.schemas import Schema

DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]"
SECONDS_PATTERN = r"(:[0-5][0-9](\.[0-9]{1,9})?)?"


class RecordSchema(Schema):
    """Validates fields that are stored as sent, so it neither coerces nor ignores any."""

    model_config = ConfigDict(strict=True, extra="forbid", validate_by_name=False)


def _validate_date(text: str) -> str:
    date.fromisoformat(text)
    return text


def _validate_date_time(text: str) -> str:
    datetime.fromisoformat(text)
    return text


DateText = Annotated[str, Field(pattern=f"^{DATE_PATTERN}$"), AfterValidator(_validate_date)]
TimeText = Annotated[str, Field(pattern=f"^{TIME_PATTERN}$")]
DateTimeText = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}{SECONDS_PATTERN}(Z|[+-]{TIME_PATTERN})$"),
    AfterValidator(_validate_date_time),
]
Identifier = Annotated[str, Field(min_length=1, max_length=128)]
FormulaVersion = Annotated[
    int, Field(ge=1, le=1000, description="A mutation with a lower one is ignored. Absent means 1.")
]
Rating = Annotated[int, Field(ge=1, le=5)]
Effort = Annotated[int, Field(ge=1, le=10)]
