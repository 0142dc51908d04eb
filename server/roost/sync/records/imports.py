from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateText, DateTimeText, Identifier, RecordSchema

DistanceKm = Annotated[float, Field(ge=0, le=2000)]
ElevationM = Annotated[float, Field(ge=0, le=30_000)]
AverageHr = Annotated[float, Field(ge=30, le=240)]
Seconds = Annotated[float, Field(ge=0)]
Samples = Annotated[list[int | None], Field(max_length=300)]


class ImportedActivity(RecordSchema):
    """The recorded totals of a ride, kept apart from those that the rider typed."""

    external_id: Identifier
    start_time: DateTimeText
    end_time: DateTimeText | None = None
    distance_km: DistanceKm | None = None
    elevation_m: ElevationM | None = None
    duration_min: float | None = Field(default=None, ge=0, le=1440)
    avg_hr: AverageHr | None = None


class Circuit(RecordSchema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    length_m: int = Field(ge=1)


class LapSummary(RecordSchema):
    circuit: Circuit
    lap_count: int = Field(ge=1)
    best_sec: Seconds
    mean_sec: Seconds
    fade_sec: float | None = None
    fade_pct: float | None = None


class Recording(ImportedActivity):
    """One source's account of a ride. Its id is `provider:externalId`."""

    date: DateText
    provider: Literal["file", "strava", "health"]
    end_time: DateTimeText
    name: str | None = Field(default=None, max_length=200)
    ride_id: Identifier | None = None
    is_dismissed: bool | None = None
    has_track: bool | None = None
    lap_summary: LapSummary | None = None


class Route(RecordSchema):
    polyline: str = Field(max_length=8000, description="An encoded polyline of precision 5.")
    steps_sec: list[Seconds] | None = Field(default=None, max_length=1000)


class HeartRateHistogram(RecordSchema):
    min_bpm: int = Field(ge=0, le=255)
    seconds_by_bpm: list[Seconds] = Field(max_length=256)


class Moto(RecordSchema):
    start_sec: Seconds
    lap_times_sec: list[Seconds] = Field(min_length=1, max_length=1000)


class Track(RecordSchema):
    """The route and profile of the recording with the same id."""

    route: Route | None = None
    lap_route: Route | None = None
    elapsed_sec: Seconds | None = None
    step_sec: Seconds | None = None
    altitudes_m: Samples | None = None
    heart_rates: Samples | None = None
    histogram: HeartRateHistogram | None = None
    motos: list[Moto] | None = Field(default=None, max_length=1000)


class ActivityLink(RecordSchema):
    """A match of format 1, from which the phone creates the recording with the same id."""

    date: DateText
    provider: Literal["strava", "health"]
    external_id: Identifier
    start_time: DateTimeText
    end_time: DateTimeText
    ride_id: Identifier
