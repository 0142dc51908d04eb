"""Strava's values among a rider's synced records."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.sync import queries
from roost.sync.models import Record
from roost.sync.schemas import SyncedRecord

RIDE_FIELD = "stravaActivity"


async def list_imported_records(
    session: AsyncSession, user_id: UUID, activity_id: int | None = None
) -> list[SyncedRecord]:
    """List the rides and activity links of `activity_id`, or of every Strava activity."""
    activity = {} if activity_id is None else {"externalId": str(activity_id)}
    is_ride = (Record.collection == "rides") & Record.fields.contains({RIDE_FIELD: activity})
    is_link = (Record.collection == "activityLinks") & Record.fields.contains(
        activity | {"provider": "strava"}
    )
    statement = queries.SELECT_RECORDS.where(Record.user_id == user_id, is_ride | is_link)
    result = await session.execute(statement)
    return queries.RECORD_LIST_ADAPTER.validate_python(result.all(), from_attributes=True)


async def remove_imported_values(
    session: AsyncSession, user_id: UUID, activity_id: int | None = None
) -> None:
    """Write new versions without Strava's values, which each phone pulls at its next sync."""
    connection = await session.connection()
    last_version = await queries.lock_version(connection, user_id)
    records = await list_imported_records(session, user_id, activity_id)
    if not records:
        return
    for version, record in enumerate(records, start=last_version + 1):
        record.version = version
        if record.collection == "rides":
            del record.fields[RIDE_FIELD]
        else:
            record.is_deleted, record.fields = True, {}
    await queries.save_records(connection, user_id, records)
    await queries.save_version(connection, user_id, records[-1].version)
