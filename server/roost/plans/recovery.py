"""The rest days that follow races."""

from collections import Counter
from collections.abc import Iterable
from datetime import date

from roost.plans.schemas import PlanRide

LONG_RACE_DAY_MIN = 240
LONG_RACE_REST_DAYS = 2
MAX_REST_DAYS = 5


def is_recovery_day(day: date, races: Iterable[PlanRide]) -> bool:
    """Return whether `day` is among the rest days after any of `races`."""
    minutes_by_days_ago: Counter[int] = Counter()
    for race in races:
        minutes_by_days_ago[(day - race.date).days] += race.planned_min or 0
    return any(
        days_ago <= _count_rest_days(days_ago, minutes_by_days_ago)
        for days_ago in range(1, MAX_REST_DAYS + 1)
        if days_ago in minutes_by_days_ago
    )


def _count_rest_days(days_ago: int, minutes_by_days_ago: Counter[int]) -> int:
    """Return the rest that a race day needs, with the race days that directly precede it."""
    consecutive_day_count = 1
    while days_ago + consecutive_day_count in minutes_by_days_ago:
        consecutive_day_count += 1
    is_long = minutes_by_days_ago[days_ago] >= LONG_RACE_DAY_MIN
    return max(consecutive_day_count, LONG_RACE_REST_DAYS if is_long else 1)
