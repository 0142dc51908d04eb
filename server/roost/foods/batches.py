"""Parses a data set into batches of rows for COPY, in worker processes."""

import json
from collections import Counter, deque
from collections.abc import Callable, Iterator
from concurrent.futures import Future
from itertools import islice
from typing import NamedTuple

from loky import ProcessPoolExecutor

from roost.foods.models import SearchTier
from roost.foods.readers.records import DataSet, FoodRecord, InvalidRowError, RowT, SkipReason
from roost.foods.terms import split_terms

# Two workers parse as fast as PostgreSQL indexes.
WORKER_COUNT = 2
MIN_TOP_PRODUCT_SCANS = 50
MIN_POPULAR_PRODUCT_SCANS = 3

# A row for COPY is the code, these columns of the food table, and the space-separated terms.
VALUE_COLUMNS = (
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


class Batch(NamedTuple):
    copy_rows: list[tuple[object, ...]]
    skipped_counts: Counter[SkipReason]


def parse_batches(data_set: DataSet[RowT]) -> Iterator[Batch]:
    """Yield the batches of `data_set` in order, reading at most WORKER_COUNT batches ahead."""

    def read_rows() -> list[RowT]:
        return list(islice(data_set.rows, data_set.batch_row_count))

    # Workers take a second to start, which a file of one batch never waits for.
    yield _parse_batch(data_set.parse_row, read_rows())
    pending_batches: deque[Future[Batch]] = deque()
    # Unlike the standard library's workers, loky's do not import __main__ and with it the server.
    with ProcessPoolExecutor(WORKER_COUNT) as executor:
        while rows := read_rows():
            pending_batches.append(executor.submit(_parse_batch, data_set.parse_row, rows))
            if len(pending_batches) > WORKER_COUNT:
                yield pending_batches.popleft().result()
        for future in pending_batches:
            yield future.result()


def _parse_batch(parse_row: Callable[[RowT], FoodRecord], rows: list[RowT]) -> Batch:
    batch = Batch([], Counter())
    for row in rows:
        try:
            batch.copy_rows.append(_build_copy_row(parse_row(row)))
        except InvalidRowError as error:
            batch.skipped_counts[error.reason] += 1
    return batch


def _build_copy_row(food: FoodRecord) -> tuple[object, ...]:
    searchable_text = " ".join([food.name, food.brand, food.keywords, *food.synonyms])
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
        " ".join(split_terms(searchable_text)),
    )


def _choose_tier(food: FoodRecord) -> SearchTier:
    if not food.is_product:
        return SearchTier.GENERIC
    if food.popularity >= MIN_TOP_PRODUCT_SCANS:
        return SearchTier.TOP_PRODUCTS
    if food.popularity >= MIN_POPULAR_PRODUCT_SCANS:
        return SearchTier.POPULAR_PRODUCTS
    return SearchTier.OTHER_PRODUCTS
