"""An epoch is one unbroken history of an account's versions. A restored backup ends it.

The versions that a restore lost must not be issued again. A new epoch therefore continues from the
time in milliseconds, which is above all of them.
"""

import logging
from dataclasses import replace
from uuid import UUID

from sqlalchemy import BigInteger, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.auth.models import User
from roost.sync import clock
from roost.sync.account_state import AccountState
from roost.sync.models import VersionCounter
from roost.sync.schemas import SyncRequest

logger = logging.getLogger(__name__)


def is_epoch_current(state: AccountState, request: SyncRequest) -> bool:
    return request.epoch in (None, state.account_epoch)


def is_history_lost(state: AccountState, request: SyncRequest) -> bool:
    """Return whether `request` has a cursor or an applied mutation that its epoch lacks.

    That happens when a backup was restored without a rotation.
    """
    is_mutation_lost = request.last_mutation_id is not None and not state.has_last_mutation
    is_cursor_lost = request.cursor > state.last_version
    return request.epoch == state.account_epoch and (is_cursor_lost or is_mutation_lost)


async def start_epoch(
    connection: AsyncConnection, user_id: UUID, locked_state: AccountState, cursor: int
) -> AccountState:
    logger.warning(
        "Starting a sync epoch for user_id=%s: cursor=%d, version=%d, has_last_mutation=%s",
        user_id,
        cursor,
        locked_state.last_version,
        locked_state.has_last_mutation,
    )
    start_version = max(locked_state.last_version + 1, clock.get_time_ms())
    await connection.execute(
        update(VersionCounter)
        .where(VersionCounter.user_id == user_id)
        .values(version=start_version, epoch_start_version=start_version)
    )
    return replace(locked_state, last_version=start_version, epoch_start_version=start_version)


async def advance_all_versions(connection: AsyncConnection, min_version: int) -> None:
    initial_rows = select(User.id, literal(min_version, BigInteger))
    statement = insert(VersionCounter).from_select(["user_id", "version"], initial_rows)
    upsert = statement.on_conflict_do_update(
        index_elements=[VersionCounter.user_id],
        set_={"version": func.greatest(VersionCounter.version, statement.excluded.version)},
    )
    await connection.execute(upsert)
