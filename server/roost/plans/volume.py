"""The reduction of a workout's main block. Reps, seconds per set and rest never change."""

import math
from collections.abc import Collection

from roost.plans.workout import get_category, get_set_length, is_steady_cardio, list_set_work
from roost.sync.records.training import Exercise

# The exercises that open a main block keep a set. Those after them are accessories.
LEADING_EXERCISE_COUNT = 3
MIN_STEADY_CARDIO_MINUTES = 3


def calculate_volume(exercises: list[Exercise]) -> int:
    return sum(exercise.sets * get_set_length(exercise) for exercise in exercises)


def reduce_main_block(
    exercises: list[Exercise], share: float, kept_categories: Collection[str] = ()
) -> list[Exercise]:
    """Return `exercises` with the reachable volume nearest to `share` of their own.

    An exercise of `kept_categories` keeps at least one set.
    """
    if share >= 1:
        return exercises
    steady_work = [exercise for exercise in exercises if is_steady_cardio(exercise)]
    set_work = _drop_sets(list_set_work(exercises), share, kept_categories)
    if not steady_work:
        return set_work
    # Steady cardio can take any length, so it makes up for the rounding of sets.
    steady_volume = calculate_volume(exercises) * share - calculate_volume(set_work)
    steady_share = steady_volume / calculate_volume(steady_work)
    return [*(_shorten_exercise(exercise, steady_share) for exercise in steady_work), *set_work]


def _shorten_exercise(exercise: Exercise, share: float) -> Exercise:
    seconds = get_set_length(exercise)
    minutes = max(MIN_STEADY_CARDIO_MINUTES, round(seconds * share / 60))
    return exercise.model_copy(update={"seconds": min(seconds, minutes * 60)})


def _drop_sets(
    exercises: list[Exercise], share: float, kept_categories: Collection[str]
) -> list[Exercise]:
    """Round each exercise's share of sets up or down, so that no lift escapes the reduction."""
    set_counts_by_total: dict[int, tuple[int, ...]] = {0: ()}
    for index, exercise in enumerate(exercises):
        exact_sets = exercise.sets * share
        if get_category(exercise) in kept_categories:
            exact_sets = max(1, exact_sets)
        choices = (
            [max(1, round(exact_sets))]
            if index < LEADING_EXERCISE_COUNT
            else [math.floor(exact_sets), math.ceil(exact_sets)]
        )
        set_counts_by_total = {
            total + sets * get_set_length(exercise): (*set_counts, sets)
            for total, set_counts in set_counts_by_total.items()
            for sets in choices
        }
    target_total = calculate_volume(exercises) * share
    nearest_total = min(set_counts_by_total, key=lambda total: abs(total - target_total))
    return [
        exercise.model_copy(update={"sets": sets})
        for exercise, sets in zip(exercises, set_counts_by_total[nearest_total], strict=True)
        if sets
    ]
