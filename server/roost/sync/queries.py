"""The SQL of sync. Each function is one statement, whatever the number of rows.

The statements of a request are built once, because building one takes longer than running it.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    BigInteger,
    Executable,
    Select,
    Text,
    bindparam,
    func,
    literal,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.auth.errors import AccountDeletedError
from roost.auth.models import User
from roost.core.errors import ErrorBody
from roost.sync.batch import Outcomes
from roost.sync.models import (
    VERSION_INDEX_PREDICATE,
    ProcessedMutation,
    Record,
    SyncEpoch,
    VersionCounter,
)
from roost.sync.schemas import Mutation, SyncedRecord


def _create_key_lookup(statement: Select[*tuple[Any, ...]], *key_names: str) -> Executable:
    """Run `statement` once per key. Each name in `key_names` is a column and an array parameter.

    With `IN`, PostgreSQL scans all of a user's rows whenever its statistics underestimate them.
    """
    arrays = [bindparam(name, type_=ARRAY(Text)) for name in key_names]
    keys = func.unnest(*arrays).table_valued(*key_names).render_derived()
    conditions = [statement.selected_columns[name] == keys.c[name] for name in key_names]
    # LIMIT stops the planner from rewriting the lookups as one join.
    row = statement.where(*conditions).limit(1).lateral()
    return select(row).select_from(keys.join(row, true()))


RECORD_LIST_ADAPTER = TypeAdapter(list[SyncedRecord])
SELECT_RECORDS = select(
    Record.collection,
    Record.id,
    Record.version,
    Record.is_deleted.label("isDeleted"),
    Record.fields,
)
LOOK_UP_RECORDS = _create_key_lookup(
    SELECT_RECORDS.where(Record.user_id == bindparam("user_id")), "collection", "id"
)
LOOK_UP_OUTCOMES = _create_key_lookup(
    select(ProcessedMutation.mutation_id, ProcessedMutation.error).where(
        ProcessedMutation.user_id == bindparam("user_id")
    ),
    "mutation_id",
)
SELECT_VERSION = select(VersionCounter.version).where(
    VersionCounter.user_id == bindparam("user_id")
)
SELECT_EPOCH_AND_VERSION = select(
    SyncEpoch.epoch, func.coalesce(SELECT_VERSION.scalar_subquery(), 0)
)
SELECT_PAGE = (
    SELECT_RECORDS.where(Record.user_id == bindparam("user_id"))
    .where(Record.version > bindparam("cursor"), VERSION_INDEX_PREDICATE)
    .order_by(Record.version)
    .limit(bindparam("limit"))
)
# Locks the user row before the counter, as account deletion does, so the two cannot deadlock.
SELECT_INITIAL_COUNTER = (
    select(User.id, literal(0))
    .where(User.id == bindparam("owner_id"))
    .with_for_update(read=True, key_share=True)
)
LOCK_COUNTER = (
    insert(VersionCounter)
    .from_select(["user_id", "version"], SELECT_INITIAL_COUNTER)
    .on_conflict_do_update(
        index_elements=[VersionCounter.user_id], set_={"version": VersionCounter.version}
    )
    .returning(VersionCounter.version)
)
UPDATE_COUNTER = update(VersionCounter).where(VersionCounter.user_id == bindparam("owner_id"))
INSERT_RECORD = insert(Record)
UPSERT_RECORD = INSERT_RECORD.on_conflict_do_update(
    index_elements=[Record.user_id, Record.collection, Record.id],
    set_={name: INSERT_RECORD.excluded[name] for name in ("version", "is_deleted", "fields")},
)


async def get_epoch_and_version(connection: AsyncConnection, user_id: UUID) -> tuple[str, int]:
    result = await connection.execute(SELECT_EPOCH_AND_VERSION, {"user_id": user_id})
    epoch, version = result.one()
    return epoch, version


async def lock_version(connection: AsyncConnection, user_id: UUID) -> int:
    """Create or lock the user's counter until the transaction ends, and return its value."""
    version = await connection.scalar(LOCK_COUNTER, {"owner_id": user_id})
    if version is None:
        raise AccountDeletedError("The account was deleted during the request")
    return version


async def save_version(connection: AsyncConnection, user_id: UUID, version: int) -> None:
    await connection.execute(UPDATE_COUNTER, {"owner_id": user_id, "version": version})


async def advance_all_versions(connection: AsyncConnection, min_version: int) -> None:
    counters = select(User.id, literal(min_version, BigInteger))
    statement = insert(VersionCounter).from_select(["user_id", "version"], counters)
    upsert = statement.on_conflict_do_update(
        index_elements=[VersionCounter.user_id],
        set_={"version": func.greatest(VersionCounter.version, statement.excluded.version)},
    )
    await connection.execute(upsert)


async def list_records_after(
    connection: AsyncConnection, user_id: UUID, cursor: int, limit: int
) -> list[SyncedRecord]:
    parameters = {"user_id": user_id, "cursor": cursor, "limit": limit}
    result = await connection.execute(SELECT_PAGE, parameters)
    return RECORD_LIST_ADAPTER.validate_python(result.all(), from_attributes=True)


async def list_mutated_records(
    connection: AsyncConnection, user_id: UUID, mutations: list[Mutation]
) -> list[SyncedRecord]:
    parameters = {
        "user_id": user_id,
        "collection": [mutation.collection for mutation in mutations],
        "id": [mutation.id for mutation in mutations],
    }
    result = await connection.execute(LOOK_UP_RECORDS, parameters)
    return RECORD_LIST_ADAPTER.validate_python(result.all(), from_attributes=True)


async def save_records(
    connection: AsyncConnection, user_id: UUID, records: Iterable[SyncedRecord]
) -> None:
    await connection.execute(UPSERT_RECORD, [dict(record, user_id=user_id) for record in records])


async def get_outcomes(
    connection: AsyncConnection, user_id: UUID, mutations: list[Mutation]
) -> Outcomes:
    parameters = {"user_id": user_id, "mutation_id": [item.mutation_id for item in mutations]}
    return {
        mutation_id: ErrorBody.model_validate(error) if error else None
        for mutation_id, error in await connection.execute(LOOK_UP_OUTCOMES, parameters)
    }


async def save_outcomes(connection: AsyncConnection, user_id: UUID, outcomes: Outcomes) -> None:
    rows = [
        {"user_id": user_id, "mutation_id": mutation_id, "error": error and error.model_dump()}
        for mutation_id, error in outcomes.items()
    ]
    await connection.execute(insert(ProcessedMutation), rows)
