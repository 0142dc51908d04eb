"""Pages of changed records as JSON. PostgreSQL serializes them, which spares the event loop."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, bindparam, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from roost.sync.models import VERSION_INDEX_PREDICATE, Record
from roost.sync.schemas import RECORD_LIST_ADAPTER, SyncedRecord

MAX_PAGE_RECORD_COUNT = 2000

END_OFFSET = func.sum(Record.byte_count).over(order_by=Record.version, rows=(None, 0))
CANDIDATES = (
    select(Record.__table__, END_OFFSET.label("end_offset"))
    .where(Record.user_id == bindparam("user_id"))
    .where(Record.version > bindparam("cursor"), VERSION_INDEX_PREDICATE)
    .order_by(Record.version)
    .limit(MAX_PAGE_RECORD_COUNT + 1)
    .subquery()
)
# A `SyncedRecord`. `||` with NULL gives NULL, which `concat` skips, so an empty member is omitted.
RECORD_JSON = func.concat(
    *('{"collection":', func.to_json(CANDIDATES.c.collection)),
    *(',"id":', func.to_json(CANDIDATES.c.id)),
    *(',"version":', CANDIDATES.c.version),
    *(',"isDeleted":', func.to_json(CANDIDATES.c.is_deleted)),
    *(',"fields":', CANDIDATES.c.fields),
    literal(',"edit":').concat(CANDIDATES.c.edit.cast(Text)),
    literal(',"fieldEdits":').concat(func.nullif(CANDIDATES.c.field_edits.cast(Text), "{}")),
    "}",
)
SELECT_PAGE = (
    select(RECORD_JSON, CANDIDATES.c.version, CANDIDATES.c.end_offset)
    .where(CANDIDATES.c.end_offset - CANDIDATES.c.byte_count < bindparam("max_bytes"))
    .order_by(CANDIDATES.c.version)
)


@dataclass(frozen=True)
class Page:
    records_json: str
    next_cursor: int
    has_more: bool


def create_last_page(records: list[SyncedRecord], cursor: int) -> Page:
    """`records` are all those after `cursor`, in version order."""
    records_json = RECORD_LIST_ADAPTER.dump_json(records).decode()
    return Page(records_json, records[-1].version if records else cursor, has_more=False)


async def get_page(connection: AsyncConnection, user_id: UUID, cursor: int, max_bytes: int) -> Page:
    """Return the records after `cursor` that start within `max_bytes`."""
    parameters = {"user_id": user_id, "cursor": cursor, "max_bytes": max_bytes}
    rows = (await connection.execute(SELECT_PAGE, parameters)).all()
    if not rows:
        return create_last_page([], cursor)
    page_rows = rows[:MAX_PAGE_RECORD_COUNT]
    return Page(
        records_json=f"[{','.join(record_json for record_json, _, _ in page_rows)}]",
        next_cursor=page_rows[-1].version,
        has_more=len(rows) > MAX_PAGE_RECORD_COUNT or rows[-1].end_offset >= max_bytes,
    )
