from typing import Annotated, Literal

from pydantic import Field

from roost.sync.records.base import DateTimeText, Effort, Identifier, Rating
from roost.sync.records.events import EventPartKind, RacePriority, RaceResult, RideName
from roost.sync.records.fuel import RidePack
from roost.sync.records.imports import AverageHr, DistanceKm, ElevationM, ImportedActivity
from roost.sync.records.profile import WeightKg

RideType = Literal["training", "race", "group"]
PlannedMin = Annotated[int, Field(ge=5, le=1440)]
RecordingIds = Annotated[list[Identifier], Field(max_length=200)]
CrampArea = Literal["hands", "forearms", "upper_arms", "core", "thighs", "calves"]


class Ride(RaceResult):
    date_time: DateTimeText
    type: RideType
    planned_min: PlannedMin
    intensity: Rating
    status: Literal["planned", "completed", "cancelled"]
    name: RideName | None = None
    temp_c: float | None = Field(default=None, ge=-20, le=55)
    humidity_pct: int | None = Field(default=None, ge=0, le=100)
    distance_km: DistanceKm | None = None
    elevation_m: ElevationM | None = None
    duration_min: float | None = Field(default=None, ge=5, le=1440)
    avg_hr: AverageHr | None = None
    notes: str | None = Field(default=None, max_length=2000)
    effort: Effort | None = None
    did_cramp: bool | None = None
    cramp_areas: list[CrampArea] | None = Field(default=None, max_length=20)
    cramp_onset_min: int | None = Field(default=None, ge=1, le=1440)
    arm_pump: int | None = Field(default=None, ge=0, le=3)
    service_stops_min: list[PlannedMin] | None = Field(
        default=None, max_length=24, description="Minutes after the start."
    )
    pack: RidePack | None = None
    is_carb_loading: bool | None = None
    weight_before_kg: WeightKg | None = None
    weight_after_kg: WeightKg | None = None
    fluid_drunk_ml: float | None = Field(default=None, ge=0, le=15_000)
    sweat_test_min: float | None = Field(default=None, ge=5, le=1440)
    priority: RacePriority | None = None
    is_imported_result: bool | None = None
    event_id: Identifier | None = None
    part_kind: EventPartKind | None = None
    part_number: int | None = Field(default=None, ge=1, le=30)
    group_ride_id: Identifier | None = None
    group_id: Identifier | None = None
    meet_point: str | None = Field(default=None, max_length=200)
    attendance: Literal["going", "not_going"] | None = None
    external_id: Identifier | None = None
    strava_activity: ImportedActivity | None = None
    file_activity: ImportedActivity | None = None
    health_activity: ImportedActivity | None = None
    is_manual_match: bool | None = None
    recording_ids: RecordingIds | None = None
    rejected_recording_ids: RecordingIds | None = None
    is_completed_by_recording: bool | None = None
    is_manual_intensity: bool | None = None
