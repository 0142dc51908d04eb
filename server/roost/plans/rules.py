"""Turns a schedule and its workouts into sessions, applying the taper and the deload."""

from datetime import date

from roost.plans.catalog import COVERED_CATEGORIES, EXERCISE_CATALOG
from roost.plans.dates import ONE_DAY
from roost.plans.riding.sessions import create_ride_session
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.volume import reduce_main_block
from roost.plans.workout import KIND_BY_FOCUS, Workout, list_block, replace_main_block
from roost.sync.records.training import PlannedSession, RestRecommendation, SessionKind

DELOAD_PCT = 35
MAX_UNTRAINED_DAYS = 14


def create_sessions(
    request: PlanRequest, schedule: Schedule, workouts: list[Workout]
) -> list[PlannedSession]:
    """Return a session for each of the schedule's session dates."""
    workouts_by_date = {workout.date: workout for workout in workouts}
    kinds_by_date: dict[date, SessionKind] = {
        **schedule.recorded_kinds,
        **dict.fromkeys(schedule.session_dates, "rest"),
        **dict.fromkeys(schedule.ride_dates | schedule.suggested_ride_dates, "ride"),
        **{workout.date: KIND_BY_FOCUS[workout.focus] for workout in workouts},
    }
    overdue_categories = _find_overdue_categories(request)
    sessions = []
    for day in schedule.session_dates:
        taper_pct = schedule.taper_pcts[day]
        # Any taper is deeper than a deload, and replaces it.
        is_deload = request.get_week(day).is_deload and not taper_pct
        share = 1 - (DELOAD_PCT if is_deload else taper_pct) / 100
        fields: dict[str, object] = {
            "date": day.isoformat(),
            "kind": kinds_by_date[day],
            "taper": taper_pct > 0,
            "volumeReductionPct": taper_pct,
            "isDeload": is_deload or None,
            "exercises": [],
        }
        if workout := workouts_by_date.get(day):
            main_block = reduce_main_block(
                list_block(workout.exercises, "main"), share, overdue_categories
            )
            fields["focus"] = workout.focus
            fields["exercises"] = replace_main_block(workout.exercises, main_block)
        elif kinds_by_date[day] == "ride":
            fields["rideSession"] = create_ride_session(request, schedule, day, share)
        else:
            previous_kind = kinds_by_date.get(day - ONE_DAY)
            fields["restReason"] = schedule.find_rest_reason(day)
            fields["restRecommendation"] = _choose_rest_recommendation(schedule, day, previous_kind)
        sessions.append(PlannedSession.model_validate(fields))
    return sessions


def _find_overdue_categories(request: PlanRequest) -> set[str]:
    """Return what the latest workouts left out, so that weekly tapers cannot always drop it."""
    trained_categories = {
        EXERCISE_CATALOG[exercise_id].category
        for workout in request.recent_workouts
        if (request.start_date - workout.date).days <= MAX_UNTRAINED_DAYS
        for exercise_id in EXERCISE_CATALOG.keys() & workout.exercise_ids
    }
    return set(COVERED_CATEGORIES) - trained_categories if trained_categories else set()


def _choose_rest_recommendation(
    schedule: Schedule, day: date, previous_kind: SessionKind | None
) -> RestRecommendation:
    if schedule.find_rest_reason(day) == "head_injury":
        return "sleep_and_nutrition"
    if day in schedule.recovery_dates:
        return "race_recovery"
    if day + ONE_DAY in schedule.race_dates:
        return "race_preparation"
    if previous_kind == "ride":
        return "light_stretching"
    if previous_kind == "strength":
        return "easy_walk"
    return "sleep_and_nutrition"
