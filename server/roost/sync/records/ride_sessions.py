from typing import Literal

from pydantic import Field

from roost.sync.records.base import Rating, RecordSchema
from roost.sync.records.rides import PlannedMin

RideFocus = Literal[
    "long_ride", "technique", "motos", "sprints", "race_pace", "easy_ride", "shakedown"
]
RideDrill = Literal[
    "warm_up",
    "steady",
    "slow_balance",
    "obstacles",
    "hill_climbs",
    "corners",
    "braking",
    "standing",
    "starts",
    "sprint_laps",
    "moto",
    "special_test",
    "race_pace",
    "bike_check",
    "cool_down",
]


class RideBlock(RecordSchema):
    drill: RideDrill
    repeat_count: int = Field(ge=1, le=20)
    duration_min: int = Field(ge=1, le=1440, description="The duration of one repeat.")
    rest_min: int = Field(ge=0, le=60, description="The rest between two repeats.")
    intensity: Rating


class RideSession(RecordSchema):
    """What a plan suggests for a ride day. It becomes a ride only when the rider accepts it."""

    focus: RideFocus
    duration_min: PlannedMin = Field(description="The total of the blocks, with their rests.")
    intensity: Rating
    blocks: list[RideBlock] = Field(max_length=12)
