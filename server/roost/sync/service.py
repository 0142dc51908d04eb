from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.database import Database
from roost.sync import clock, epochs, queries
from roost.sync.account_state import AccountState, get_account_state, lock_account_state
from roost.sync.batch import MutationBatch, parse_mutation
from roost.sync.batch_storage import save_batch
from roost.sync.models import SyncEpoch
from roost.sync.schemas import Mutation, MutationResult, SyncedRecord, SyncRequest, SyncResponse
from roost.sync.storage_size import count_record_bytes


@dataclass(frozen=True)
class _PushResult:
    """`initial_state` precedes the mutations. `changed_records` are in version order."""

    initial_state: AccountState
    mutation_results: list[MutationResult] = field(default_factory=list)
    changed_records: list[SyncedRecord] = field(default_factory=list)


async def sync_records(database: Database, user_id: UUID, request: SyncRequest) -> SyncResponse:
    push = await _push_mutations(database, user_id, request)
    state = push.initial_state
    # A cursor beyond `version` was not issued by this database, and would skip future changes.
    is_cursor_valid = epochs.is_epoch_current(state, request) and request.cursor <= state.version
    cursor = request.cursor if is_cursor_valid else 0

    # For a client that was up to date, the page is the records that it has just changed.
    records, has_more = push.changed_records, False
    if cursor < state.version or sum(map(count_record_bytes, records)) >= request.max_page_bytes:
        async with database.connect_autocommit() as connection:
            records, has_more = await queries.get_page(
                connection, user_id, cursor, request.max_page_bytes
            )
    return SyncResponse(
        mutation_results=push.mutation_results,
        records=records,
        cursor=records[-1].version if records else cursor,
        epoch=state.epoch,
        has_more=has_more,
    )


async def _push_mutations(database: Database, user_id: UUID, request: SyncRequest) -> _PushResult:
    """Lock the account only if `request` has mutations or requires a new epoch."""
    if not request.mutations:
        async with database.connect_autocommit() as connection:
            state = await get_account_state(connection, user_id, request.last_mutation_id)
        if not epochs.is_history_lost(state, request):
            return _PushResult(state)

    async with database.engine.begin() as connection:
        state = await lock_account_state(connection, user_id, request.last_mutation_id)
        if epochs.is_history_lost(state, request):
            state = await epochs.start_epoch(connection, user_id, state, request.cursor)
        if not epochs.is_epoch_current(state, request):
            return _PushResult(state)
        return await _apply_mutations(connection, user_id, state, request.mutations)


async def _apply_mutations(
    connection: AsyncConnection, user_id: UUID, state: AccountState, payloads: Sequence[object]
) -> _PushResult:
    mutations = [parse_mutation(payload) for payload in payloads]
    well_formed_mutations = [mutation for mutation in mutations if isinstance(mutation, Mutation)]
    records, outcomes = await queries.get_records_and_outcomes(
        connection, user_id, well_formed_mutations
    )
    batch = MutationBatch(state.counters, records, outcomes)
    results = [batch.process_mutation(mutation) for mutation in mutations]
    await save_batch(connection, user_id, batch)
    changed_records = sorted(batch.changed_records.values(), key=lambda record: record.version)
    return _PushResult(state, results, changed_records)


async def rotate_epoch(database: Database) -> str:
    """Make every phone pull from cursor 0 and upload the records that the server lacks."""
    epoch = str(uuid4())
    async with database.engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(epoch=epoch))
        await epochs.advance_all_versions(connection, clock.get_time_ms())
    return epoch
