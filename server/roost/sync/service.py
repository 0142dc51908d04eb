from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.database import Database
from roost.sync import clock, epochs, pages
from roost.sync.account_state import AccountState, get_account_state, lock_account_state
from roost.sync.batch import parse_mutation
from roost.sync.batch_loading import load_batch
from roost.sync.batch_storage import ConcurrentWriteError, save_batch
from roost.sync.models import SyncEpoch
from roost.sync.schemas import Mutation, MutationResult, SyncedRecord, SyncRequest, SyncResponse
from roost.sync.storage_size import count_record_bytes


@dataclass(frozen=True)
class _PushResult:
    """`initial_state` precedes the mutations. `changed_records` are in version order."""

    initial_state: AccountState
    mutation_results: list[MutationResult] = field(default_factory=list)
    changed_records: list[SyncedRecord] = field(default_factory=list)


async def sync_records(database: Database, user_id: UUID, request: SyncRequest) -> str:
    """Return a `SyncResponse` as JSON."""
    push = await _push_mutations(database, user_id, request)
    page = await _pull_page(database, user_id, request, push)
    response = SyncResponse(
        mutation_results=push.mutation_results,
        records=[],
        cursor=page.next_cursor,
        epoch=push.initial_state.account_epoch,
        has_more=page.has_more,
    )
    other_members_json = response.model_dump_json(exclude={"records"}).removeprefix("{")
    return f'{{"records":{page.records_json},{other_members_json}'


async def _push_mutations(database: Database, user_id: UUID, request: SyncRequest) -> _PushResult:
    """Write optimistically. Lock the account only after a concurrent write or for a new epoch."""
    with suppress(ConcurrentWriteError):
        async with database.connect_autocommit() as connection:
            push = await _apply_mutations(connection, user_id, request)
        if not epochs.is_history_lost(push.initial_state, request):
            return push

    async with database.engine.begin() as connection:
        state = await lock_account_state(connection, user_id, request.last_mutation_id)
        if epochs.is_history_lost(state, request):
            return _PushResult(await epochs.start_epoch(connection, user_id, state, request.cursor))
        return await _apply_mutations(connection, user_id, request)


async def _apply_mutations(
    connection: AsyncConnection, user_id: UUID, request: SyncRequest
) -> _PushResult:
    """Apply none if `request` continues another history than the stored one."""
    if not request.mutations:
        return _PushResult(await get_account_state(connection, user_id, request.last_mutation_id))
    mutations = [parse_mutation(payload) for payload in request.mutations]
    well_formed_mutations = [mutation for mutation in mutations if isinstance(mutation, Mutation)]
    batch = await load_batch(connection, user_id, request.last_mutation_id, well_formed_mutations)
    state = batch.initial_state
    if epochs.is_history_lost(state, request) or not epochs.is_epoch_current(state, request):
        return _PushResult(state)
    results = [batch.process_mutation(mutation) for mutation in mutations]
    await save_batch(connection, user_id, batch)
    changed_records = sorted(batch.changed_records.values(), key=lambda record: record.version)
    return _PushResult(state, results, changed_records)


async def _pull_page(
    database: Database, user_id: UUID, request: SyncRequest, push: _PushResult
) -> pages.Page:
    state, max_bytes = push.initial_state, request.max_page_bytes
    # A cursor beyond `last_version` was not issued by this database, and would skip future changes.
    is_issued = epochs.is_epoch_current(state, request) and request.cursor <= state.last_version
    cursor = request.cursor if is_issued else 0
    # For a client that was up to date, the page is the records that it has just changed.
    changed_byte_count = sum(map(count_record_bytes, push.changed_records))
    if cursor == state.last_version and changed_byte_count < max_bytes:
        return pages.create_last_page(push.changed_records, cursor)
    async with database.connect_autocommit() as connection:
        return await pages.get_page(connection, user_id, cursor, max_bytes)


async def rotate_epoch(database: Database) -> str:
    """Make every phone pull from cursor 0 and upload the records that the server lacks."""
    server_epoch = str(uuid4())
    async with database.engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(epoch=server_epoch))
        await epochs.advance_all_versions(connection, clock.get_time_ms())
    return server_epoch
