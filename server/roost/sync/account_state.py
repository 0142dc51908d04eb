"""Reads or locks an account's epoch, version and stored size."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.auth.errors import AccountDeletedError
from roost.auth.models import User
from roost.sync.models import ProcessedMutation, SyncEpoch, VersionCounter

# PostgreSQL's system column for the transaction that last wrote the row.
WRITER_TRANSACTION_ID = literal_column("version_counters.xmin")  # type: ignore[var-annotated]
HAS_LAST_MUTATION = exists().where(
    ProcessedMutation.user_id == bindparam("owner_id"),
    ProcessedMutation.mutation_id == bindparam("last_mutation_id"),
)
# The columns are the fields of `AccountState`, in order.
SELECT_STATE = select(
    SyncEpoch.epoch,
    VersionCounter.epoch_start_version,
    func.coalesce(VersionCounter.version, 0).label("last_version"),
    func.coalesce(VersionCounter.stored_byte_count, 0).label("stored_byte_count"),
    HAS_LAST_MUTATION.label("has_last_mutation"),
    WRITER_TRANSACTION_ID.label("writer_transaction_id"),
).outerjoin_from(SyncEpoch, VersionCounter, VersionCounter.user_id == bindparam("owner_id"))

# A writer locks the user row before the counter, as account deletion does, to avoid a deadlock.
LOCK_USER = (
    select(User.id)
    .where(User.id == bindparam("owner_id"))
    .with_for_update(read=True, key_share=True)
)
LOCK_COUNTER = (
    insert(VersionCounter)
    .from_select(["user_id", "version"], LOCK_USER.add_columns(literal(0)))
    .on_conflict_do_update(
        index_elements=[VersionCounter.user_id], set_={"version": VersionCounter.version}
    )
    .returning(VersionCounter.user_id)
)


@dataclass(frozen=True)
class AccountState:
    server_epoch: str
    epoch_start_version: int | None
    last_version: int
    stored_byte_count: int
    has_last_mutation: bool
    # None until the account has a counter row.
    writer_transaction_id: int | None

    @property
    def account_epoch(self) -> str:
        start_version = self.epoch_start_version
        return f"{self.server_epoch}:{start_version}" if start_version else self.server_epoch


async def get_account_state(
    connection: AsyncConnection, user_id: UUID, last_mutation_id: str | None = None
) -> AccountState:
    parameters = {"owner_id": user_id, "last_mutation_id": last_mutation_id}
    return AccountState(*(await connection.execute(SELECT_STATE, parameters)).one())


async def lock_account_state(
    connection: AsyncConnection, user_id: UUID, last_mutation_id: str | None = None
) -> AccountState:
    """Create or lock the user's counter row until the transaction ends."""
    if await connection.scalar(LOCK_COUNTER, {"owner_id": user_id}) is None:
        raise AccountDeletedError(f"User {user_id} was deleted during the request")
    return await get_account_state(connection, user_id, last_mutation_id)
