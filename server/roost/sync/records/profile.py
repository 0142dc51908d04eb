from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, RecordSchema, TimeText

Discipline = Literal["hard_enduro", "enduro", "cross_country", "motocross"]
Skill = Literal["novice", "intermediate", "expert", "pro"]
Equipment = Literal[
    "dumbbell",
    "kettlebell",
    "barbell",
    "sandbag",
    "band",
    "pull_up_bar",
    "bench",
    "rower",
    "exercise_bike",
]
WeekdayKind = Literal["workout", "ride", "off"]
WeightKg = Annotated[float, Field(ge=35, le=200)]
SweatRateLph = Annotated[float, Field(ge=0.3, le=3.0)]
TrainDaysPerWeek = Annotated[int, Field(ge=2, le=6)]
WeeklyRateKg = Annotated[float, Field(ge=0.05, le=1.5)]
ExpenditureKcal = Annotated[int, Field(ge=1, le=10_000)]


class WeightGoal(RecordSchema):
    goal: Literal["lose", "gain"] = Field(description="Applies while the profile has this goal.")
    kg: WeightKg | None = None
    date: DateText | None = Field(default=None, description="The day on which `kg` was chosen.")
    weekly_rate_kg: WeeklyRateKg | None = None


class AcceptedExpenditure(RecordSchema):
    """The measured expenditure on the day that the rider chose it for their targets."""

    date: DateText
    kcal: ExpenditureKcal


class Profile(RecordSchema):
    discipline: Discipline
    skill: Skill
    weight_kg: WeightKg
    height_cm: float = Field(ge=120, le=230)
    age: int = Field(ge=13, le=90)
    sex: Literal["male", "female"]
    goal: Literal["lose", "maintain", "gain"]
    sweat_rate_lph: SweatRateLph
    train_days_per_week: TrainDaysPerWeek
    morning_time: TimeText
    evening_time: TimeText
    unit_system: Literal["metric", "imperial"] | None = None
    body_start_date: DateText | None = None
    goal_start_date: DateText | None = None
    energy_start_date: DateText | None = None
    typed_weight_kg: WeightKg | None = Field(
        default=None, description="The weight last typed in the profile, if `weightKg` differs."
    )
    weight_goal: WeightGoal | None = None
    accepted_expenditure: AcceptedExpenditure | None = None
    equipment: list[Equipment] | None = Field(default=None, max_length=20)
    weekday_kinds: list[WeekdayKind] | None = Field(
        default=None, min_length=7, max_length=7, description="Monday to Sunday."
    )
    pack_size_ml: float | None = Field(default=None, ge=250, le=10_000)
    measured_sweat_rate_lph: SweatRateLph | None = Field(
        default=None, description="`sweatRateLph` counts as measured while it equals this value."
    )
    sweat_sodium_mg_per_l: int | None = Field(default=None, ge=200, le=2000)
    long_ride_carbs_g_per_hour: int | None = Field(default=None, ge=30, le=90)
