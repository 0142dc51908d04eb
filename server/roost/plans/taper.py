"""The reduction of training volume in the seven days before a race."""

from collections.abc import Collection
from datetime import date

from roost.plans.schemas import PlanRide
from roost.sync.records.training import VolumeReductionPct

TAPER_DAYS = 7
LATE_TAPER_DAYS = 3
STRENGTH_FREE_DAYS = 2


def get_volume_reduction_pct(day: date, races: Collection[PlanRide]) -> VolumeReductionPct:
    """Return the deepest reduction that any of `races` gives `day`. A race day has none."""
    if not races or any(race.date == day for race in races):
        return 0
    return max(_get_race_reduction_pct(day, race) for race in races)


def _get_race_reduction_pct(day: date, race: PlanRide) -> VolumeReductionPct:
    days_to_race = (race.date - day).days
    if race.priority == "tertiary" or not 1 <= days_to_race <= TAPER_DAYS:
        return 0
    is_late_taper = days_to_race <= LATE_TAPER_DAYS
    if race.priority == "secondary":
        return 40 if is_late_taper else 0
    return 60 if is_late_taper else 40


def is_strength_allowed(days_to_race: int | None) -> bool:
    return days_to_race is None or days_to_race > STRENGTH_FREE_DAYS
