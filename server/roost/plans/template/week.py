"""Chooses the sessions of a template week and the day of each."""

from collections.abc import Collection
from datetime import date

from roost.plans.catalog import filter_catalog
from roost.plans.dosage import get_dosage
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.template.assignment import assign_focuses
from roost.plans.template.exercises import add_drills, create_main_block, is_focus_possible
from roost.plans.template.focuses import list_focuses
from roost.plans.workout import KIND_BY_FOCUS, Workout
from roost.sync.records.training import SessionFocus

FOCUSES_BY_DAYS_TO_RACE: dict[int | None, tuple[SessionFocus, ...]] = {
    2: ("race_openers", "steady_endurance", "hips_and_forearms", "back_and_shoulders"),
    1: ("hips_and_forearms", "back_and_shoulders"),
}


def create_template_workouts(request: PlanRequest, schedule: Schedule) -> list[Workout]:
    """Return a workout for each workout date, unless injuries leave too few exercises."""
    allowed_ids = filter_catalog(request.skill, request.equipment, request.injured_areas)
    possible_focuses = {focus for focus in KIND_BY_FOCUS if is_focus_possible(focus, allowed_ids)}
    options_by_date = {
        day: options
        for day in schedule.workout_dates
        if (options := _list_options(day, request, schedule, possible_focuses))
    }
    workouts = []
    for day, focus in assign_focuses(options_by_date, schedule).items():
        main_block = create_main_block(focus, allowed_ids, get_dosage(request, day), day)
        workouts.append(Workout(day, focus, add_drills(focus, allowed_ids, main_block)))
    return workouts


def _list_options(
    day: date, request: PlanRequest, schedule: Schedule, possible_focuses: Collection[SessionFocus]
) -> list[SessionFocus]:
    if pre_race_focuses := FOCUSES_BY_DAYS_TO_RACE.get(schedule.count_days_to_race(day)):
        return [focus for focus in pre_race_focuses if focus in possible_focuses][:1]
    practice_dates = schedule.ride_dates.difference(schedule.race_dates)
    has_ride = bool(request.ride_weekdays or practice_dates.intersection(schedule.plan_dates))
    phase = request.get_week(day).phase
    return list_focuses(request.discipline, phase, possible_focuses, has_ride=has_ride)
