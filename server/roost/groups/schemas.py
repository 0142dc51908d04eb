from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, ConfigDict, EmailStr, Field

from roost.auth.schemas import MAX_DISPLAY_NAME_LENGTH
from roost.core.schemas import Schema, collapse_whitespace
from roost.groups.codes import normalize_code
from roost.groups.models import Attendance
from roost.sync.records.base import DateTimeText, Rating
from roost.sync.records.readiness import Band
from roost.sync.records.rides import PlannedMin

SINGLE_LINE = BeforeValidator(
    lambda value: collapse_whitespace(value) if isinstance(value, str) else value
)


class RowSchema(Schema):
    """A response that is read from the attributes of a row or a mapped object."""

    model_config = ConfigDict(from_attributes=True)

    @classmethod
    def from_row(cls, row: object) -> Self:
        # Looking up each camelCase alias on a Row first would take five times as long.
        return cls.model_validate(row, by_alias=False, by_name=True)


class GroupRequest(Schema):
    name: Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]


class JoinRequest(Schema):
    code: Annotated[str, Field(max_length=40), AfterValidator(normalize_code)]


class InvitationRequest(Schema):
    email: EmailStr = Field(max_length=254)


class DisplayNameRequest(Schema):
    display_name: Annotated[
        str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE
    ]


class DisplayNameResponse(Schema):
    display_name: str | None


class GroupRideRequest(Schema):
    date_time: DateTimeText
    meet_point: Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
    planned_min: PlannedMin
    intensity: Rating


class AnswerRequest(Schema):
    attendance: Attendance


class AnswerResponse(RowSchema):
    user_id: UUID
    attendance: Attendance


class GroupRideResponse(RowSchema):
    id: UUID
    group_id: UUID
    date_time: str
    meet_point: str
    planned_min: int
    intensity: int
    created_by: UUID | None
    answers: list[AnswerResponse]


class GroupRideEvent(GroupRideResponse):
    is_cancelled: bool = False


class StatusRequest(Schema):
    """An omitted field keeps its value, and any other field is discarded."""

    band: Band | None = None
    last_workout_date: date | None = None


class StatusResponse(RowSchema):
    user_id: UUID
    band: Band | None
    last_workout_date: date | None
    updated_at: datetime | None


class StatusEvent(StatusResponse):
    group_id: UUID


class MemberResponse(StatusResponse):
    display_name: str | None


class GroupNameResponse(RowSchema):
    id: UUID
    name: str


class GroupResponse(GroupNameResponse):
    owner_id: UUID
    code: str | None = Field(description="Null unless the user is the owner.")
    members: list[MemberResponse]
    rides: list[GroupRideResponse]
    rides_since: datetime = Field(description="`rides` omits those that start before this time.")


class GroupEvent(Schema):
    group_id: UUID
