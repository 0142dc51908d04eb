from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.database import Database
from roost.sync import clock, epochs, queries
from roost.sync.batch import MutationBatch, parse_mutation
from roost.sync.models import SyncEpoch
from roost.sync.schemas import Mutation, MutationResult, SyncedRecord, SyncRequest, SyncResponse


async def sync_records(database: Database, user_id: UUID, request: SyncRequest) -> SyncResponse:
    epoch, version = await epochs.resolve_epoch(database, user_id, request)
    is_epoch_current = request.epoch in (None, epoch)
    # A cursor beyond `version` was not issued by this database, and would skip future changes.
    cursor = request.cursor if is_epoch_current and request.cursor <= version else 0

    results = []
    if is_epoch_current and request.mutations:
        results = await _apply_mutations(database, user_id, request.mutations)

    records: list[SyncedRecord] = []
    has_more = False
    if results or cursor < version:
        async with database.connect_autocommit() as connection:
            records, has_more = await queries.get_page(
                connection, user_id, cursor, request.max_page_bytes
            )
    return SyncResponse(
        mutation_results=results,
        records=records,
        cursor=records[-1].version if records else cursor,
        epoch=epoch,
        has_more=has_more,
    )


async def _apply_mutations(
    database: Database, user_id: UUID, payloads: Sequence[object]
) -> list[MutationResult]:
    mutations = [parse_mutation(payload) for payload in payloads]
    well_formed_mutations = [mutation for mutation in mutations if isinstance(mutation, Mutation)]
    async with database.engine.begin() as connection:
        batch = MutationBatch(
            counters=await queries.lock_counters(connection, user_id),
            records=await queries.list_mutated_records(connection, user_id, well_formed_mutations),
            outcomes=await queries.get_outcomes(connection, user_id, well_formed_mutations),
        )
        results = [batch.process_mutation(mutation) for mutation in mutations]
        await save_batch(connection, user_id, batch)
    return results


async def save_batch(connection: AsyncConnection, user_id: UUID, batch: MutationBatch) -> None:
    if batch.changed_records:
        await queries.save_records(connection, user_id, batch.changed_records.values())
        await queries.save_counters(connection, user_id, batch.counters)
    if batch.new_outcomes:
        await queries.save_outcomes(connection, user_id, batch.new_outcomes)


async def rotate_epoch(database: Database) -> str:
    """Make every phone pull from cursor 0 and upload the records that the server lacks."""
    epoch = str(uuid4())
    async with database.engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(epoch=epoch))
        await epochs.advance_all_versions(connection, clock.get_time_ms())
    return epoch
