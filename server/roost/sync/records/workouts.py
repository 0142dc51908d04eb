from typing import Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, Effort, Identifier, RecordSchema
from roost.sync.records.training import Exercise, SessionFocus, VolumeReductionPct

Activity = Literal["run", "bicycle", "walk", "swim", "gym", "stretching", "other"]


class WorkoutExercise(Exercise):
    """An exercise as prescribed. `key` is unique in its workout, and its sets refer to it."""

    key: Identifier
    is_skipped: bool | None = None


class PerformedWorkout(RecordSchema):
    """Training that the rider started or did, whatever later becomes of the plan."""

    date: DateText
    kind: Literal["strength", "cardio", "mobility"]
    status: Literal["started", "done"]
    exercises: list[WorkoutExercise] = Field(max_length=30)
    focus: SessionFocus | None = None
    activity: Activity | None = None
    started_at: DateTimeText | None = None
    duration_min: int | None = Field(default=None, ge=1, le=1440)
    effort: Effort | None = None
    is_lighter: bool | None = None
    is_deload: bool | None = None
    taper: bool | None = None
    volume_reduction_pct: VolumeReductionPct | None = None


class WorkoutSet(RecordSchema):
    """One performed set. `load_kg` is a whole barbell, or one dumbbell of a pair.

    `target_length` is the reps or seconds that the rider was asked for.
    """

    date: DateText
    workout_id: Identifier
    exercise_key: Identifier
    exercise_id: Identifier
    number: int = Field(ge=1)
    load_kg: float | None = Field(default=None, ge=0.5, le=500)
    reps: int | None = Field(default=None, ge=1, le=500)
    seconds: int | None = Field(default=None, ge=1, le=14_400)
    target_length: int | None = Field(default=None, ge=1)
    is_hard: bool | None = None
