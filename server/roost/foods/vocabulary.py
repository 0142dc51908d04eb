"""Expands a typed word into the indexed terms that it may mean."""

import string
from dataclasses import dataclass

from sqlalchemy import delete, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.models import FoodTerm, SearchTier
from roost.foods.terms import list_inflections

MAX_COMPLETION_COUNT = 8
MIN_COMPLETED_LENGTH = 2
MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_LENGTH = 20
MIN_CORRECTION_FOOD_COUNT = 3
# Product names contain misspellings, so a word is corrected even if it occurs in some, provided
# that the correction is this many times more frequent.
MIN_CORRECTION_FREQUENCY_RATIO = 20
MIN_TRIGRAM_SIMILARITY = 0.35

_LAST_CHARACTER = "\U0010ffff"
_INSERT_TERMS_STATEMENT = text(f"""
    INSERT INTO food_terms (term, food_count, is_generic, is_correction)
    SELECT term, count(*), bool_or(is_generic),
        bool_or(is_generic) OR count(*) >= {MIN_CORRECTION_FOOD_COUNT}
    FROM (
        SELECT unnest(tsvector_to_array(terms)) AS term, tier = {SearchTier.GENERIC} AS is_generic
        FROM foods
    ) AS occurrences
    GROUP BY term ORDER BY term COLLATE "C"
""")


@dataclass(frozen=True)
class QueryWord:
    text: str
    # The word and its spelling correction, each in singular and plural.
    forms: set[str]
    # The most frequent terms that start with the word.
    completions: list[str]
    # False if the word is probably still being typed.
    is_complete: bool


async def rebuild_vocabulary(session: AsyncSession) -> None:
    await session.execute(delete(FoodTerm))
    await session.execute(_INSERT_TERMS_STATEMENT)
    await session.execute(text("SELECT gin_clean_pending_list('ix_food_terms_trigrams')"))
    await session.execute(text("ANALYZE food_terms"))


async def expand_word(session: AsyncSession, word: str) -> QueryWord:
    completions = await _find_completions(session, word)
    forms = list_inflections(word)
    if not any(completion.is_generic for completion in completions):
        food_count = sum(completion.food_count for completion in completions)
        if correction := await _find_correction(session, word, food_count):
            forms |= list_inflections(correction)
    return QueryWord(
        text=word,
        forms=forms,
        completions=[completion.term for completion in completions],
        is_complete=any(entry.is_generic and entry.term in forms for entry in completions),
    )


async def _find_completions(session: AsyncSession, word: str) -> list[FoodTerm]:
    if len(word) < MIN_COMPLETED_LENGTH:
        return []
    statement = (
        select(FoodTerm)
        .where(FoodTerm.term >= word, FoodTerm.term < word + _LAST_CHARACTER)
        .order_by(FoodTerm.term != word, FoodTerm.food_count.desc())
        .limit(MAX_COMPLETION_COUNT)
    )
    return list(await session.scalars(statement))


async def _find_correction(session: AsyncSession, word: str, food_count: int) -> str | None:
    """Return the most frequent term one edit from `word`, or else the most similar term."""
    if not (word.isalpha() and MIN_CORRECTED_LENGTH <= len(word) <= MAX_CORRECTED_LENGTH):
        return None
    candidates = select(FoodTerm.term).limit(1)
    candidates = candidates.where(FoodTerm.food_count > food_count * MIN_CORRECTION_FREQUENCY_RATIO)
    edits = func.string_to_array(" ".join(_list_single_edits(word)), " ")
    correction = await session.scalar(
        candidates.where(FoodTerm.term == func.any(edits)).order_by(FoodTerm.food_count.desc())
    )
    if correction is not None or food_count > MIN_CORRECTION_FREQUENCY_RATIO:
        return correction
    similarity = func.similarity(FoodTerm.term, word)
    return await session.scalar(
        candidates.where(
            FoodTerm.is_correction,
            FoodTerm.term.bool_op("%")(word),
            similarity >= MIN_TRIGRAM_SIMILARITY,
        ).order_by(similarity.desc(), FoodTerm.food_count.desc())
    )


def _list_single_edits(word: str) -> set[str]:
    """List every deletion, transposition, substitution and insertion of one letter.

    Trigrams miss these in short words: "mlik" and "milk" share one of nine.
    """
    edits = set()
    for index in range(len(word) + 1):
        prefix, suffix = word[:index], word[index:]
        edits.add(prefix + suffix[1:])
        edits.add(prefix + suffix[:2][::-1] + suffix[2:])
        for letter in string.ascii_lowercase:
            edits.update((prefix + letter + suffix[1:], prefix + letter + suffix))
    return edits
