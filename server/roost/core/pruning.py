from sqlalchemy import ColumnElement, delete, select, tuple_

from roost.core.database import Base, Database

BATCH_ROW_COUNT = 5000


async def delete_in_batches(
    database: Database, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Delete the rows that match `condition`, in statements that fit the statement timeout.

    `condition` needs an index if the table is large.
    """
    key_columns = model.__mapper__.primary_key
    batch_keys = select(*key_columns).where(condition).limit(BATCH_ROW_COUNT)
    statement = delete(model).where(condition, tuple_(*key_columns).in_(batch_keys))
    deleted_row_count = BATCH_ROW_COUNT
    while deleted_row_count == BATCH_ROW_COUNT:
        async with database.connect_autocommit() as connection:
            deleted_row_count = (await connection.execute(statement)).rowcount
