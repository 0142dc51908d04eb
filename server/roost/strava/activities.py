"""Passes a rider's recent activities to the phone, which matches them. None is stored here."""

from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import func, update

from roost.context import AppContext
from roost.core.errors import RateLimitedError
from roost.providers.strava.errors import StravaRateLimitedError
from roost.providers.strava.responses import Activity
from roost.strava.models import StravaConnection
from roost.strava.schemas import RecordingResponse
from roost.strava.tokens import get_client, use_access_token

KINDS_BY_SPORT_TYPE: dict[str, Literal["cycling", "generic"]] = {
    "EBikeRide": "cycling",
    "EMountainBikeRide": "cycling",
    "GravelRide": "cycling",
    "MountainBikeRide": "cycling",
    "Ride": "cycling",
    "Workout": "generic",
}


def _convert_activity(activity: Activity) -> RecordingResponse:
    return RecordingResponse(
        external_id=str(activity.id),
        name=activity.name,
        kind=KINDS_BY_SPORT_TYPE.get(activity.sport_type, "other"),
        is_indoor=bool(activity.trainer),
        start_time=activity.start_date,
        end_time=activity.start_date + timedelta(seconds=activity.elapsed_time),
        duration_min=(activity.moving_time or activity.elapsed_time) / 60,
        # Strava reports 0 for both when the activity has no GPS track.
        distance_km=activity.distance / 1000 if activity.distance else None,
        elevation_m=activity.total_elevation_gain if activity.distance else None,
        avg_hr=activity.average_heartrate,
        polyline=(activity.map.summary_polyline or None) if activity.map else None,
    )


async def list_recordings(
    context: AppContext, user_id: UUID, day_count: int
) -> list[RecordingResponse]:
    limit = context.settings.strava_rate_limit
    try:
        await context.rate_limiter.enforce_limit(limit, scope="strava_import", key=user_id)
    except RateLimitedError as error:
        raise StravaRateLimitedError(error.message, error.retry_after_seconds) from error
    after = datetime.now(UTC) - timedelta(days=day_count)
    async with use_access_token(context, user_id) as access_token:
        activities = await get_client(context).list_activities(access_token, after)
    async with context.database.open_session() as session:
        await session.execute(
            update(StravaConnection)
            .where(StravaConnection.user_id == user_id)
            .values(last_sync_at=func.now())
        )
    return [_convert_activity(activity) for activity in activities]
