"""Strava's values among a rider's synced records."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.sync import clock
from roost.sync.account_state import lock_account_state
from roost.sync.batch import MutationBatch
from roost.sync.batch_loading import SELECT_RECORDS
from roost.sync.batch_storage import save_batch
from roost.sync.edits import Edit
from roost.sync.merge import create_tombstone, write_fields
from roost.sync.models import Record
from roost.sync.schemas import RECORD_LIST_ADAPTER, SyncedRecord

RIDE_FIELD = "stravaActivity"
ID_PREFIX = "strava:"
RECORDING_COLLECTIONS = ("recordings", "tracks", "activityLinks")


async def list_imported_records(
    session: AsyncSession, user_id: UUID, activity_id: int | None = None
) -> list[SyncedRecord]:
    """List the records that hold values of `activity_id`, or of any Strava activity."""
    is_recording = (
        Record.collection.in_(RECORDING_COLLECTIONS)
        & Record.id.startswith(ID_PREFIX)
        & ~Record.is_deleted
    )
    is_ride = (Record.collection == "rides") & Record.fields.has_key(RIDE_FIELD)
    if activity_id is not None:
        is_recording &= Record.id == f"{ID_PREFIX}{activity_id}"
        # A ride's totals name only one of its recordings.
        ride_ids = (
            select(Record.fields["rideId"].astext)
            .where(Record.user_id == user_id, is_recording)
            .correlate(None)
        )
        has_activity_totals = Record.fields.contains({RIDE_FIELD: {"externalId": str(activity_id)}})
        is_ride &= has_activity_totals | Record.id.in_(ride_ids)
    statement = SELECT_RECORDS.where(Record.user_id == user_id, is_ride | is_recording)
    result = await session.execute(statement)
    return RECORD_LIST_ADAPTER.validate_python(result.all(), from_attributes=True)


async def remove_imported_values(
    session: AsyncSession, user_id: UUID, activity_id: int | None = None
) -> None:
    """Write new versions without Strava's values, which each phone pulls at its next sync.

    The app does the same to its unsent changes. Both pass tests/strava/removal_cases.json.
    """
    connection = await session.connection()
    account_state = await lock_account_state(connection, user_id)
    records = await list_imported_records(session, user_id, activity_id)
    batch = MutationBatch(account_state, records, outcomes={})
    edit = Edit(edited_at=clock.get_time_ms(), is_automatic=True)
    for record in records:
        if record.collection == "rides":
            batch.store_record(write_fields(record, {RIDE_FIELD: None}, {RIDE_FIELD: edit}))
        else:
            # A phone's unsent edit would revive a record that an automatic change deleted.
            batch.store_record(create_tombstone(record, Edit(edited_at=edit.edited_at)))
    await save_batch(connection, user_id, batch)
