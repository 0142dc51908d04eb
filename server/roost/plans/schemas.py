import datetime
from typing import Literal

from pydantic import Field, ValidationInfo, field_validator

from roost.core.schemas import Schema
from roost.plans.dates import DAYS_PER_WEEK
from roost.sync.records.base import Identifier
from roost.sync.records.events import RacePriority
from roost.sync.records.profile import Discipline, Equipment, Skill, TrainDaysPerWeek
from roost.sync.records.rides import PlannedMin, RideType
from roost.sync.records.season_types import InjuredArea, Phase, Weekday
from roost.sync.records.training import (
    PlannedSession,
    PlanSource,
    SessionFocus,
    SessionKind,
    VolumeReductionPct,
)

MIN_START_YEAR = 2000
MAX_START_YEAR = 2999


class PlanRide(Schema):
    date: datetime.date
    type: RideType
    priority: RacePriority | None = Field(
        default=None, description="An unmarked race tapers like a primary one."
    )
    planned_min: PlannedMin | None = Field(
        default=None, description="The actual duration, once it is logged."
    )


class RecordedDay(Schema):
    """What the rider did on a day."""

    date: datetime.date
    kind: SessionKind


class WorkoutSummary(Schema):
    date: datetime.date
    kind: SessionKind
    focus: SessionFocus | None = None
    exercise_ids: list[Identifier] = Field(default_factory=list, max_length=60)


class KeptWorkout(WorkoutSummary):
    volume_reduction_pct: VolumeReductionPct | None = None


class PlanWeek(Schema):
    start_date: datetime.date = Field(description="The first of its seven days, a Monday.")
    phase: Phase
    progression_index: int = Field(ge=0, le=520, description="The step within the phase.")
    is_deload: bool

    @property
    def is_peaking(self) -> bool:
        return self.phase in ("peak", "race")


class GoalRace(Schema):
    longest_day_min: PlannedMin
    moto_min: PlannedMin | None = Field(default=None, description="Its longest single race.")


class PlanRequest(Schema):
    start_date: datetime.date
    end_date: datetime.date | None = Field(
        default=None, description="The last day of a plan that is shorter than a week."
    )
    discipline: Discipline
    skill: Skill
    train_days_per_week: TrainDaysPerWeek
    rides: list[PlanRide] = Field(
        max_length=1000,
        description="Rides from ten days before startDate on, and races after the plan's end.",
    )
    equipment: list[Equipment] = Field(default_factory=list, max_length=20)
    previous_days: list[RecordedDay] = Field(
        default_factory=list, max_length=7, description="The six days before startDate."
    )
    kept_days: list[RecordedDay] = Field(
        default_factory=list,
        max_length=14,
        description="Days from startDate on that are done or must stay free. They count towards "
        "the limits, and the response has no session for them.",
    )
    kept_workouts: list[KeptWorkout] = Field(
        default_factory=list,
        max_length=14,
        description="Unfinished workouts from startDate on that the rider skipped, started, edited "
        "or moved. The response has a session for such a date only if its workout breaks a rule.",
    )
    recent_workouts: list[WorkoutSummary] = Field(
        default_factory=list,
        max_length=60,
        description="Workouts done in the last 28 days, and those still planned before startDate.",
    )
    weeks: list[PlanWeek] = Field(
        default_factory=list,
        max_length=60,
        description="A day in none of these weeks is planned as the first step of `build`.",
    )
    workout_weekdays: list[Weekday] | None = Field(
        default=None, max_length=7, description="Replaces trainDaysPerWeek, also when empty."
    )
    ride_weekdays: list[Weekday] = Field(default_factory=list, max_length=7)
    injured_areas: list[InjuredArea] = Field(default_factory=list, max_length=20)
    is_minor: bool | None = Field(default=None, description="Whether the rider is under 18.")
    longest_recent_ride_min: PlannedMin | None = Field(
        default=None, description="The longest ride completed in the last 28 days."
    )
    goal_race: GoalRace | None = Field(default=None, description="The next primary race.")
    source: Literal["template"] | None = Field(
        default=None, description="Requests the template, which the model's limit does not refuse."
    )

    @field_validator("start_date")
    @classmethod
    def validate_start_date(cls, start_date: datetime.date) -> datetime.date:
        if not MIN_START_YEAR <= start_date.year <= MAX_START_YEAR:
            raise ValueError(f"the year must be from {MIN_START_YEAR} to {MAX_START_YEAR}")
        return start_date

    @field_validator("end_date")
    @classmethod
    def validate_end_date(
        cls, end_date: datetime.date | None, info: ValidationInfo
    ) -> datetime.date | None:
        start_date = info.data.get("start_date")
        if end_date and start_date and not 0 <= (end_date - start_date).days < DAYS_PER_WEEK:
            raise ValueError("endDate must be from startDate to six days after it")
        return end_date

    def get_week(self, day: datetime.date) -> PlanWeek:
        for week in self.weeks:
            if 0 <= (day - week.start_date).days < DAYS_PER_WEEK:
                return week
        return PlanWeek(start_date=day, phase="build", progression_index=0, is_deload=False)


class PlanResponse(Schema):
    source: PlanSource
    sessions: list[PlannedSession]
