"""Reads records and outcomes. Each function is one statement, whatever the number of rows.

The statements of a request are built once, because building one takes longer than running it.
"""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    Text,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.errors import ErrorBody
from roost.sync.batch import Outcome
from roost.sync.models import VERSION_INDEX_PREDICATE, ProcessedMutation, Record
from roost.sync.schemas import Conflict, Mutation, SyncedRecord

MAX_PAGE_RECORD_COUNT = 2000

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
KEY_NAMES = ("collection", "id", "mutation_id")
MUTATION_KEYS = (
    func.unnest(*(bindparam(name, type_=ARRAY(Text)) for name in KEY_NAMES))
    .table_valued(*KEY_NAMES)
    .render_derived()
)
# One lookup per key, which LIMIT stops the planner from rewriting as a join. With a join or `IN`,
# PostgreSQL scans all of a user's rows whenever its statistics underestimate them.
MUTATED_RECORD = (
    SELECT_RECORDS.where(Record.user_id == bindparam("user_id"))
    .where(Record.collection == MUTATION_KEYS.c.collection, Record.id == MUTATION_KEYS.c.id)
    .limit(1)
    .lateral()
)
STORED_OUTCOME = (
    select(ProcessedMutation.mutation_id, ProcessedMutation.error, ProcessedMutation.conflict)
    .where(ProcessedMutation.user_id == bindparam("user_id"))
    .where(ProcessedMutation.mutation_id == MUTATION_KEYS.c.mutation_id)
    .limit(1)
    .lateral()
)
SELECT_RECORDS_AND_OUTCOMES = select(MUTATED_RECORD, STORED_OUTCOME).select_from(
    MUTATION_KEYS.outerjoin(MUTATED_RECORD, true()).outerjoin(STORED_OUTCOME, true())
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


async def get_page(
    connection: AsyncConnection, user_id: UUID, cursor: int, max_bytes: int
) -> tuple[list[SyncedRecord], bool]:
    """Return the records after `cursor` that start within `max_bytes`, and `has_more`."""
    parameters = {"user_id": user_id, "cursor": cursor, "max_bytes": max_bytes}
    rows = (await connection.execute(SELECT_PAGE, parameters)).all()
    has_more = len(rows) > MAX_PAGE_RECORD_COUNT or bool(rows and rows[-1].end_offset >= max_bytes)
    page_rows = rows[:MAX_PAGE_RECORD_COUNT]
    return RECORD_LIST_ADAPTER.validate_python(page_rows, from_attributes=True), has_more


async def get_records_and_outcomes(
    connection: AsyncConnection, user_id: UUID, mutations: list[Mutation]
) -> tuple[list[SyncedRecord], dict[str, Outcome]]:
    """Return the stored records that `mutations` change, and the outcomes of the repeated ones."""
    keys = {name: [getattr(mutation, name) for mutation in mutations] for name in KEY_NAMES}
    result = await connection.execute(SELECT_RECORDS_AND_OUTCOMES, {"user_id": user_id, **keys})
    rows = result.all()
    record_rows = [row for row in rows if row.id is not None]
    outcomes = {
        row.mutation_id: Outcome(
            row.error and ErrorBody.model_validate(row.error),
            row.conflict and Conflict.model_validate(row.conflict),
        )
        for row in rows
        if row.mutation_id is not None
    }
    return RECORD_LIST_ADAPTER.validate_python(record_rows, from_attributes=True), outcomes
