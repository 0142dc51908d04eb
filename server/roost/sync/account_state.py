"""Reads or locks an account's epoch and counters, in one statement."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.auth.errors import AccountDeletedError
from roost.auth.models import User
from roost.sync.batch import AccountCounters
from roost.sync.models import ProcessedMutation, SyncEpoch, VersionCounter

HAS_LAST_MUTATION = exists().where(
    ProcessedMutation.user_id == bindparam("owner_id"),
    ProcessedMutation.mutation_id == bindparam("last_mutation_id"),
)
SELECT_STATE = select(
    SyncEpoch.epoch,
    VersionCounter.epoch_start_version,
    func.coalesce(VersionCounter.version, 0),
    func.coalesce(VersionCounter.stored_byte_count, 0),
    HAS_LAST_MUTATION,
).outerjoin_from(SyncEpoch, VersionCounter, VersionCounter.user_id == bindparam("owner_id"))
# Locks the user row before the counter, as account deletion does, so the two cannot deadlock.
SELECT_INITIAL_COUNTER = (
    select(User.id, literal(0))
    .where(User.id == bindparam("owner_id"))
    .with_for_update(read=True, key_share=True)
)
LOCK_STATE = (
    insert(VersionCounter)
    .from_select(["user_id", "version"], SELECT_INITIAL_COUNTER)
    .on_conflict_do_update(
        index_elements=[VersionCounter.user_id], set_={"version": VersionCounter.version}
    )
    .returning(
        select(SyncEpoch.epoch).scalar_subquery(),
        VersionCounter.epoch_start_version,
        VersionCounter.version,
        VersionCounter.stored_byte_count,
        HAS_LAST_MUTATION,
    )
)


@dataclass(frozen=True)
class AccountState:
    server_epoch: str
    epoch_start_version: int | None
    version: int
    stored_byte_count: int
    has_last_mutation: bool

    @property
    def epoch(self) -> str:
        start_version = self.epoch_start_version
        return f"{self.server_epoch}:{start_version}" if start_version else self.server_epoch

    @property
    def counters(self) -> AccountCounters:
        return AccountCounters(self.version, self.stored_byte_count)


async def get_account_state(
    connection: AsyncConnection, user_id: UUID, last_mutation_id: str | None
) -> AccountState:
    parameters = {"owner_id": user_id, "last_mutation_id": last_mutation_id}
    return AccountState(*(await connection.execute(SELECT_STATE, parameters)).one())


async def lock_account_state(
    connection: AsyncConnection, user_id: UUID, last_mutation_id: str | None = None
) -> AccountState:
    """Create or lock the user's counter row until the transaction ends."""
    parameters = {"owner_id": user_id, "last_mutation_id": last_mutation_id}
    row = (await connection.execute(LOCK_STATE, parameters)).one_or_none()
    if row is None:
        raise AccountDeletedError(f"The account user_id={user_id} was deleted during the request")
    return AccountState(*row)
