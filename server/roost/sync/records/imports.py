from typing import Annotated

from pydantic import Field

from roost.sync.records.base import DateTimeText, Identifier, RecordSchema

DistanceKm = Annotated[float, Field(ge=0, le=2000)]
ElevationM = Annotated[float, Field(ge=0, le=30_000)]
AverageHr = Annotated[float, Field(ge=30, le=240)]


class ImportedActivity(RecordSchema):
    """A provider's values for a ride, kept apart from those that the rider typed."""

    external_id: Identifier
    start_time: DateTimeText
    distance_km: DistanceKm | None = None
    elevation_m: ElevationM | None = None
    duration_min: float | None = Field(default=None, ge=0, le=100_000)
    avg_hr: AverageHr | None = None
    is_manual_match: bool | None = None
