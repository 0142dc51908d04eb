"""Counts the rows that PostgreSQL reads, with statistics that predate the rider's history."""

from sqlalchemy import text

from roost.sync.batch_loading import load_batch
from roost.sync.schemas import Mutation
from tests.support.sync import create_drink_mutations

INSERT_HISTORY = text(
    "WITH inserted AS (INSERT INTO records SELECT :user_id, 'drinks', number, number, false, '{}'"
    " FROM generate_series(1, 5000) AS number RETURNING user_id, id)"
    " INSERT INTO processed_mutations SELECT user_id, id FROM inserted"
)
COUNT_READ_ROWS = text(
    "SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables"
    " WHERE relname IN ('records', 'processed_mutations')"
)


async def test_new_mutations_read_no_row_of_the_history(rider, create_rider, database):
    other_rider = await create_rider()
    mutations = [Mutation.model_validate(payload) for payload in create_drink_mutations(20)]
    async with database.engine.connect() as connection:
        await connection.execute(INSERT_HISTORY, {"user_id": other_rider.user_id})
        await connection.execute(text("ANALYZE records, processed_mutations"))
        await connection.execute(INSERT_HISTORY, {"user_id": rider.user_id})
        initial_row_count = await connection.scalar(COUNT_READ_ROWS)

        await load_batch(connection, rider.user_id, None, mutations)

        assert await connection.scalar(COUNT_READ_ROWS) - initial_row_count == 0
