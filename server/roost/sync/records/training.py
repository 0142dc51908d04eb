from typing import Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, Identifier, RecordSchema

PlanSource = Literal["ai", "template"]
SessionKind = Literal["strength", "cardio", "mobility", "rest", "ride"]


class Plan(RecordSchema):
    created_at: DateTimeText
    week_start: DateText
    status: Literal["active", "superseded"]
    end_date: DateText | None = None
    race_id: Identifier | None = None
    source: PlanSource | None = None


class Exercise(RecordSchema):
    exercise_id: Identifier
    sets: int = Field(ge=1, le=50)
    reps: int | None = Field(default=None, ge=1, le=500)
    seconds: int | None = Field(default=None, ge=1, le=14_400)
    rest_sec: int = Field(ge=0, le=3600)


class Session(RecordSchema):
    date: DateText
    plan_id: Identifier
    kind: SessionKind
    taper: bool
    status: Literal["planned", "done", "skipped"]
    exercises: list[Exercise] = Field(max_length=30)
