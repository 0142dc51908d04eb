import datetime

from pydantic import Field, field_validator

from roost.core.schemas import Schema, is_none
from roost.sync.records.events import RacePriority
from roost.sync.records.profile import Discipline, Equipment, Skill, TrainDaysPerWeek
from roost.sync.records.rides import PlannedMin, RideType
from roost.sync.records.training import PlannedSession, PlanSource, SessionKind

MIN_START_YEAR = 2000
MAX_START_YEAR = 2999


class PlanRide(Schema):
    date: datetime.date
    type: RideType
    priority: RacePriority | None = Field(
        default=None, exclude_if=is_none, description="An unmarked race tapers like a primary one."
    )
    planned_min: PlannedMin | None = Field(
        default=None, exclude_if=is_none, description="The actual duration, once it is logged."
    )


class RecordedDay(Schema):
    """What the rider did on a day. A skipped session is `rest`."""

    date: datetime.date
    kind: SessionKind


class PlanRequest(Schema):
    start_date: datetime.date
    discipline: Discipline
    skill: Skill
    train_days_per_week: TrainDaysPerWeek
    rides: list[PlanRide] = Field(
        max_length=1000,
        description="Rides from ten days before startDate on, and races after the plan's end.",
    )
    equipment: list[Equipment] = Field(default_factory=list, max_length=20)
    previous_days: list[RecordedDay] = Field(
        default_factory=list, max_length=7, description="The three days before startDate."
    )
    kept_days: list[RecordedDay] = Field(
        default_factory=list,
        max_length=14,
        description="Days from startDate on that are already done or skipped. They count towards "
        "the limits, and the response has no session for them.",
    )

    @field_validator("start_date")
    @classmethod
    def validate_start_date(cls, start_date: datetime.date) -> datetime.date:
        if not MIN_START_YEAR <= start_date.year <= MAX_START_YEAR:
            raise ValueError(f"the year must be from {MIN_START_YEAR} to {MAX_START_YEAR}")
        return start_date


class PlanResponse(Schema):
    source: PlanSource
    sessions: list[PlannedSession]
