import pytest

from roost.providers.language_model import InvalidModelOutputError
from tests.support.language_model import create_exercise_output, create_session_output
from tests.support.plans import (
    create_model_sessions,
    get_date,
    get_main_exercise_ids,
    get_workout_offsets,
)


def convert_exercises(*exercise_outputs, **overrides):
    return create_model_sessions(create_session_output(*exercise_outputs), **overrides)[0]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exerciseId": "tyre_flip"}, id="unknown id"),
        pytest.param({"exerciseId": "barbell_row"}, id="missing equipment"),
        pytest.param({"exerciseId": "plank"}, id="reps for a timed exercise"),
        pytest.param({"sets": 0}, id="no sets"),
        pytest.param({"reps": -5}, id="negative reps"),
    ],
)
def test_unusable_exercise_is_dropped(overrides):
    session = convert_exercises(
        create_exercise_output(**overrides), create_exercise_output(exerciseId="superman")
    )

    assert get_main_exercise_ids(session) == ["superman"]


def test_exercise_with_owned_equipment_is_kept():
    session = convert_exercises(
        create_exercise_output(exerciseId="barbell_row"), equipment=["barbell"]
    )

    assert get_main_exercise_ids(session) == ["barbell_row"]


def test_excessive_volume_is_capped():
    [exercise] = convert_exercises(
        create_exercise_output(sets=40, reps=900, restSec=9000)
    ).exercises

    assert (exercise.sets, exercise.reps, exercise.rest_sec) == (6, 30, 300)


@pytest.mark.parametrize(
    ("exercise_id", "expected_seconds"), [("plank", 180), ("burpee", 180), ("steady_run", 3600)]
)
def test_only_steady_cardio_may_last_an_hour(exercise_id, expected_seconds):
    session = convert_exercises(
        create_exercise_output(exerciseId=exercise_id, sets=1, seconds=3600)
    )

    assert session.exercises[0].seconds == expected_seconds


def test_exercises_are_ordered_by_block():
    session = convert_exercises(
        *(create_exercise_output(block=block) for block in ("cool_down", "main", "warm_up"))
    )

    assert [exercise.block for exercise in session.exercises] == ["warm_up", "main", "cool_down"]


@pytest.mark.parametrize(("focus", "expected_focus"), [("power", "power"), ("intervals", None)])
def test_focus_is_kept_only_when_it_matches_the_kind(focus, expected_focus):
    assert create_model_sessions(create_session_output(focus=focus))[0].focus == expected_focus


def test_session_with_only_unknown_ids_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="no main exercise"):
        convert_exercises(create_exercise_output(exerciseId="tyre_flip"))


def test_session_over_two_hours_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="120 minutes"):
        convert_exercises(create_exercise_output(exerciseId="steady_run", sets=3, seconds=3600))


def test_output_with_under_half_of_the_workouts_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="Only 1 of the 4"):
        create_model_sessions(create_session_output(), trainDaysPerWeek=4)


def test_daily_workouts_are_reduced_to_spaced_ones():
    session_outputs = [create_session_output(date=get_date(offset)) for offset in range(7)]

    sessions = create_model_sessions(*session_outputs, trainDaysPerWeek=3)

    assert get_workout_offsets(sessions) == [0, 2, 4]
