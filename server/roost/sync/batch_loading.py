"""Reads the account state, records and outcomes that a `MutationBatch` needs, in one statement."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.core.errors import ErrorBody
from roost.sync.account_state import SELECT_STATE, AccountState
from roost.sync.batch import MutationBatch, Outcome
from roost.sync.models import ProcessedMutation, Record
from roost.sync.schemas import RECORD_LIST_ADAPTER, Conflict, Mutation

KEY_NAMES = ("collection", "id", "mutation_id")

SELECT_RECORDS = select(
    Record.collection,
    Record.id,
    Record.version,
    Record.is_deleted.label("isDeleted"),
    Record.fields,
    Record.edit,
    Record.field_edits.label("fieldEdits"),
)
MUTATION_KEYS = (
    func.unnest(*(bindparam(name, type_=ARRAY(Text)) for name in KEY_NAMES))
    .table_valued(*KEY_NAMES)
    .render_derived()
)
# One lookup per key, which LIMIT stops the planner from rewriting as a join. With a join or `IN`,
# PostgreSQL scans all of a user's rows whenever its statistics underestimate them.
MUTATED_RECORD = (
    SELECT_RECORDS.where(Record.user_id == bindparam("owner_id"))
    .where(Record.collection == MUTATION_KEYS.c.collection, Record.id == MUTATION_KEYS.c.id)
    .limit(1)
    .lateral()
)
STORED_OUTCOME = (
    select(ProcessedMutation.mutation_id, ProcessedMutation.error, ProcessedMutation.conflict)
    .where(ProcessedMutation.user_id == bindparam("owner_id"))
    .where(ProcessedMutation.mutation_id == MUTATION_KEYS.c.mutation_id)
    .limit(1)
    .lateral()
)
# The limit is for the planner, which has no statistics on the single row of `SyncEpoch`.
STATE = SELECT_STATE.limit(literal_column("1")).subquery()
# One row per mutation, or one without any. Each starts with the columns of `STATE`.
SELECT_BATCH_ROWS = select(STATE, MUTATED_RECORD, STORED_OUTCOME).select_from(
    STATE.outerjoin(MUTATION_KEYS, true())
    .outerjoin(MUTATED_RECORD, true())
    .outerjoin(STORED_OUTCOME, true())
)


async def load_batch(
    connection: AsyncConnection,
    user_id: UUID,
    last_mutation_id: str | None,
    mutations: list[Mutation],
) -> MutationBatch:
    """Return a batch with the records that `mutations` change and the repeated ones' outcomes."""
    keys = {name: [getattr(mutation, name) for mutation in mutations] for name in KEY_NAMES}
    parameters = {"owner_id": user_id, "last_mutation_id": last_mutation_id, **keys}
    rows = (await connection.execute(SELECT_BATCH_ROWS, parameters)).all()
    state = AccountState(*rows[0][: len(STATE.columns)])
    record_rows = [row for row in rows if row.id is not None]
    records = RECORD_LIST_ADAPTER.validate_python(record_rows, from_attributes=True)
    outcomes = {
        row.mutation_id: Outcome(
            row.error and ErrorBody.model_validate(row.error),
            row.conflict and Conflict.model_validate(row.conflict),
        )
        for row in rows
        if row.mutation_id is not None
    }
    return MutationBatch(state, records, outcomes)
