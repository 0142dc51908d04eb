"""Stores the records, outcomes and counters of a `MutationBatch` in one statement."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.database import Base
from roost.sync.batch import MutationBatch, Outcome
from roost.sync.models import ProcessedMutation, Record, VersionCounter
from roost.sync.schemas import SyncedRecord
from roost.sync.storage_size import count_record_bytes

RECORD_KEY_COLUMNS = ("collection", "id")
RECORD_VALUE_COLUMNS = ("version", "is_deleted", "fields", "edit", "field_edits", "byte_count")
RECORD_COLUMNS = RECORD_KEY_COLUMNS + RECORD_VALUE_COLUMNS
OUTCOME_COLUMNS = ("mutation_id", "error", "conflict")
OWNER_ID = bindparam("owner_id", type_=Uuid[UUID]())


def _build_array_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Build an insert of any number of rows, which takes one array parameter per column."""
    arrays = [
        bindparam(f"{name}_array", type_=ARRAY(model.__table__.c[name].type, dimensions=1))
        for name in column_names
    ]
    rows = select(OWNER_ID, *(func.unnest(array) for array in arrays))
    return insert(model).from_select(["user_id", *column_names], rows)


INSERT_OUTCOMES = _build_array_insert(ProcessedMutation, OUTCOME_COLUMNS)
INSERT_RECORDS = _build_array_insert(Record, RECORD_COLUMNS)
UPSERT_RECORDS = INSERT_RECORDS.on_conflict_do_update(
    index_elements=["user_id", *RECORD_KEY_COLUMNS],
    set_={name: INSERT_RECORDS.excluded[name] for name in RECORD_VALUE_COLUMNS},
)
SAVE_BATCH = (
    update(VersionCounter)
    .where(VersionCounter.user_id == OWNER_ID)
    .values(version=bindparam("last_version"), stored_byte_count=bindparam("account_byte_count"))
    .add_cte(UPSERT_RECORDS.cte(), INSERT_OUTCOMES.cte())
)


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
    record_rows = [_build_record_row(record) for record in batch.changed_records.values()]
    outcome_rows = [_build_outcome_row(*item) for item in batch.new_outcomes.items()]
    parameters = {
        "owner_id": user_id,
        "last_version": batch.counters.version,
        "account_byte_count": batch.counters.stored_byte_count,
        **{f"{name}_array": [row[name] for row in record_rows] for name in RECORD_COLUMNS},
        **{f"{name}_array": [row[name] for row in outcome_rows] for name in OUTCOME_COLUMNS},
    }
    await connection.execute(SAVE_BATCH, parameters)
