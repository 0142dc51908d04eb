from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import BaseModel, Field

from roost.core.schemas import CamelCaseModel, Schema

OAuthValue = Annotated[str, Field(max_length=512)]
StravaId = Annotated[int, Field(ge=0, lt=2**63)]


class StravaAuthorizationResponse(Schema):
    url: str


class StravaCallbackQuery(Schema):
    state: OAuthValue | None = None
    code: OAuthValue | None = None
    scope: OAuthValue | None = None
    error: OAuthValue | None = None


class StravaConnectionRequest(Schema):
    state: OAuthValue
    code: OAuthValue
    scope: OAuthValue


class StravaConnectionResponse(Schema):
    status: Literal["connected", "expired", "off"]
    is_available: bool = Field(description="Whether this server has Strava credentials.")
    has_private_access: bool = False
    last_sync_at: datetime | None = None


class RecordingResponse(CamelCaseModel):
    external_id: str
    name: str | None
    kind: Literal["cycling", "generic", "other"]
    is_indoor: bool
    start_time: datetime
    end_time: datetime
    duration_min: float
    distance_km: float | None
    elevation_m: float | None
    avg_hr: float | None
    polyline: str | None


class StravaEvent(BaseModel):
    """A webhook event, with Strava's own field names."""

    object_type: str
    aspect_type: str
    object_id: StravaId
    owner_id: StravaId
    updates: dict[str, Any] = {}
