"""Stores the records, outcomes and last version of a `MutationBatch` in one statement."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.database import Base
from roost.core.errors import ServiceUnavailableError
from roost.sync.account_state import LOCK_USER, WRITER_TRANSACTION_ID
from roost.sync.batch import MutationBatch, Outcome
from roost.sync.models import ProcessedMutation, Record, VersionCounter
from roost.sync.schemas import SyncedRecord
from roost.sync.storage_size import count_record_bytes

RECORD_KEY_COLUMNS = ("collection", "id")
RECORD_VALUE_COLUMNS = ("version", "is_deleted", "fields", "edit", "field_edits", "byte_count")
RECORD_COLUMNS = RECORD_KEY_COLUMNS + RECORD_VALUE_COLUMNS
OUTCOME_COLUMNS = ("mutation_id", "error", "conflict")

# A compare-and-swap. The inserts select from its result, so they write nothing when it fails.
UPDATED_COUNTER = (
    update(VersionCounter)
    .where(VersionCounter.user_id == LOCK_USER.scalar_subquery())
    .where(bindparam("writer_transaction_id") == WRITER_TRANSACTION_ID)
    .values(version=bindparam("last_version"), stored_byte_count=bindparam("account_byte_count"))
    .returning(VersionCounter.user_id)
    .cte()
)


class ConcurrentWriteError(ServiceUnavailableError):
    """It cannot occur while the account's state is locked."""


def _build_array_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Build an insert of any number of rows, which takes one array parameter per column."""
    arrays = [
        bindparam(f"{name}_array", type_=ARRAY(model.__table__.c[name].type, dimensions=1))
        for name in column_names
    ]
    rows = select(UPDATED_COUNTER.c.user_id, *(func.unnest(array) for array in arrays))
    return insert(model).from_select(["user_id", *column_names], rows)


INSERT_OUTCOMES = _build_array_insert(ProcessedMutation, OUTCOME_COLUMNS)
INSERT_RECORDS = _build_array_insert(Record, RECORD_COLUMNS)
UPSERT_RECORDS = INSERT_RECORDS.on_conflict_do_update(
    index_elements=["user_id", *RECORD_KEY_COLUMNS],
    set_={name: INSERT_RECORDS.excluded[name] for name in RECORD_VALUE_COLUMNS},
)
SAVE_BATCH = select(UPDATED_COUNTER).add_cte(UPSERT_RECORDS.cte(), INSERT_OUTCOMES.cte())


def _build_record_row(record: SyncedRecord) -> dict[str, Any]:
    return dict(
        record,
        edit=record.edit and record.edit.model_dump(),
        field_edits={name: edit.model_dump() for name, edit in record.field_edits.items()},
        byte_count=count_record_bytes(record),
    )


def _build_outcome_row(mutation_id: str, outcome: Outcome) -> dict[str, Any]:
    return {
        "mutation_id": mutation_id,
        "error": outcome.error and outcome.error.model_dump(),
        "conflict": outcome.conflict and outcome.conflict.model_dump(),
    }


async def save_batch(connection: AsyncConnection, user_id: UUID, batch: MutationBatch) -> None:
    """Raise `ConcurrentWriteError` unless the counter row is as `batch.initial_state` read it."""
    record_rows = [_build_record_row(record) for record in batch.changed_records.values()]
    outcome_rows = [_build_outcome_row(*item) for item in batch.new_outcomes.items()]
    parameters = {
        "owner_id": user_id,
        "writer_transaction_id": batch.initial_state.writer_transaction_id,
        "last_version": batch.last_version,
        "account_byte_count": batch.stored_byte_count,
        **{f"{name}_array": [row[name] for row in record_rows] for name in RECORD_COLUMNS},
        **{f"{name}_array": [row[name] for row in outcome_rows] for name in OUTCOME_COLUMNS},
    }
    if await connection.scalar(SAVE_BATCH, parameters) is None:
        raise ConcurrentWriteError(f"The version counter of user {user_id} is absent or changed")
