from typing import Literal

from pydantic import Field

from roost.core.schemas import is_none
from roost.sync.records.base import DateText, DateTimeText, Identifier, RecordSchema
from roost.sync.records.events import RacePriority
from roost.sync.records.profile import Discipline, Equipment, Skill, TrainDaysPerWeek, WeekdayKind
from roost.sync.records.ride_sessions import RideSession
from roost.sync.records.season_types import InjuredArea, Phase

PlanSource = Literal["ai", "template"]
SessionKind = Literal["strength", "cardio", "mobility", "rest", "ride"]
SessionFocus = Literal[
    "full_body",
    "legs_and_grip",
    "upper_body_and_core",
    "power",
    "balance_and_core",
    "steady_endurance",
    "intervals",
    "race_simulation",
    "race_openers",
    "hips_and_forearms",
    "back_and_shoulders",
]
RestRecommendation = Literal[
    "sleep_and_nutrition", "easy_walk", "light_stretching", "race_preparation", "race_recovery"
]
RestReason = Literal[
    "head_injury", "injury", "race_recovery", "race_preparation", "consecutive_days", "weekly_limit"
]
ExerciseBlock = Literal["warm_up", "main", "cool_down"]
VolumeReductionPct = Literal[0, 40, 60]


class PlanSettings(RecordSchema):
    """The profile fields that a plan was generated from."""

    discipline: Discipline
    skill: Skill
    train_days_per_week: TrainDaysPerWeek
    equipment: list[Equipment] = Field(max_length=20)
    weekday_kinds: list[WeekdayKind] | None = Field(default=None, max_length=7)


class PlanPhase(RecordSchema):
    """The phase and step of a week at the time that a plan was generated for it."""

    start_date: DateText
    phase: Phase
    progression_index: int = Field(ge=0)
    is_deload: bool


class PlanRace(RecordSchema):
    """A race that a plan was generated for, with its priority at that time."""

    ride_id: Identifier
    priority: RacePriority | None = None


class Plan(RecordSchema):
    created_at: DateTimeText
    week_start: DateText
    status: Literal["active", "superseded"]
    end_date: DateText | None = None
    race_id: Identifier | None = None
    source: PlanSource | None = None
    settings: PlanSettings | None = None
    race_dates: list[DateText] | None = Field(default=None, max_length=31)
    races: list[PlanRace] | None = Field(default=None, max_length=1000)
    phases: list[PlanPhase] | None = Field(default=None, max_length=2)
    injured_areas: list[InjuredArea] | None = Field(default=None, max_length=20)
    longest_recent_ride_min: int | None = Field(
        default=None, ge=0, description="What its long ride was sized from, or 0 without a ride."
    )


class Exercise(RecordSchema):
    exercise_id: Identifier
    sets: int = Field(ge=1, le=50)
    reps: int | None = Field(default=None, ge=1, le=500, exclude_if=is_none)
    seconds: int | None = Field(default=None, ge=1, le=14_400, exclude_if=is_none)
    rest_sec: int = Field(ge=0, le=3600)
    block: ExerciseBlock | None = None


class PlannedSession(RecordSchema):
    """One day of a generated plan. Its null fields clear those of the session that it replaces."""

    date: DateText
    kind: SessionKind
    taper: bool
    exercises: list[Exercise] = Field(max_length=30)
    focus: SessionFocus | None = None
    volume_reduction_pct: VolumeReductionPct | None = None
    rest_recommendation: RestRecommendation | None = None
    rest_reason: RestReason | None = Field(
        default=None, description="Why a day that the rider chose for training stays free."
    )
    is_deload: bool | None = None
    ride_session: RideSession | None = None


class Session(PlannedSession):
    plan_id: Identifier
    status: Literal["planned", "done", "skipped"]
    is_lighter: bool | None = None
    is_replaced: bool | None = None
    is_edited: bool | None = Field(
        default=None, description="The rider changed its exercises, or moved a workout in or out."
    )
    move_origin_id: Identifier | None = Field(
        default=None, description="Equal on the sessions that two phones moved one workout to."
    )
    moved_at: DateTimeText | None = None
    # Format 1 recorded a finished workout here, with the status "done".
    duration_min: int | None = Field(default=None, ge=1)
    completed_set_count: int | None = Field(default=None, ge=1)
