from enum import IntEnum

from pydantic import StrictBool

from roost.core.schemas import Schema


class DisclosureVersion(IntEnum):
    """The consent text that the rider saw. Version 2 adds the season and recent workouts."""

    INITIAL = 1
    SEASON = 2


class ConsentRequest(Schema):
    is_granted: StrictBool
    disclosure_version: DisclosureVersion = DisclosureVersion.INITIAL


class ConsentResponse(Schema):
    is_granted: bool
    processor_name: str | None
