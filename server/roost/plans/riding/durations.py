"""How long the week's long ride and its motos last."""

from roost.plans.dosage import clamp_to_range
from roost.plans.schemas import PlanRequest, PlanWeek
from roost.sync.records.profile import Skill

FIRST_LONG_RIDE_MIN = 90
SHORTEST_LONG_RIDE_MIN = 45
LONG_RIDE_GROWTH = 0.1
MAX_LONG_RIDE_GROWTH_MIN = 30
MAX_BEGINNER_LONG_RIDE_MIN = 180
LONG_RACE_DAY_SHARE = 0.75
# The bounds of the long ride for a race day that exceeds the lower one.
LONG_RACE_DAY_RANGE_MIN = (240, 420)

USUAL_MOTO_MIN: dict[Skill, int] = {"novice": 10, "intermediate": 15, "expert": 20, "pro": 30}
# A longer race is a whole race day entered as one ride, and says nothing about its motos.
MAX_MOTO_MIN = 45
EXTRA_MOTO_MIN = 5
MOTO_PCT_RANGES = {"base": (60, 75), "build": (80, 100), "peak": (100, 100), "race": (100, 100)}
MOTO_STEP_PCT = 5


def calculate_long_ride_min(request: PlanRequest) -> int:
    recent_min = request.longest_recent_ride_min
    duration_min = (
        recent_min + min(round(recent_min * LONG_RIDE_GROWTH), MAX_LONG_RIDE_GROWTH_MIN)
        if recent_min
        else FIRST_LONG_RIDE_MIN
    )
    return max(SHORTEST_LONG_RIDE_MIN, min(duration_min, _calculate_long_ride_limit_min(request)))


def _calculate_long_ride_limit_min(request: PlanRequest) -> int:
    long_day_min = LONG_RACE_DAY_RANGE_MIN[0]
    limit_min = request.goal_race.longest_day_min if request.goal_race else long_day_min
    if limit_min > long_day_min:
        limit_min = clamp_to_range(round(limit_min * LONG_RACE_DAY_SHARE), LONG_RACE_DAY_RANGE_MIN)
    if request.skill == "novice" or request.is_minor:
        return min(limit_min, MAX_BEGINNER_LONG_RIDE_MIN)
    return limit_min


def calculate_moto_min(request: PlanRequest, week: PlanWeek) -> int:
    first_pct, max_pct = MOTO_PCT_RANGES[week.phase]
    length_pct = min(first_pct + week.progression_index * MOTO_STEP_PCT, max_pct)
    return round((_get_race_moto_min(request) + EXTRA_MOTO_MIN) * length_pct / 100)


def _get_race_moto_min(request: PlanRequest) -> int:
    goal_moto_min = request.goal_race.moto_min if request.goal_race else None
    if goal_moto_min and goal_moto_min <= MAX_MOTO_MIN:
        return goal_moto_min
    return USUAL_MOTO_MIN[request.skill]
