"""Expands a typed word into the indexed terms that it may mean."""

import string
from dataclasses import dataclass
from itertools import chain, pairwise
from typing import NamedTuple

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from roost.foods.models import FoodTerm, SearchTier
from roost.foods.terms import list_inflections

MAX_COMPLETION_COUNT = 8
# A shorter word is a prefix of too many terms to rank them quickly.
MIN_COMPLETED_LENGTH = 3
# Below this share of the foods that it is a prefix of, a word such as "chick" counts as unfinished.
MIN_COMPLETE_WORD_SHARE = 0.05
MIN_PART_LENGTH = 3
MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_LENGTH = 20
MIN_CORRECTION_FOOD_COUNT = 3
# Product names contain misspellings, so a word is corrected even if it occurs in some, provided
# that the correction is this many times more frequent, or is generic and more frequent.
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
_TERMS_QUERY = text(f"""
    SELECT term, food_count, is_generic FROM food_terms
    WHERE term = ANY(string_to_array(:terms, ' '))
    UNION
    SELECT completions.* FROM unnest(string_to_array(:prefixes, ' ')) AS prefix, LATERAL (
        SELECT term, food_count, is_generic FROM food_terms
        WHERE term >= prefix AND term < prefix || '{_LAST_CHARACTER}'
        ORDER BY food_count DESC LIMIT {MAX_COMPLETION_COUNT}
    ) AS completions
""")
_EDITS_QUERY = text("""
    SELECT term FROM food_terms
    WHERE term = ANY(string_to_array(:edits, ' '))
        AND (food_count > :min_count OR is_generic AND food_count > :food_count)
    ORDER BY food_count DESC, term LIMIT 1
""")
_SIMILAR_QUERY = text(f"""
    SELECT term FROM food_terms
    WHERE is_correction AND term % :word AND food_count > :min_count
        AND similarity(term, :word) >= {MIN_TRIGRAM_SIMILARITY}
    ORDER BY similarity(term, :word) DESC, food_count DESC, term LIMIT 1
""")


class _Entry(NamedTuple):
    term: str
    food_count: int
    is_generic: bool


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


async def expand_words(session: AsyncSession, words: list[str]) -> list[QueryWord]:
    """Expand each of `words`. Joined words, such as "peanutbutter", become two."""
    entries = await _fetch_entries(session, words)
    terms = {entry.term for entry in entries}
    query_words = []
    for word in words:
        query_word = await _expand_word(session, word, entries)
        parts = _find_parts(query_word, entries)
        # Both words of "oat meal" match "oatmeal".
        query_word.forms.update(terms & {"".join(pair) for pair in pairwise(words) if word in pair})
        query_words += await expand_words(session, list(parts)) if parts else [query_word]
    return query_words


async def _fetch_entries(session: AsyncSession, words: list[str]) -> list[_Entry]:
    """Fetch the inflections, the possible parts and the frequent completions of `words`."""
    terms = [term for word in words for term in chain(list_inflections(word), *_list_splits(word))]
    terms += map("".join, pairwise(words))
    prefixes = [word for word in words if len(word) >= MIN_COMPLETED_LENGTH]
    parameters = {"terms": " ".join(terms), "prefixes": " ".join(prefixes)}
    return [_Entry(*row) for row in await session.execute(_TERMS_QUERY, parameters)]


def _list_splits(word: str) -> list[tuple[str, str]]:
    indexes = range(MIN_PART_LENGTH, min(len(word), MAX_CORRECTED_LENGTH) - MIN_PART_LENGTH + 1)
    return [(word[:index], word[index:]) for index in indexes]


def _find_parts(word: QueryWord, entries: list[_Entry]) -> tuple[str, str] | None:
    """Return the two generic terms that `word` joins, if it is much rarer than both."""
    own_entries = _select_entries(word.text, word.forms, entries)
    if any(entry.is_generic for entry in own_entries):
        return None
    min_count = MIN_CORRECTION_FREQUENCY_RATIO * sum(entry.food_count for entry in own_entries)
    terms = {entry.term for entry in entries if entry.is_generic and entry.food_count > min_count}
    parts = next(filter(terms.issuperset, _list_splits(word.text)), None)
    # One typing error is likelier: "pinapple" is not a pin and an apple.
    return (
        parts if parts and word.corrected_forms.isdisjoint(_list_single_edits(word.text)) else None
    )


def _select_entries(word: str, forms: set[str], entries: list[_Entry]) -> list[_Entry]:
    return [entry for entry in entries if entry.term in forms or entry.term.startswith(word)]


async def _expand_word(session: AsyncSession, word: str, all_entries: list[_Entry]) -> QueryWord:
    forms = list_inflections(word)
    if len(word) < MIN_COMPLETED_LENGTH:
        return QueryWord(word, forms, corrected_forms=set(), completions=[], is_complete=False)
    entries = _select_entries(word, forms, all_entries)
    generic_entries = [entry for entry in entries if entry.is_generic]
    # A product called "Cauli rice" does not make "cauli" a complete word.
    trusted_entries = generic_entries or entries
    food_count = sum(entry.food_count for entry in trusted_entries)
    exact_count = sum(entry.food_count for entry in trusted_entries if entry.term in forms)
    correction = None if generic_entries else await _find_correction(session, word, food_count)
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
        _EDITS_QUERY, {"edits": edits, "min_count": min_count, "food_count": food_count}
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
