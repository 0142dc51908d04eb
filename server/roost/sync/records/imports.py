from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, Identifier, RecordSchema

DistanceKm = Annotated[float, Field(ge=0, le=2000)]
ElevationM = Annotated[float, Field(ge=0, le=30_000)]
AverageHr = Annotated[float, Field(ge=30, le=240)]


class ImportedActivity(RecordSchema):
    """A provider's values for a ride, kept apart from those that the rider typed."""

    external_id: Identifier
    start_time: DateTimeText
    end_time: DateTimeText | None = None
    distance_km: DistanceKm | None = None
    elevation_m: ElevationM | None = None
    duration_min: float | None = Field(default=None, ge=0, le=1440)
    avg_hr: AverageHr | None = None


class ActivityLink(RecordSchema):
    """Marks a recording as used. It outlives its ride, and its id is `provider:externalId`."""

    date: DateText
    provider: Literal["strava", "health"]
    external_id: Identifier
    start_time: DateTimeText
    end_time: DateTimeText
    ride_id: Identifier
