from enum import IntEnum, StrEnum
from typing import NamedTuple

from sqlalchemy import BigInteger, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSON, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from roost.core.database import Base


class FoodSource(StrEnum):
    OPEN_FOOD_FACTS = "open_food_facts"
    USDA_FDC = "usda_fdc"
    USDA_SR28 = "usda_sr28"


class SearchTier(IntEnum):
    """Disjoint sets of foods with an index each, so that a search rarely reads the large ones."""

    GENERIC = 0
    TOP_PRODUCTS = 1
    POPULAR_PRODUCTS = 2
    OTHER_PRODUCTS = 3


class Food(Base):
    __tablename__ = "foods"
    __table_args__ = tuple(
        Index(
            f"ix_foods_terms_{tier.name.lower()}",
            "terms",
            postgresql_using="gin",
            postgresql_where=text(f"tier = {tier}"),
        )
        for tier in SearchTier
    )

    # The GTIN-14 of a product, or the source's own number for a generic food.
    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)
    # Orders the source's versions of one food: an import never replaces a higher revision.
    revision: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]
    brand: Mapped[str]
    synonyms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    # JSON keeps the order of keys, which JSONB does not. The first portion is the usual one.
    grams_by_portion: Mapped[dict[str, float]] = mapped_column(JSON)
    # A product's scan count. For a generic food, positive only if it is a common food.
    popularity: Mapped[int] = mapped_column(BigInteger)
    tier: Mapped[int] = mapped_column(SmallInteger)
    terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)


class FoodRow(NamedTuple):
    """The columns of `Food` that a search reads. Mapped objects take longer to load and rank."""

    code: str
    source: str
    name: str
    brand: str
    synonyms: list[str]
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    grams_by_portion: dict[str, float]
    popularity: int
    tier: int


class FoodTerm(Base):
    """The vocabulary of `Food.terms`, for completion and spelling. Each import rebuilds it."""

    __tablename__ = "food_terms"
    __table_args__ = (
        Index(
            "ix_food_terms_trigrams",
            "term",
            postgresql_using="gin",
            postgresql_ops={"term": "gin_trgm_ops"},
            postgresql_where=text("is_correction"),
        ),
    )

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    food_count: Mapped[int]
    # Generic foods have edited names, so their terms are known to be spelled correctly.
    is_generic: Mapped[bool]
    # Whether the term may replace a misspelled word. Rare terms are often misspellings themselves.
    is_correction: Mapped[bool]
