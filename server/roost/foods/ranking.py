"""Orders search candidates by relevance."""

import math
from collections.abc import Iterable, Sequence
from statistics import fmean

from roost.foods.models import Food, SearchTier
from roost.foods.terms import split_terms
from roost.foods.vocabulary import QueryWord

# How well a complete word matches a longer term, as "egg" does "eggnog". An exact match is 1.
PREFIX_MATCH = 0.6

BASE_SCORE = 4.0
# USDA names put the food before the first comma: "Egg, duck" is an egg and "Bagels, egg" is not.
HEAD_COVERAGE_WEIGHT = 2.0
NAME_COVERAGE_WEIGHT = 1.0
EXACT_PHRASE_BONUS = 1.5
COMMON_FOOD_BONUS = 3.0
GENERIC_FOOD_BONUS = 0.3
POPULARITY_WEIGHT = 0.25


def rank_foods(foods: Iterable[Food], words: Sequence[QueryWord]) -> list[Food]:
    """Sort `foods` best first, keeping one of those that share a code, or a name and brand."""
    seen_keys: set[object] = set()
    ranked_foods = []
    for food in sorted(foods, key=lambda food: (-_score_food(food, words), food.name, food.code)):
        keys = {food.code, (food.name.lower(), food.brand.lower())}
        if seen_keys.isdisjoint(keys):
            ranked_foods.append(food)
        seen_keys |= keys
    return ranked_foods


def _score_food(food: Food, words: Sequence[QueryWord]) -> float:
    prior_score = BASE_SCORE + POPULARITY_WEIGHT * math.log10(1 + food.popularity)
    if food.tier == SearchTier.GENERIC and not food.brand:
        prior_score += COMMON_FOOD_BONUS if food.popularity else GENERIC_FOOD_BONUS
    brand_terms = split_terms(food.brand)
    return max(
        _score_name(name, brand_terms, words, prior_score) for name in [food.name, *food.synonyms]
    )


def _score_name(
    name: str, brand_terms: list[str], words: Sequence[QueryWord], prior_score: float
) -> float:
    name_terms = split_terms(name)
    head_length = len(split_terms(name.partition(",")[0]))
    matches = [[_match_term(word, term) for term in name_terms + brand_terms] for word in words]
    query_coverage = fmean([max(word_matches, default=0) for word_matches in matches])
    term_matches = [max(column) for column in zip(*matches, strict=True)]
    is_exact_phrase = len(words) > 1 and name_terms == [word.text for word in words]
    return query_coverage * (
        prior_score
        + EXACT_PHRASE_BONUS * is_exact_phrase
        + HEAD_COVERAGE_WEIGHT * fmean(term_matches[:head_length] or [0])
        + NAME_COVERAGE_WEIGHT * fmean(term_matches[: len(name_terms)] or [0])
    )


def _match_term(word: QueryWord, term: str) -> float:
    if term in word.forms:
        return 1
    if term.startswith(word.text):
        return PREFIX_MATCH if word.is_complete else 1
    return 0
