"""Applies the rest and taper rules to proposed workouts, whatever proposed them."""

from dataclasses import replace
from datetime import date

from roost.plans.catalog import EXERCISE_CATALOG
from roost.plans.schedule import ONE_DAY, Schedule
from roost.plans.taper import get_volume_reduction_pct, is_strength_allowed, reduce_volume
from roost.plans.workout import Workout, has_main_block
from roost.sync.records.training import PlannedSession, RestRecommendation, SessionKind

NON_STRENGTH_CATEGORIES = ("cardio", "mobility")


def create_sessions(schedule: Schedule, workouts: list[Workout]) -> list[PlannedSession]:
    """Return one session per plan day. A workout that would break a rule becomes a rest day."""
    workouts_by_date = _select_allowed_workouts(schedule, workouts)
    kinds_by_date: dict[date, SessionKind] = {
        **schedule.recorded_kinds,
        **dict.fromkeys(schedule.session_dates, "rest"),
        **dict.fromkeys(schedule.ride_dates, "ride"),
        **{day: workout.kind for day, workout in workouts_by_date.items()},
    }
    sessions = []
    for day in schedule.session_dates:
        reduction_pct = get_volume_reduction_pct(day, schedule.races)
        fields: dict[str, object] = {
            "date": day.isoformat(),
            "kind": kinds_by_date[day],
            "taper": reduction_pct > 0,
            "volumeReductionPct": reduction_pct,
            "exercises": [],
        }
        if workout := workouts_by_date.get(day):
            fields["focus"] = workout.focus
            fields["exercises"] = [reduce_volume(item, reduction_pct) for item in workout.exercises]
        elif kinds_by_date[day] == "rest":
            previous_kind = kinds_by_date.get(day - ONE_DAY)
            fields["restRecommendation"] = _choose_rest_recommendation(schedule, day, previous_kind)
        sessions.append(PlannedSession.model_validate(fields))
    return sessions


def _select_allowed_workouts(schedule: Schedule, workouts: list[Workout]) -> dict[date, Workout]:
    # When there are too many, the well-spaced dates win over the earliest ones.
    preferred_dates = schedule.workout_dates
    selected: dict[date, Workout] = {}
    for workout in sorted(workouts, key=lambda item: (item.date not in preferred_dates, item.date)):
        if not is_strength_allowed(schedule.count_days_to_race(workout.date)):
            workout = _remove_strength_work(workout)
        if has_main_block(workout.exercises) and schedule.allows_workouts(
            {*selected, workout.date}
        ):
            selected.setdefault(workout.date, workout)
    return selected


def _remove_strength_work(workout: Workout) -> Workout:
    exercises = [
        exercise
        for exercise in workout.exercises
        if workout.kind != "strength"
        and EXERCISE_CATALOG[exercise.exercise_id].category in NON_STRENGTH_CATEGORIES
    ]
    return replace(workout, exercises=exercises)


def _choose_rest_recommendation(
    schedule: Schedule, day: date, previous_kind: SessionKind | None
) -> RestRecommendation:
    if day in schedule.recovery_dates:
        return "race_recovery"
    if day + ONE_DAY in schedule.race_dates:
        return "race_preparation"
    if previous_kind == "ride":
        return "light_stretching"
    if previous_kind == "strength":
        return "easy_walk"
    return "sleep_and_nutrition"
