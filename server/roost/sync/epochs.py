"""An epoch is one unbroken history of an account's versions. A restored backup ends it.

The versions that a restore lost must not be issued again. A new epoch therefore continues from the
time in milliseconds, which is above all of them.
"""

import logging
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.auth.models import User
from roost.core.database import Database
from roost.sync import clock, queries
from roost.sync.models import ProcessedMutation, SyncEpoch, VersionCounter
from roost.sync.schemas import SyncRequest

logger = logging.getLogger(__name__)

SELECT_POSITION = select(
    SyncEpoch.epoch,
    VersionCounter.epoch_start_version,
    func.coalesce(VersionCounter.version, 0),
    exists().where(
        ProcessedMutation.user_id == bindparam("user_id"),
        ProcessedMutation.mutation_id == bindparam("mutation_id"),
    ),
).outerjoin_from(SyncEpoch, VersionCounter, VersionCounter.user_id == bindparam("user_id"))


def _format_epoch(server_epoch: str, start_version: int | None) -> str:
    return f"{server_epoch}:{start_version}" if start_version else server_epoch


async def resolve_epoch(database: Database, user_id: UUID, request: SyncRequest) -> tuple[str, int]:
    """Return the account's epoch and last version.

    If `request` has a cursor or an applied mutation that this database lacks, a backup was restored
    without a rotation, and the account starts a new epoch first.
    """
    parameters = {"user_id": user_id, "mutation_id": request.last_mutation_id}
    async with database.connect_autocommit() as connection:
        result = await connection.execute(SELECT_POSITION, parameters)
    server_epoch, start_version, version, has_last_mutation = result.one()
    epoch = _format_epoch(server_epoch, start_version)
    is_mutation_lost = request.last_mutation_id is not None and not has_last_mutation
    if request.epoch != epoch or not (request.cursor > version or is_mutation_lost):
        return epoch, version

    logger.warning(
        "Starting a sync epoch for user_id=%s: cursor=%d, version=%d, is_mutation_lost=%s",
        user_id,
        request.cursor,
        version,
        is_mutation_lost,
    )
    async with database.engine.begin() as connection:
        counters = await queries.lock_counters(connection, user_id)
        start_version = max(counters.version + 1, clock.get_time_ms())
        await connection.execute(
            update(VersionCounter)
            .where(VersionCounter.user_id == user_id)
            .values(version=start_version, epoch_start_version=start_version)
        )
    return _format_epoch(server_epoch, start_version), start_version


async def advance_all_versions(connection: AsyncConnection, min_version: int) -> None:
    counters = select(User.id, literal(min_version, BigInteger))
    statement = insert(VersionCounter).from_select(["user_id", "version"], counters)
    upsert = statement.on_conflict_do_update(
        index_elements=[VersionCounter.user_id],
        set_={"version": func.greatest(VersionCounter.version, statement.excluded.version)},
    )
    await connection.execute(upsert)
