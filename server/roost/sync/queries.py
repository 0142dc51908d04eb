"""The SQL of sync. Each function is one statement, whatever the number of rows.

The statements of a request are built once, because building one takes longer than running it.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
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
from roost.sync.batch import AccountCounters, Outcome
from roost.sync.models import VERSION_INDEX_PREDICATE, ProcessedMutation, Record, VersionCounter
from roost.sync.schemas import Conflict, Mutation, SyncedRecord
from roost.sync.storage_size import count_record_bytes

MAX_PAGE_RECORD_COUNT = 2000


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
    Record.edit,
    Record.field_edits.label("fieldEdits"),
)
LOOK_UP_RECORDS = _create_key_lookup(
    SELECT_RECORDS.where(Record.user_id == bindparam("user_id")), "collection", "id"
)
LOOK_UP_OUTCOMES = _create_key_lookup(
    select(
        ProcessedMutation.mutation_id, ProcessedMutation.error, ProcessedMutation.conflict
    ).where(ProcessedMutation.user_id == bindparam("user_id")),
    "mutation_id",
)
END_OFFSET = func.sum(Record.byte_count).over(order_by=Record.version, rows=(None, 0))
PAGE_CANDIDATES = (
    SELECT_RECORDS.add_columns(Record.byte_count, END_OFFSET.label("end_offset"))
    .where(Record.user_id == bindparam("user_id"))
    .where(Record.version > bindparam("cursor"), VERSION_INDEX_PREDICATE)
    .order_by(Record.version)
    .limit(MAX_PAGE_RECORD_COUNT + 1)
    .subquery()
)
SELECT_PAGE = (
    select(PAGE_CANDIDATES)
    .where(PAGE_CANDIDATES.c.end_offset - PAGE_CANDIDATES.c.byte_count < bindparam("max_bytes"))
    .order_by(PAGE_CANDIDATES.c.version)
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
    .returning(VersionCounter.version, VersionCounter.stored_byte_count)
)
UPDATE_COUNTER = update(VersionCounter).where(VersionCounter.user_id == bindparam("owner_id"))
INSERT_RECORD = insert(Record)
UPSERT_RECORD = INSERT_RECORD.on_conflict_do_update(
    index_elements=[Record.user_id, Record.collection, Record.id],
    set_={
        name: INSERT_RECORD.excluded[name]
        for name in ("version", "is_deleted", "fields", "edit", "field_edits", "byte_count")
    },
)


async def lock_counters(connection: AsyncConnection, user_id: UUID) -> AccountCounters:
    """Create or lock the user's counter row until the transaction ends, and return its values."""
    row = (await connection.execute(LOCK_COUNTER, {"owner_id": user_id})).one_or_none()
    if row is None:
        raise AccountDeletedError(f"The account user_id={user_id} was deleted during the request")
    return AccountCounters(*row)


async def save_counters(
    connection: AsyncConnection, user_id: UUID, counters: AccountCounters
) -> None:
    await connection.execute(UPDATE_COUNTER, {"owner_id": user_id, **vars(counters)})


async def get_page(
    connection: AsyncConnection, user_id: UUID, cursor: int, max_bytes: int
) -> tuple[list[SyncedRecord], bool]:
    """Return the records after `cursor` that start within `max_bytes`, and `has_more`."""
    parameters = {"user_id": user_id, "cursor": cursor, "max_bytes": max_bytes}
    rows = (await connection.execute(SELECT_PAGE, parameters)).all()
    has_more = len(rows) > MAX_PAGE_RECORD_COUNT or bool(rows and rows[-1].end_offset >= max_bytes)
    page_rows = rows[:MAX_PAGE_RECORD_COUNT]
    return RECORD_LIST_ADAPTER.validate_python(page_rows, from_attributes=True), has_more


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
    rows = [
        dict(
            record,
            user_id=user_id,
            edit=record.edit and record.edit.model_dump(),
            field_edits={name: edit.model_dump() for name, edit in record.field_edits.items()},
            byte_count=count_record_bytes(record),
        )
        for record in records
    ]
    await connection.execute(UPSERT_RECORD, rows)


async def get_outcomes(
    connection: AsyncConnection, user_id: UUID, mutations: list[Mutation]
) -> dict[str, Outcome]:
    parameters = {"user_id": user_id, "mutation_id": [item.mutation_id for item in mutations]}
    return {
        mutation_id: Outcome(
            error and ErrorBody.model_validate(error),
            conflict and Conflict.model_validate(conflict),
        )
        for mutation_id, error, conflict in await connection.execute(LOOK_UP_OUTCOMES, parameters)
    }


async def save_outcomes(
    connection: AsyncConnection, user_id: UUID, outcomes: dict[str, Outcome]
) -> None:
    rows = [
        {
            "user_id": user_id,
            "mutation_id": mutation_id,
            "error": outcome.error and outcome.error.model_dump(),
            "conflict": outcome.conflict and outcome.conflict.model_dump(),
        }
        for mutation_id, outcome in outcomes.items()
    ]
    await connection.execute(insert(ProcessedMutation), rows)
