"""The limits on training days, which count rides and workouts alike."""

from collections.abc import Collection
from datetime import date

from roost.plans.dates import DAYS_PER_WEEK, ONE_DAY
from roost.sync.records.training import RestReason

MAX_CONSECUTIVE_TRAINING_DAYS = 3
# A sixth training day would leave one rest day, fewer than one per three training days.
MAX_TRAINING_DAYS_PER_WEEK = 5


def find_exceeded_limit(day: date, training_dates: Collection[date]) -> RestReason | None:
    """Return the limit that training on `day` as well as on `training_dates` would exceed."""
    if count_consecutive_days(day, training_dates) > MAX_CONSECUTIVE_TRAINING_DAYS:
        return "consecutive_days"
    if _count_peak_weekly_days(day, training_dates) > MAX_TRAINING_DAYS_PER_WEEK:
        return "weekly_limit"
    return None


def count_consecutive_days(day: date, training_dates: Collection[date]) -> int:
    first_day = last_day = day
    while first_day - ONE_DAY in training_dates:
        first_day -= ONE_DAY
    while last_day + ONE_DAY in training_dates:
        last_day += ONE_DAY
    return (last_day - first_day).days + 1


def _count_peak_weekly_days(day: date, training_dates: Collection[date]) -> int:
    """Return the most training days in any seven-day window that contains `day`."""
    offsets = {0, *((training_date - day).days for training_date in training_dates)}
    return max(
        len(offsets.intersection(range(start, start + DAYS_PER_WEEK)))
        for start in range(1 - DAYS_PER_WEEK, 1)
    )
