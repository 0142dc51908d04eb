"""Chooses the sessions of a template week and the day of each."""

from collections.abc import Mapping
from datetime import date
from itertools import permutations

from roost.plans.schedule import DAYS_PER_WEEK, ONE_DAY, Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.taper import TAPER_DAYS
from roost.plans.template.exercises import create_routine_exercises
from roost.plans.template.routines import ROUTINES
from roost.plans.workout import KIND_BY_FOCUS, Workout
from roost.sync.records.profile import Discipline
from roost.sync.records.training import SessionFocus

# In order of importance: a week with three workouts takes the first three.
FOCUSES_BY_DISCIPLINE: dict[Discipline, tuple[SessionFocus, ...]] = {
    "hard_enduro": (
        "full_body",
        "intervals",
        "legs_and_grip",
        "steady_endurance",
        "balance_and_core",
    ),
    "enduro": (
        "full_body",
        "race_simulation",
        "legs_and_grip",
        "steady_endurance",
        "hips_and_forearms",
    ),
    "cross_country": (
        "full_body",
        "steady_endurance",
        "race_simulation",
        "legs_and_grip",
        "back_and_shoulders",
    ),
    "motocross": (
        "power",
        "intervals",
        "upper_body_and_core",
        "steady_endurance",
        "hips_and_forearms",
    ),
}
FOCUS_BY_DAYS_TO_RACE: dict[int | None, SessionFocus] = {2: "race_openers", 1: "hips_and_forearms"}
# How much of a session the rider still feels the next day, from 0 to 3.
FATIGUE_BY_FOCUS: dict[SessionFocus, int] = {
    "full_body": 3,
    "legs_and_grip": 3,
    "power": 3,
    "upper_body_and_core": 3,
    "intervals": 2,
    "race_simulation": 2,
    "balance_and_core": 1,
    "steady_endurance": 1,
    "race_openers": 0,
    "hips_and_forearms": 0,
    "back_and_shoulders": 0,
}
# Arriving fresh for a ride matters more than for any workout.
RIDE_FATIGUE = 8
CONSECUTIVE_STRENGTH_COST = 10


def create_template_workouts(request: PlanRequest, schedule: Schedule) -> list[Workout]:
    week_index = request.start_date.toordinal() // DAYS_PER_WEEK
    return [
        Workout(
            day,
            KIND_BY_FOCUS[focus],
            focus,
            create_routine_exercises(ROUTINES[focus], request, week_index + index),
        )
        for index, (day, focus) in enumerate(_assign_focuses(request.discipline, schedule).items())
    ]


def _assign_focuses(discipline: Discipline, schedule: Schedule) -> dict[date, SessionFocus]:
    pre_race_focuses = {
        day: focus
        for day in schedule.workout_dates
        if (focus := FOCUS_BY_DAYS_TO_RACE.get(schedule.count_days_to_race(day)))
    }
    open_dates = [day for day in schedule.workout_dates if day not in pre_race_focuses]
    focuses = list(FOCUSES_BY_DISCIPLINE[discipline])
    if schedule.ride_dates.difference(schedule.race_dates).intersection(schedule.session_dates):
        # A ride is the week's long aerobic session.
        focuses.remove("steady_endurance")
    assignments = (
        dict(zip(open_dates, order, strict=True)) | pre_race_focuses
        for order in permutations(focuses[: len(open_dates)])
    )
    return min(assignments, key=lambda assignment: _calculate_fatigue_cost(assignment, schedule))


def _calculate_fatigue_cost(focuses: Mapping[date, SessionFocus], schedule: Schedule) -> int:
    """Return a cost that grows with each hard session next to another, a ride or a race."""
    kinds = schedule.recorded_kinds | {day: KIND_BY_FOCUS[focus] for day, focus in focuses.items()}
    fatigue = {day: FATIGUE_BY_FOCUS[focus] for day, focus in focuses.items()}
    fatigue |= dict.fromkeys(schedule.ride_dates, RIDE_FATIGUE)
    cost = 0
    for day in focuses:
        cost += fatigue[day] * fatigue.get(day + ONE_DAY, 0)
        if day - 2 * ONE_DAY in schedule.race_dates:
            cost += fatigue[day] * RIDE_FATIGUE
        if days_to_race := schedule.count_days_to_race(day):
            cost += fatigue[day] * max(0, TAPER_DAYS - days_to_race)
        if kinds[day] == kinds.get(day - ONE_DAY) == "strength":
            cost += CONSECUTIVE_STRENGTH_COST
    return cost
