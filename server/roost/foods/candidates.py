"""Finds the foods that a search ranks. Building a statement takes longer than running it."""

from collections.abc import Sequence
from itertools import combinations
from typing import Any

from sqlalchemy import (
    CTE,
    CompoundSelect,
    Select,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.models import Food, FoodRow, SearchTier
from roost.foods.vocabulary import QueryWord

MAX_GENERIC_CANDIDATES = 40
MAX_CANDIDATES_PER_PRODUCT_TIER = 25
# A tier is skipped once the earlier ones supply this many products.
MIN_PRODUCT_CANDIDATES = 10
MAX_SCANNED_PRODUCTS_PER_TIER = 500

FOOD_COLUMNS = Food.__table__.c
SELECT_FOODS = select(*FOOD_COLUMNS[FoodRow._fields])
PRODUCT_TIERS = [tier for tier in SearchTier if tier != SearchTier.GENERIC]


def _select_matches(tier: SearchTier) -> Select[*tuple[Any, ...]]:
    """The statement takes its tsquery as the parameter `tier.name`."""
    return SELECT_FOODS.where(
        # A generic plan can use a partial index only if the tier is a literal.
        FOOD_COLUMNS.tier == literal_column(str(tier.value)),
        FOOD_COLUMNS.terms.bool_op("@@")(cast(bindparam(tier.name), TSQUERY)),
    )


def _select_distinct_products(tier: SearchTier) -> Select[*tuple[Any, ...]]:
    product = _select_matches(tier).limit(MAX_SCANNED_PRODUCTS_PER_TIER).subquery().c
    # One product has a barcode for each pack size and country.
    return (
        select(*product)
        .ext(distinct_on(product.name, product.brand))
        .order_by(product.name, product.brand, product.popularity.desc())
    )


def _select_most_popular(foods: Select[*tuple[Any, ...]], limit: int) -> Select[*tuple[Any, ...]]:
    food = foods.subquery().c
    order = (food.popularity.desc(), func.length(food.name), food.code)
    return select(*food).order_by(*order).limit(limit)


SELECT_GENERIC_CANDIDATES = _select_most_popular(
    _select_matches(SearchTier.GENERIC), MAX_GENERIC_CANDIDATES
)


def _select_all_candidates() -> CompoundSelect[*tuple[Any, ...]]:
    """PostgreSQL evaluates a tier's condition once, and reads its index only if that holds."""
    tiers: list[CTE] = []
    for tier in PRODUCT_TIERS:
        products = _select_most_popular(
            _select_distinct_products(tier), MAX_CANDIDATES_PER_PRODUCT_TIER
        )
        if tiers:
            earlier_products = union_all(*(select(cte.c.code) for cte in tiers)).subquery()
            earlier_count = select(func.count()).select_from(earlier_products).scalar_subquery()
            products = select(products.subquery()).where(earlier_count < MIN_PRODUCT_CANDIDATES)
        tiers.append(products.cte())
    return union_all(SELECT_GENERIC_CANDIDATES, *(select(cte) for cte in tiers))


SELECT_ALL_CANDIDATES = _select_all_candidates()


async def find_candidates(session: AsyncSession, words: Sequence[QueryWord]) -> list[FoodRow]:
    """Find the foods that match all of `words`, or else the generic ones that match all but one."""
    tsqueries = {tier.name: _build_tsquery(words, tier) for tier in SearchTier}
    rows = (await session.execute(SELECT_ALL_CANDIDATES, tsqueries)).all()
    if not rows and len(words) > 1:
        subsets = combinations(words, len(words) - 1)
        tsquery = " | ".join(_build_tsquery(subset, SearchTier.GENERIC) for subset in subsets)
        parameters = {SearchTier.GENERIC.name: tsquery}
        rows = (await session.execute(SELECT_GENERIC_CANDIDATES, parameters)).all()
    return [FoodRow(*row) for row in rows]


def _build_tsquery(words: Sequence[QueryWord], tier: SearchTier) -> str:
    """Require one alternative of each word. Terms are alphanumeric and need no escaping."""
    clauses = []
    for word in words:
        terms = set(word.forms)
        # A prefix operator reads every matching index entry, which only the small tiers can afford.
        if tier <= SearchTier.TOP_PRODUCTS:
            terms.add(f"{word.text}:*")
        elif not word.is_complete or word is words[-1]:
            terms.update(word.completions)
        # A lone word that occurs in some product may be a small brand, which the many products of
        # its correction would displace.
        if tier == SearchTier.GENERIC or len(words) > 1 or not word.completions:
            terms |= word.corrected_forms
        clauses.append(f"({' | '.join(terms)})")
    return " & ".join(clauses)
