from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, model_validator

from roost.auth.schemas import MAX_DISPLAY_NAME_LENGTH
from roost.core.schemas import RowSchema, Schema, collapse_whitespace
from roost.groups.codes import normalize_code
from roost.groups.models import Attendance, GroupRide, RideChangeKind
from roost.sync.records.base import DateTimeText, Rating
from roost.sync.records.readiness import Band
from roost.sync.records.rides import PlannedMin

BAND_LIFETIME = timedelta(hours=24)
SINGLE_LINE = BeforeValidator(
    lambda value: collapse_whitespace(value) if isinstance(value, str) else value
)

DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE]
RidesSince = Annotated[datetime, Field(description="`rides` omits those that start earlier.")]
JoinCode = Annotated[str, Field(max_length=40), AfterValidator(normalize_code)]


class GroupRequest(Schema):
    name: Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]


class NewMemberRequest(Schema):
    display_name: DisplayName | None = Field(
        default=None, description="Becomes the user's name in all groups if the request succeeds."
    )


class GroupCreationRequest(GroupRequest, NewMemberRequest):
    pass


class JoinRequest(NewMemberRequest):
    code: JoinCode


class InvitationRequest(Schema):
    email: EmailStr = Field(max_length=254)


class DisplayNameRequest(Schema):
    display_name: DisplayName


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


class RideChange(RowSchema):
    """The previous values equal the current ones unless the ride was moved."""

    kind: RideChangeKind
    date_time: str
    meet_point: str
    previous_date_time: str
    previous_meet_point: str

    @classmethod
    def from_ride(
        cls, kind: RideChangeKind, ride: GroupRide, request: GroupRideRequest | None = None
    ) -> Self:
        """`request` holds the new values of a move that is not yet applied to `ride`."""
        return cls(
            kind=kind,
            date_time=(request or ride).date_time,
            meet_point=(request or ride).meet_point,
            previous_date_time=ride.date_time,
            previous_meet_point=ride.meet_point,
        )

    def get_latest_start(self) -> datetime:
        return max(map(datetime.fromisoformat, (self.date_time, self.previous_date_time)))


class RideNoticeResponse(RideChange):
    id: UUID
    ride_id: UUID
    group_id: UUID
    group_name: str


class StatusRequest(Schema):
    """An omitted field keeps its value, and any other field is discarded."""

    band: Band | None = None
    last_workout_date: date | None = None


class StatusResponse(RowSchema):
    user_id: UUID
    band: Band | None
    last_workout_date: date | None
    updated_at: datetime | None

    @model_validator(mode="after")
    def clear_expired_band(self) -> Self:
        if self.updated_at and datetime.now(UTC) - self.updated_at > BAND_LIFETIME:
            self.band = self.updated_at = None
        return self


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
    rides_since: RidesSince


class RideSummaryResponse(RowSchema):
    id: UUID
    date_time: str
    planned_min: int
    meet_point: str | None = Field(description="Null unless the user is going.")


class GroupScheduleResponse(GroupNameResponse):
    rides: list[RideSummaryResponse]
    rides_since: RidesSince


class GroupEvent(Schema):
    group_id: UUID
