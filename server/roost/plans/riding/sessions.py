"""Chooses the session of a ride day from its position in the week."""

from datetime import date

from roost.plans.dates import DAYS_PER_WEEK, list_week_dates
from roost.plans.riding.blocks import calculate_total_min, create_blocks
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.taper import LATE_TAPER_DAYS
from roost.sync.records.ride_sessions import RideFocus, RideSession

# The week's main ride needs the most time, so it takes a weekend day if there is one.
MAIN_RIDE_WEEKDAYS = (6, 7, 5, 4, 3, 2, 1)
SHAKEDOWN_DAYS = 2
INTENSITY_BY_FOCUS: dict[RideFocus, int] = {
    "long_ride": 3,
    "technique": 2,
    "motos": 4,
    "sprints": 4,
    "race_pace": 4,
    "easy_ride": 2,
    "shakedown": 2,
}


def create_ride_session(
    request: PlanRequest, schedule: Schedule, day: date, share: float
) -> RideSession | None:
    """Return the session of a ride day with `share` of its usual work, if the plan may set one."""
    ride_types = {ride.type for ride in schedule.nearby_rides if ride.date == day}
    if "head" in request.injured_areas or ride_types - {"training"}:
        return None
    focus = _choose_focus(request, schedule, day)
    blocks = create_blocks(focus, request, request.get_week(day), share)
    return RideSession.model_validate(
        {
            "focus": focus,
            "durationMin": calculate_total_min(blocks),
            "intensity": min(INTENSITY_BY_FOCUS[focus], max(block.intensity for block in blocks)),
            "blocks": blocks,
        }
    )


def _choose_focus(request: PlanRequest, schedule: Schedule, day: date) -> RideFocus:
    if request.injured_areas or day in schedule.recovery_dates:
        return "easy_ride"
    shakedown_days = LATE_TAPER_DAYS if schedule.taper_pcts[day] else SHAKEDOWN_DAYS
    if schedule.count_days_to_race(day) in range(1, shakedown_days + 1):
        return "shakedown"
    week = request.get_week(day)
    main_date, *other_dates = _rank_week_rides(schedule, day)
    if week.phase == "race" and main_date in schedule.race_dates and day > main_date:
        return "easy_ride"
    if day == main_date:
        if request.discipline == "motocross":
            return "motos"
        return "race_pace" if week.is_peaking else "long_ride"
    focuses: list[RideFocus] = ["technique"]
    # Two hard rides are never on consecutive days.
    if week.phase != "base" and _count_days_apart(other_dates[0], main_date) > 1:
        is_race_week = main_date in schedule.race_dates
        needs_motos = is_race_week and request.discipline == "motocross"
        focuses.insert(0, "motos" if needs_motos else "sprints")
    return dict(zip(other_dates, focuses, strict=False)).get(day, "easy_ride")


def _rank_week_rides(schedule: Schedule, day: date) -> list[date]:
    """Return the race or main ride of the week of `day`, then its other rides, farthest first."""
    ride_dates = [
        week_date for week_date in list_week_dates(day) if schedule.is_ride_expected(week_date)
    ]
    main_date = min(
        ride_dates,
        key=lambda item: (
            item not in schedule.race_dates,
            MAIN_RIDE_WEEKDAYS.index(item.isoweekday()),
        ),
    )
    ride_dates.remove(main_date)
    return [main_date, *sorted(ride_dates, key=lambda item: -_count_days_apart(item, main_date))]


def _count_days_apart(first_date: date, second_date: date) -> int:
    """Return the distance between two weekdays in a repeating week: Monday is 1 from Sunday."""
    day_count = abs((first_date - second_date).days)
    return min(day_count, DAYS_PER_WEEK - day_count)
