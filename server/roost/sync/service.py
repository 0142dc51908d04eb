import time
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import update

from roost.core.database import Database
from roost.sync import queries
from roost.sync.batch import MutationBatch, parse_mutation
from roost.sync.models import SyncEpoch
from roost.sync.schemas import Mutation, MutationResult, SyncRequest, SyncResponse

PAGE_SIZE = 2000


async def sync_records(database: Database, user_id: UUID, request: SyncRequest) -> SyncResponse:
    async with database.connect_autocommit() as connection:
        epoch, version = await queries.get_epoch_and_version(connection, user_id)
    is_epoch_current = request.epoch in (None, epoch)
    # A cursor beyond `version` was not issued by this database, and would skip future changes.
    cursor = request.cursor if is_epoch_current and request.cursor <= version else 0

    results = []
    if is_epoch_current and request.mutations:
        results = await _apply_mutations(database, user_id, request.mutations)

    records = []
    if results or cursor < version:
        async with database.connect_autocommit() as connection:
            records = await queries.list_records_after(connection, user_id, cursor, PAGE_SIZE + 1)
    page = records[:PAGE_SIZE]
    return SyncResponse(
        mutation_results=results,
        records=page,
        cursor=page[-1].version if page else cursor,
        epoch=epoch,
        has_more=len(records) > PAGE_SIZE,
    )


async def _apply_mutations(
    database: Database, user_id: UUID, payloads: Sequence[object]
) -> list[MutationResult]:
    mutations = [parse_mutation(payload) for payload in payloads]
    well_formed_mutations = [mutation for mutation in mutations if isinstance(mutation, Mutation)]
    async with database.engine.begin() as connection:
        batch = MutationBatch(
            version=await queries.lock_version(connection, user_id),
            records=await queries.list_mutated_records(connection, user_id, well_formed_mutations),
            outcomes=await queries.get_outcomes(connection, user_id, well_formed_mutations),
        )
        results = [batch.process_mutation(mutation) for mutation in mutations]
        if batch.changed_records:
            await queries.save_records(connection, user_id, batch.changed_records.values())
            await queries.save_version(connection, user_id, batch.version)
        if batch.new_outcomes:
            await queries.save_outcomes(connection, user_id, batch.new_outcomes)
    return results


async def rotate_epoch(database: Database) -> str:
    """Make every phone pull from cursor 0 and upload the records that the server lacks."""
    epoch = str(uuid4())
    async with database.engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(epoch=epoch))
        # Phones find lost changes by comparing versions, so the versions lost in the restore must
        # not be issued again. The time in milliseconds is above all of them.
        await queries.advance_all_versions(connection, time.time_ns() // 1_000_000)
    return epoch
