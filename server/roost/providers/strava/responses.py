"""The fields that Roost reads from Strava's responses."""

from pydantic import AwareDatetime, BaseModel, Field


class Tokens(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)
    expires_at: AwareDatetime


class Athlete(BaseModel):
    id: int


class Grant(Tokens):
    athlete: Athlete


class ActivityMap(BaseModel):
    summary_polyline: str | None = None


class Activity(BaseModel):
    """Lengths are in metres and durations in seconds."""

    id: int
    name: str | None = None
    sport_type: str
    trainer: bool | None = None
    start_date: AwareDatetime
    elapsed_time: int
    moving_time: int | None = None
    distance: float | None = None
    total_elevation_gain: float | None = None
    average_heartrate: float | None = None
    map: ActivityMap | None = None


class FaultDetail(BaseModel):
    resource: str


class Fault(BaseModel):
    errors: list[FaultDetail]
