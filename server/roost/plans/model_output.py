"""Converts a model's output to workouts within the catalog, the equipment and safe volumes."""

import datetime
from collections.abc import Collection
from typing import get_args

from roost.plans.catalog import EXERCISE_CATALOG, CatalogExercise
from roost.plans.workout import (
    KIND_BY_FOCUS,
    Workout,
    create_exercise,
    estimate_duration_seconds,
    has_main_block,
)
from roost.providers.language_model import InvalidModelOutputError
from roost.providers.structured_output import ModelOutput
from roost.sync.records.profile import Equipment
from roost.sync.records.training import Exercise, ExerciseBlock, SessionFocus, SessionKind

MAX_EXERCISE_COUNT = 16
MAX_WORKOUT_MINUTES = 120
MAX_SETS = 6
MAX_CARDIO_SETS = 12
MAX_REPS = 30
MAX_SET_SECONDS = 180
MAX_STEADY_CARDIO_SECONDS = 90 * 60
MAX_REST_SECONDS = 300


class ExerciseOutput(ModelOutput):
    exercise_id: str
    block: ExerciseBlock = "main"
    sets: int
    reps: int | None = None
    seconds: int | None = None
    rest_sec: int


class SessionOutput(ModelOutput):
    date: datetime.date
    kind: SessionKind
    focus: SessionFocus | None = None
    exercises: list[ExerciseOutput]


class PlanOutput(ModelOutput):
    sessions: list[SessionOutput]


def convert_plan_output(output_json: str, equipment: Collection[Equipment]) -> list[Workout]:
    return [
        _convert_session(session, equipment)
        for session in PlanOutput.parse_output(output_json).sessions
        if session.kind not in ("rest", "ride")
    ]


def _convert_session(session: SessionOutput, equipment: Collection[Equipment]) -> Workout:
    exercises = [
        exercise
        for output in session.exercises
        if (exercise := _convert_exercise(output, equipment))
    ]
    exercises.sort(key=lambda exercise: get_args(ExerciseBlock).index(exercise.block))
    if not has_main_block(exercises):
        raise InvalidModelOutputError(
            f"The session on {session.date} has no main exercise with a listed id and measure"
        )
    if (
        len(exercises) > MAX_EXERCISE_COUNT
        or estimate_duration_seconds(exercises) > MAX_WORKOUT_MINUTES * 60
    ):
        raise InvalidModelOutputError(
            f"The session on {session.date} exceeds {MAX_EXERCISE_COUNT} exercises "
            f"or {MAX_WORKOUT_MINUTES} minutes"
        )
    is_focus_consistent = session.focus is not None and KIND_BY_FOCUS[session.focus] == session.kind
    return Workout(
        session.date, session.kind, session.focus if is_focus_consistent else None, exercises
    )


def _convert_exercise(output: ExerciseOutput, equipment: Collection[Equipment]) -> Exercise | None:
    """Return the exercise with its volume capped, or None when the rider cannot perform it."""
    entry = EXERCISE_CATALOG.get(output.exercise_id)
    if entry is None or not entry.is_possible_with(equipment):
        return None
    set_length = output.reps if entry.measure == "reps" else output.seconds
    if set_length is None or set_length < 1 or output.sets < 1:
        return None
    return create_exercise(
        entry.id,
        output.block,
        sets=min(output.sets, MAX_CARDIO_SETS if entry.category == "cardio" else MAX_SETS),
        set_length=min(set_length, _get_max_set_length(entry)),
        rest_sec=min(max(output.rest_sec, 0), MAX_REST_SECONDS),
    )


def _get_max_set_length(entry: CatalogExercise) -> int:
    if entry.measure == "reps":
        return MAX_REPS
    return MAX_STEADY_CARDIO_SECONDS if entry.is_steady_cardio else MAX_SET_SECONDS
