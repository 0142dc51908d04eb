from datetime import date, timedelta

from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.service import create_model_plan, create_template_plan
from tests.support.language_model import PLAN_BODY, create_plan_json

START_DATE = date.fromisoformat(PLAN_BODY["startDate"])


def get_date(day_offset):
    return (START_DATE + timedelta(days=day_offset)).isoformat()


def create_rides(*day_offsets, ride_type="training"):
    return [{"date": get_date(offset), "type": ride_type} for offset in day_offsets]


def create_races(*day_offsets, **fields):
    return [ride | fields for ride in create_rides(*day_offsets, ride_type="race")]


def create_recorded_days(*day_offsets, kind="cardio"):
    return [{"date": get_date(offset), "kind": kind} for offset in day_offsets]


def create_template_sessions(**overrides):
    request = PlanRequest.model_validate(PLAN_BODY | overrides)
    return create_template_plan(request, Schedule(request)).sessions


def create_model_sessions(*session_outputs, **overrides):
    request = PlanRequest.model_validate(PLAN_BODY | overrides)
    return create_model_plan(
        request, Schedule(request), create_plan_json(*session_outputs)
    ).sessions


def get_kinds(sessions):
    return [session.kind for session in sessions]


def get_workout_offsets(sessions):
    return [
        (date.fromisoformat(session.date) - START_DATE).days
        for session in sessions
        if session.exercises
    ]


def get_main_exercise_ids(session):
    return [exercise.exercise_id for exercise in session.exercises if exercise.block == "main"]
