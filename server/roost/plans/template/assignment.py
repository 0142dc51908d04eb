"""Puts the most important sessions that are not yet done on the days that suit them."""

from collections.abc import Mapping
from datetime import date

from roost.plans.dates import DAYS_PER_WEEK, ONE_DAY
from roost.plans.schedule import Schedule
from roost.plans.taper import TAPER_DAYS
from roost.plans.workout import KIND_BY_FOCUS
from roost.sync.records.training import SessionFocus

Assignment = dict[date, SessionFocus]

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
# For each day that a session comes earlier than a week after its last time.
EARLY_REPEAT_COST = 3


def assign_focuses(
    options_by_date: Mapping[date, list[SessionFocus]], schedule: Schedule
) -> Assignment:
    """Return the best of each date's options, which are in order of importance."""
    assignments: list[Assignment] = [{}]
    for day, options in options_by_date.items():
        assignments = [
            assignment | {day: focus}
            for assignment in assignments
            # A session is repeated only when injuries leave no other.
            for focus in [item for item in options if item not in assignment.values()] or options
        ]

    def calculate_cost(assignment: Assignment) -> tuple[int, ...]:
        return (
            sum(_is_already_recorded(day, focus, schedule) for day, focus in assignment.items()),
            sum(options_by_date[day].index(focus) for day, focus in assignment.items()),
            _calculate_fatigue_cost(assignment, schedule),
        )

    return min(assignments, key=calculate_cost)


def _is_already_recorded(day: date, focus: SessionFocus, schedule: Schedule) -> bool:
    """Return whether `focus` is done or kept in the week of `day`, or on a day of the plan."""
    return any(
        0 <= (recorded_date - day).days + day.weekday() < DAYS_PER_WEEK
        or recorded_date in schedule.plan_dates
        for recorded_date in schedule.recorded_dates_by_focus[focus]
    )


def _calculate_fatigue_cost(assignment: Assignment, schedule: Schedule) -> int:
    """Return a cost that grows with each hard session next to another, a ride or a race."""
    kinds = schedule.recorded_kinds | {day: KIND_BY_FOCUS[item] for day, item in assignment.items()}
    fatigue = {day: FATIGUE_BY_FOCUS[focus] for day, focus in assignment.items()}
    fatigue |= dict.fromkeys(schedule.ride_dates | schedule.suggested_ride_dates, RIDE_FATIGUE)
    cost = 0
    for day, focus in assignment.items():
        cost += fatigue[day] * fatigue.get(day + ONE_DAY, 0)
        if day - 2 * ONE_DAY in schedule.race_dates:
            cost += fatigue[day] * RIDE_FATIGUE
        if days_to_race := schedule.count_days_to_race(day):
            cost += fatigue[day] * max(0, TAPER_DAYS - days_to_race)
        adjacent_kinds = (kinds.get(day - ONE_DAY), kinds.get(day + ONE_DAY))
        if kinds[day] == "strength" and "strength" in adjacent_kinds:
            cost += CONSECUTIVE_STRENGTH_COST
        for recorded_date in schedule.recorded_dates_by_focus[focus]:
            cost += EARLY_REPEAT_COST * max(0, DAYS_PER_WEEK - abs((day - recorded_date).days))
    return cost
