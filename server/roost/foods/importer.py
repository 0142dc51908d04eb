"""Streams a data set into the food table. The caller's transaction makes the import atomic."""

import asyncio
import json
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.models import FoodSource, SearchTier
from roost.foods.readers.files import FoodFileError
from roost.foods.readers.food_data_central import read_food_data_central
from roost.foods.readers.open_food_facts import read_open_food_facts
from roost.foods.readers.records import FoodRecord, RowResult, SkipReason
from roost.foods.readers.sr28 import read_sr28
from roost.foods.terms import split_terms
from roost.foods.vocabulary import rebuild_vocabulary

BATCH_ROW_COUNT = 20_000
MIN_TOP_PRODUCT_SCANS = 50
MIN_POPULAR_PRODUCT_SCANS = 3

_READERS: dict[FoodSource, Callable[[Path], Iterator[RowResult]]] = {
    FoodSource.OPEN_FOOD_FACTS: read_open_food_facts,
    FoodSource.USDA_FDC: read_food_data_central,
    FoodSource.USDA_SR28: read_sr28,
}
_VALUE_COLUMNS = (
    "revision",
    "name",
    "brand",
    "synonyms",
    "kcal",
    "protein_g",
    "carbs_g",
    "fat_g",
    "grams_by_portion",
    "popularity",
    "tier",
)
_COLUMN_LIST = ", ".join(_VALUE_COLUMNS)
_NEW_VALUES = ", ".join(f"excluded.{column}" for column in (*_VALUE_COLUMNS, "terms"))
_OLD_VALUES = ", ".join(f"foods.{column}" for column in (*_VALUE_COLUMNS, "terms"))

_SETUP_STATEMENTS = (
    # Excludes a concurrent import but no reader.
    "LOCK TABLE foods IN SHARE ROW EXCLUSIVE MODE",
    "SET LOCAL work_mem = '64MB'",
    f"""CREATE TEMPORARY TABLE food_batch AS
        SELECT code, {_COLUMN_LIST}, ARRAY[]::text[] AS terms FROM foods WITH NO DATA""",
    "CREATE TEMPORARY TABLE imported_codes AS SELECT code FROM foods WITH NO DATA",
)
_UPSERT_STATEMENT = f"""
    INSERT INTO foods (code, source, {_COLUMN_LIST}, terms)
    SELECT DISTINCT ON (code) code, :source, {_COLUMN_LIST}, array_to_tsvector(terms)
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

_CopyRow = tuple[object, ...]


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
    results = _READERS[source](path)
    for statement in _SETUP_STATEMENTS:
        await session.execute(text(statement))

    batch = await asyncio.to_thread(_read_batch, results, report)
    while batch is not None:
        on_progress(report.row_count)
        # PostgreSQL writes one batch while a thread parses the next.
        write_task = asyncio.create_task(_write_batch(session, source, batch))
        try:
            batch = await asyncio.to_thread(_read_batch, results, report)
        finally:
            await write_task

    food_count = await session.scalar(text("SELECT count(DISTINCT code) FROM imported_codes"))
    if not food_count:
        raise FoodFileError(f"{path.name} has no importable {source} row. {report.format_counts()}")
    report.skipped_counts += Counter({SkipReason.DUPLICATE: report.imported_count - food_count})
    for statement in _CLEANUP_STATEMENTS:
        await session.execute(text(statement))
    await rebuild_vocabulary(session)
    return report


def _read_batch(results: Iterator[RowResult], report: ImportReport) -> list[_CopyRow] | None:
    """Return the valid rows of the next batch, or None at the end of the file."""
    previous_row_count = report.row_count
    batch = []
    for result in islice(results, BATCH_ROW_COUNT):
        report.row_count += 1
        if isinstance(result, FoodRecord):
            batch.append(_build_copy_row(result))
        else:
            report.skipped_counts[result] += 1
    return batch if report.row_count > previous_row_count else None


def _build_copy_row(food: FoodRecord) -> _CopyRow:
    return (
        food.code,
        food.revision,
        food.name,
        food.brand,
        food.synonyms,
        *food.nutrients,
        json.dumps(food.grams_by_portion),
        food.popularity,
        _choose_tier(food),
        split_terms(" ".join([food.name, food.brand, food.keywords, *food.synonyms])),
    )


def _choose_tier(food: FoodRecord) -> SearchTier:
    if not food.is_product:
        return SearchTier.GENERIC
    if food.popularity >= MIN_TOP_PRODUCT_SCANS:
        return SearchTier.TOP_PRODUCTS
    if food.popularity >= MIN_POPULAR_PRODUCT_SCANS:
        return SearchTier.POPULAR_PRODUCTS
    return SearchTier.OTHER_PRODUCTS


async def _write_batch(session: AsyncSession, source: FoodSource, batch: list[_CopyRow]) -> None:
    connection = await session.connection()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    await driver_connection.copy_records_to_table("food_batch", records=batch)
    await session.execute(text(_UPSERT_STATEMENT), {"source": source})
    await session.execute(text("INSERT INTO imported_codes SELECT code FROM food_batch"))
    await session.execute(text("TRUNCATE food_batch"))
