"""Strava's values among a rider's synced records."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.sync import clock, queries
from roost.sync.batch import MutationBatch
from roost.sync.edits import Edit
from roost.sync.merge import create_tombstone, write_fields
from roost.sync.models import Record
from roost.sync.schemas import SyncedRecord
from roost.sync.service import save_batch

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
    counters = await queries.lock_counters(connection, user_id)
    records = await list_imported_records(session, user_id, activity_id)
    batch = MutationBatch(counters, records, outcomes={})
    edit = Edit(edited_at=clock.get_time_ms(), is_automatic=True)
    for record in records:
        if record.collection == "rides":
            batch.store_record(write_fields(record, {RIDE_FIELD: None}, {RIDE_FIELD: edit}))
        else:
            batch.store_record(create_tombstone(record, edit))
    await save_batch(connection, user_id, batch)
