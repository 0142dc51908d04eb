from datetime import date, timedelta

from roost.plans.model_output import convert_plan_output
from roost.plans.rules import create_sessions
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.template.week import create_template_workouts
from roost.plans.volume import calculate_volume
from roost.plans.workout import get_set_length, list_block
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


def create_workout_summary(day_offset, **overrides):
    return {"date": get_date(day_offset), "kind": "strength", "focus": "full_body"} | overrides


def create_weeks(phase, step=0, *, is_deload=False, day_offset=0):
    week = {"phase": phase, "progressionIndex": step, "isDeload": is_deload}
    return [week | {"startDate": get_date(day_offset)}]


def create_template_sessions(**overrides):
    request = PlanRequest.model_validate(PLAN_BODY | overrides)
    schedule = Schedule(request)
    return create_sessions(request, schedule, create_template_workouts(request, schedule))


def create_model_sessions(*session_outputs, **overrides):
    request = PlanRequest.model_validate(PLAN_BODY | overrides)
    schedule = Schedule(request)
    templates = create_template_workouts(request, schedule)
    workouts = convert_plan_output(create_plan_json(*session_outputs), request, templates)
    return create_sessions(request, schedule, workouts)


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


def get_focuses(sessions):
    return [session.focus for session in sessions if session.exercises]


def describe_block(session, block="main"):
    """Return the id, sets and set length of each exercise."""
    return [
        (exercise.exercise_id, exercise.sets, get_set_length(exercise))
        for exercise in list_block(session.exercises, block)
    ]


def calculate_main_volume(*sessions):
    return sum(calculate_volume(list_block(session.exercises, "main")) for session in sessions)
