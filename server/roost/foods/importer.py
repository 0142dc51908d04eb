"""Streams a data set into the food table. The caller's transaction makes the import atomic."""

import asyncio
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.batches import VALUE_COLUMNS, Batch, parse_batches
from roost.foods.models import FoodSource, SearchTier
from roost.foods.readers.files import FoodFileError
from roost.foods.readers.food_data_central import read_food_data_central
from roost.foods.readers.open_food_facts import read_open_food_facts
from roost.foods.readers.records import DataSet, SkipReason
from roost.foods.readers.sr28 import read_sr28
from roost.foods.vocabulary import rebuild_vocabulary

_READERS: dict[FoodSource, Callable[[Path], DataSet[Any]]] = {
    FoodSource.OPEN_FOOD_FACTS: read_open_food_facts,
    FoodSource.USDA_FDC: read_food_data_central,
    FoodSource.USDA_SR28: read_sr28,
}
_COLUMN_LIST = ", ".join(VALUE_COLUMNS)
_NEW_VALUES = ", ".join(f"excluded.{column}" for column in (*VALUE_COLUMNS, "terms"))
_OLD_VALUES = ", ".join(f"foods.{column}" for column in (*VALUE_COLUMNS, "terms"))

_SETUP_STATEMENTS = (
    # Excludes a concurrent import but no reader.
    "LOCK TABLE foods IN SHARE ROW EXCLUSIVE MODE",
    "SET LOCAL work_mem = '64MB'",
    f"""CREATE TEMPORARY TABLE food_batch AS
        SELECT code, {_COLUMN_LIST}, ''::text AS terms FROM foods WITH NO DATA""",
    "CREATE TEMPORARY TABLE imported_codes AS SELECT code FROM foods WITH NO DATA",
)
_UPSERT_STATEMENT = f"""
    INSERT INTO foods (code, source, {_COLUMN_LIST}, terms)
    SELECT DISTINCT ON (code) code, :source, {_COLUMN_LIST},
        array_to_tsvector(string_to_array(terms, ' '))
    FROM food_batch ORDER BY code, revision DESC
    ON CONFLICT (code, source) DO UPDATE SET ({_COLUMN_LIST}, terms) = ({_NEW_VALUES})
    WHERE excluded.revision >= foods.revision AND ({_NEW_VALUES})::text <> ({_OLD_VALUES})::text
"""
# Every search scans the pending list of a GIN index until the list is merged into the index.
_CLEANUP_STATEMENTS = (
    "DROP TABLE food_batch, imported_codes",
    *(
        f"SELECT gin_clean_pending_list('ix_foods_terms_{tier.name.lower()}')"
        for tier in SearchTier
    ),
    "ANALYZE foods",
)


@dataclass
class ImportReport:
    row_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)

    @property
    def imported_count(self) -> int:
        return self.row_count - self.skipped_counts.total()

    def format_counts(self) -> str:
        lines = [f"Imported {self.imported_count:,} of {self.row_count:,} rows."]
        for reason, count in self.skipped_counts.most_common():
            lines.append(f"Skipped {count:,}: {reason}")
        return "\n".join(lines)


async def import_foods(
    session: AsyncSession,
    source: FoodSource,
    path: Path,
    on_progress: Callable[[int], None] = lambda row_count: None,
) -> ImportReport:
    """Add or update the foods in `path`. On FoodFileError the caller must roll back."""
    report = ImportReport()
    for statement in _SETUP_STATEMENTS:
        await session.execute(text(statement))

    batches = parse_batches(_READERS[source](path))
    batch = await asyncio.to_thread(next, batches, None)
    while batch is not None:
        report.row_count += len(batch.copy_rows) + batch.skipped_counts.total()
        report.skipped_counts += batch.skipped_counts
        on_progress(report.row_count)
        # PostgreSQL writes one batch while a thread reads the next.
        read_task = asyncio.create_task(asyncio.to_thread(next, batches, None))
        try:
            await _write_batch(session, source, batch)
        finally:
            batch = await read_task

    food_count = await session.scalar(text("SELECT count(DISTINCT code) FROM imported_codes"))
    if not food_count:
        raise FoodFileError(f"{path.name} has no importable {source} row. {report.format_counts()}")
    report.skipped_counts += Counter({SkipReason.DUPLICATE: report.imported_count - food_count})
    for statement in _CLEANUP_STATEMENTS:
        await session.execute(text(statement))
    await rebuild_vocabulary(session)
    return report


async def _write_batch(session: AsyncSession, source: FoodSource, batch: Batch) -> None:
    connection = await session.connection()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    await driver_connection.copy_records_to_table("food_batch", records=batch.copy_rows)
    await session.execute(text(_UPSERT_STATEMENT), {"source": source})
    await session.execute(text("INSERT INTO imported_codes SELECT code FROM food_batch"))
    await session.execute(text("TRUNCATE food_batch"))
