"""Expands a typed word into the indexed terms that it may mean."""

import string
from dataclasses import dataclass

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.models import FoodTerm, SearchTier
from roost.foods.terms import list_inflections

MAX_COMPLETION_COUNT = 8
MIN_COMPLETED_LENGTH = 2
# Below this share of the foods that it is a prefix of, a word such as "chick" counts as unfinished.
MIN_COMPLETE_WORD_SHARE = 0.05
MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_LENGTH = 20
MIN_CORRECTION_FOOD_COUNT = 3
# Product names contain misspellings, so a word is corrected even if it occurs in some, provided
# that the correction is this many times more frequent.
MIN_CORRECTION_FREQUENCY_RATIO = 20
MIN_TRIGRAM_SIMILARITY = 0.45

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
_COMPLETIONS_QUERY = text(f"""
    SELECT term, food_count, is_generic FROM food_terms
    WHERE term >= :word AND term < :end OR term = ANY(:forms)
    ORDER BY term = ANY(:forms) DESC, food_count DESC LIMIT {MAX_COMPLETION_COUNT}
""")
_EDITS_QUERY = text("""
    SELECT term FROM food_terms
    WHERE term = ANY(string_to_array(:edits, ' ')) AND food_count > :min_count
    ORDER BY food_count DESC, term LIMIT 1
""")
_SIMILAR_QUERY = text(f"""
    SELECT term FROM food_terms
    WHERE is_correction AND term % :word AND food_count > :min_count
        AND similarity(term, :word) >= {MIN_TRIGRAM_SIMILARITY}
    ORDER BY similarity(term, :word) DESC, food_count DESC, term LIMIT 1
""")


@dataclass(frozen=True)
class QueryWord:
    text: str
    # The word in singular and plural.
    forms: set[str]
    # The same for its spelling correction. Empty if it needs none.
    corrected_forms: set[str]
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
    forms = list_inflections(word)
    if len(word) < MIN_COMPLETED_LENGTH:
        return QueryWord(word, forms, corrected_forms=set(), completions=[], is_complete=False)
    parameters = {"word": word, "end": word + _LAST_CHARACTER, "forms": list(forms)}
    entries = (await session.execute(_COMPLETIONS_QUERY, parameters)).all()
    food_count = sum(entry.food_count for entry in entries)
    exact_count = sum(entry.food_count for entry in entries if entry.term in forms)
    correction = None
    if not any(entry.is_generic for entry in entries):
        correction = await _find_correction(session, word, food_count)
    return QueryWord(
        word,
        forms,
        corrected_forms=list_inflections(correction) if correction else set(),
        completions=[entry.term for entry in entries],
        is_complete=exact_count > food_count * MIN_COMPLETE_WORD_SHARE,
    )


async def _find_correction(session: AsyncSession, word: str, food_count: int) -> str | None:
    """Return the most frequent term one edit from `word`, or else the most similar term."""
    if not (word.isalpha() and MIN_CORRECTED_LENGTH <= len(word) <= MAX_CORRECTED_LENGTH):
        return None
    min_count = food_count * MIN_CORRECTION_FREQUENCY_RATIO
    edits = " ".join(_list_single_edits(word))
    correction: str | None = await session.scalar(
        _EDITS_QUERY, {"edits": edits, "min_count": min_count}
    )
    if correction is None and food_count < MIN_CORRECTION_FOOD_COUNT:
        correction = await session.scalar(_SIMILAR_QUERY, {"word": word, "min_count": min_count})
    return correction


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
