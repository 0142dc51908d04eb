from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, FormulaVersion, Rating, RecordSchema

Slot = Literal["morning", "evening"]
Band = Literal["push", "steady", "back_off"]
SleepHours = Annotated[float, Field(ge=0, le=16)]
RestingHr = Annotated[int, Field(ge=25, le=150)]
HrvMs = Annotated[float, Field(ge=1, le=500)]
SubScore = Annotated[float, Field(ge=0, le=100)]


class CheckIn(RecordSchema):
    date: DateText
    slot: Slot
    source: Literal["manual", "health"]
    sleep_hours: SleepHours | None = None
    suggested_sleep_hours: SleepHours | None = None
    sleep_quality: Rating | None = None
    soreness: Rating | None = None
    is_ill: bool | None = None
    resting_hr: RestingHr | None = None
    hrv_ms: HrvMs | None = None
    water_ml: float | None = Field(default=None, ge=0, le=15_000)
    water_typed_at: DateTimeText | None = None
    logged_water_ml: float | None = Field(default=None, ge=0, le=1_000_000)
    health_sleep_hours: SleepHours | None = None
    health_resting_hr: RestingHr | None = None
    health_hrv_ms: HrvMs | None = None
    health_hrv_method: Literal["sdnn", "rmssd"] | None = None


class Drink(RecordSchema):
    date: DateText
    volume_ml: float = Field(ge=1, le=15_000)
    logged_at: DateTimeText | None = None


class Score(RecordSchema):
    date: DateText
    slot: Slot
    total: int = Field(ge=0, le=100)
    band: Band
    sleep: SubScore | None = None
    recovery: SubScore | None = None
    hydration: SubScore | None = None
    nutrition: SubScore | None = None
    is_partial: bool | None = None
    formula_version: FormulaVersion | None = None
