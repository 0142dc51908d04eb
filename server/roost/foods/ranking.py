"""Orders search candidates by relevance."""

import math
import re
from collections.abc import Iterable, Sequence
from typing import NamedTuple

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
CATEGORY_PENALTY = 0.4
RARELY_LOGGED_PENALTY = 1.5
REGIONAL_FOOD_PENALTY = 3.0

# Some USDA names put a category before the food: "Fish, sardine", "Beverages, almond milk".
_CATEGORY_PATTERN = re.compile(
    "(Alcoholic beverage|Beverages|Candies|Cereals|Cereals ready-to-eat|Cheese|Cookies|Crustaceans"
    "|Fast foods|Fish|Melons|Mollusks|Nuts|Sauce|Seeds|Snacks|Spices|Squash), "
)
_RARELY_LOGGED_PATTERN = re.compile(
    "^Babyfood|^Infant formula|^Fish oil|unprepared|dry,? mix|concentrate|dehydrated|imitation"
    "|substitute|sprouted|meatless|extender|condensed|ready-to-bake|industrial"
)
# USDA's surveys of Native American communities: "Melon, banana (Navajo)".
_REGIONAL_FOOD_PATTERN = re.compile(
    r"\((Alaska Native|Apache|Hopi|Navajo|Northern Plains Indians|Shoshone Bannock)\)"
)


class _NameMatch(NamedTuple):
    """The matched fractions of the query, of the name before its first comma, and of the name."""

    query_coverage: float
    head_coverage: float
    name_coverage: float
    is_exact_phrase: bool

    def calculate_score(self, prior_score: float) -> float:
        return self.query_coverage * (
            prior_score
            + HEAD_COVERAGE_WEIGHT * self.head_coverage
            + NAME_COVERAGE_WEIGHT * self.name_coverage
            + EXACT_PHRASE_BONUS * self.is_exact_phrase
        )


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
    prior_score = _calculate_prior_score(food)
    scores = [_match_name(food.name, food.brand, words).calculate_score(prior_score)]
    for synonym in food.synonyms:
        match = _match_name(synonym, food.brand, words)
        # Part of a synonym is weak evidence: "cherry" does not mean "cherry tomatoes".
        weight = 1 if match.head_coverage >= 1 else PARTIAL_MATCH
        scores.append(weight * match.calculate_score(prior_score))
    if food.tier == SearchTier.GENERIC and (category := _CATEGORY_PATTERN.match(food.name)):
        match = _match_name(food.name[category.end() :], food.brand, words)
        scores.append(match.calculate_score(prior_score - CATEGORY_PENALTY))
    return max(scores)


def _calculate_prior_score(food: Food) -> float:
    score = BASE_SCORE + POPULARITY_WEIGHT * math.log10(1 + food.popularity)
    if food.tier != SearchTier.GENERIC:
        return score
    if food.popularity:
        return score + COMMON_FOOD_BONUS
    if _REGIONAL_FOOD_PATTERN.search(food.name):
        return score - REGIONAL_FOOD_PENALTY
    if _RARELY_LOGGED_PATTERN.search(food.name):
        return score - RARELY_LOGGED_PENALTY
    return score if food.brand else score + GENERIC_FOOD_BONUS


def _match_name(name: str, brand: str, words: Sequence[QueryWord]) -> _NameMatch:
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
    return _NameMatch(
        query_coverage=match_sum / len(words),
        head_coverage=head_match_sum / (len(head_terms) or 1),
        name_coverage=name_match_sum / (len(name_terms) or 1),
        is_exact_phrase=len(words) > 1 and name_terms == [word.text for word in words],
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
