"""Orders search candidates by relevance."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from roost.foods.models import FoodRow, FoodSource, SearchTier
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
# Puts the dish "Sushi" above even the most scanned product of that name.
GENERIC_NAME_BONUS = 1.5
POPULARITY_WEIGHT = 0.25
CATEGORY_PENALTY = 0.4
RARELY_LOGGED_PENALTY = 1.5
REGIONAL_FOOD_PENALTY = 3.0

# Some USDA names put a category before the food: "Fish, sardine", "Beverages, almond milk".
_CATEGORY_PATTERN = re.compile(
    "(Alcoholic beverage|Beverages|Candies|Cereals|Cereals ready-to-eat|Cheese|Coffee|Cookies"
    "|Crustaceans|Fast foods|Fish|Melons|Mollusks|Nuts|Sauce|Seeds|Snacks|Spices|Squash), "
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

    def calculate_score(self, prior_score: float, whole_name_bonus: float = 0) -> float:
        return self.query_coverage * (
            prior_score
            + HEAD_COVERAGE_WEIGHT * self.head_coverage
            + NAME_COVERAGE_WEIGHT * self.name_coverage
            + EXACT_PHRASE_BONUS * self.is_exact_phrase
            + whole_name_bonus * (self.name_coverage >= 1)
        )


def rank_foods(foods: Sequence[FoodRow], words: Sequence[QueryWord]) -> list[FoodRow]:
    """Sort `foods` best first, keeping one of those that share a code, or a name and brand."""
    common_food_words = _trust_corrections(words, foods)

    def get_sort_key(food: FoodRow) -> tuple[float, str, str]:
        is_common = food.tier == SearchTier.GENERIC and food.popularity > 0
        return -_score_food(food, common_food_words if is_common else words), food.name, food.code

    seen_keys: set[object] = set()
    ranked_foods = []
    for food in sorted(foods, key=get_sort_key):
        keys = {food.code, (food.name.lower(), food.brand.lower())}
        if seen_keys.isdisjoint(keys):
            ranked_foods.append(food)
        seen_keys |= keys
    return ranked_foods


def _trust_corrections(words: Sequence[QueryWord], foods: Sequence[FoodRow]) -> list[QueryWord]:
    """Make each correction a full match, unless a top product has the word as typed ("milka")."""

    def is_misspelled(word: QueryWord) -> bool:
        return bool(word.corrected_forms) and not any(
            word.text in split_terms(f"{food.name} {food.brand}")
            for food in foods
            if food.tier == SearchTier.TOP_PRODUCTS
        )

    return [replace(word, completions=[]) if is_misspelled(word) else word for word in words]


def _score_food(food: FoodRow, words: Sequence[QueryWord]) -> float:
    prior_score = _calculate_prior_score(food)
    is_dish = food.tier == SearchTier.GENERIC and food.source == FoodSource.USDA_FDC
    name_bonus = GENERIC_NAME_BONUS * is_dish
    scores = [_match_name(food.name, food.brand, words).calculate_score(prior_score, name_bonus)]
    for synonym in food.synonyms:
        match = _match_name(synonym, food.brand, words)
        # Part of a synonym is weak evidence: "cherry" does not mean "cherry tomatoes".
        weight = 1 if match.head_coverage >= 1 else PARTIAL_MATCH
        scores.append(weight * match.calculate_score(prior_score))
    if food.tier == SearchTier.GENERIC and (category := _CATEGORY_PATTERN.match(food.name)):
        match = _match_name(food.name[category.end() :], food.brand, words)
        scores.append(match.calculate_score(prior_score - CATEGORY_PENALTY, name_bonus))
    return max(scores)


def _calculate_prior_score(food: FoodRow) -> float:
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
        head_coverage=min(1, head_match_sum / (len(head_terms) or 1)),
        name_coverage=min(1, name_match_sum / (len(name_terms) or 1)),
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
