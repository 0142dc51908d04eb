"""Orders search candidates by relevance."""

import math
from collections.abc import Iterable, Sequence

from roost.foods.models import Food, SearchTier
from roost.foods.terms import split_terms
from roost.foods.vocabulary import QueryWord

# How well an indexed word matches a longer term ("egg", "eggnog") or its own spelling correction.
PARTIAL_MATCH = 0.6

BASE_SCORE = 4.0
# USDA names put the food before the first comma: "Egg, duck" is an egg and "Bagels, egg" is not.
HEAD_COVERAGE_WEIGHT = 2.0
NAME_COVERAGE_WEIGHT = 1.0
EXACT_PHRASE_BONUS = 2.0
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
    names = [food.name, *food.synonyms]
    return max(_score_name(name, food.brand, words, prior_score) for name in names)


def _score_name(name: str, brand: str, words: Sequence[QueryWord], prior_score: float) -> float:
    head, _, qualifiers = name.partition(",")
    head_terms = split_terms(head)
    name_terms = head_terms + split_terms(qualifiers)
    terms = name_terms + split_terms(brand)
    match_sum = head_match_sum = name_match_sum = 0.0
    for word in words:
        match, index = _find_best_match(word, terms)
        match_sum += match
        head_match_sum += match if index < len(head_terms) else 0
        name_match_sum += match if index < len(name_terms) else 0
    is_exact_phrase = len(words) > 1 and name_terms == [word.text for word in words]
    return (match_sum / len(words)) * (
        prior_score
        + EXACT_PHRASE_BONUS * is_exact_phrase
        + HEAD_COVERAGE_WEIGHT * head_match_sum / (len(head_terms) or 1)
        + NAME_COVERAGE_WEIGHT * name_match_sum / (len(name_terms) or 1)
    )


def _find_best_match(word: QueryWord, terms: list[str]) -> tuple[float, int]:
    """Return how well `word` matches one of `terms`, from 0 to 1, and the index of that term."""
    for index, term in enumerate(terms):
        if term in word.forms:
            return 1, index
    for index, term in enumerate(terms):
        if term.startswith(word.text):
            return (PARTIAL_MATCH if word.is_complete else 1), index
        if term in word.corrected_forms:
            return (PARTIAL_MATCH if word.completions else 1), index
    return 0, 0
