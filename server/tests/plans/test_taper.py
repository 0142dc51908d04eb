import pytest

from roost.plans.taper import reduce_volume
from roost.plans.workout import create_exercise
from tests.support.language_model import create_exercise_output, create_session_output
from tests.support.plans import (
    create_model_sessions,
    create_races,
    create_template_sessions,
    get_date,
    get_kinds,
    get_main_exercise_ids,
)


def test_race_five_days_ahead_marks_the_five_days_before_it():
    sessions = create_template_sessions(rides=create_races(5))

    assert [session.taper for session in sessions] == [True] * 5 + [False] * 2


def test_race_week_ends_without_strength():
    sessions = create_template_sessions(trainDaysPerWeek=6, rides=create_races(5))

    assert get_kinds(sessions)[3:] == ["cardio", "mobility", "ride", "rest"]


@pytest.mark.parametrize(
    ("race_offsets", "expected_reductions"),
    [
        ([7], [40, 40, 40, 40, 60, 60, 60, 0]),
        ([9], [0, 0, 40, 40, 40, 40, 60]),
        ([14], [0, 0, 0, 0, 0, 0, 0]),
        ([2, 8], [60, 60, 0, 40, 40, 60, 60]),
    ],
)
def test_next_race_decides_the_reduction(race_offsets, expected_reductions):
    sessions = create_template_sessions(rides=create_races(*race_offsets))

    assert [session.volume_reduction_pct for session in sessions] == expected_reductions


@pytest.mark.parametrize(
    ("priority", "expected_reductions"),
    [
        ("primary", [40, 40, 40, 40, 60, 60, 60, 0]),
        ("secondary", [0, 0, 0, 0, 40, 40, 40, 0]),
        ("tertiary", [0, 0, 0, 0, 0, 0, 0, 0]),
    ],
)
def test_priority_decides_the_taper(priority, expected_reductions):
    sessions = create_template_sessions(rides=create_races(7, priority=priority))

    assert [session.volume_reduction_pct for session in sessions] == expected_reductions


def test_deepest_of_overlapping_tapers_applies():
    rides = create_races(3, priority="secondary") + create_races(5, priority="primary")

    sessions = create_template_sessions(rides=rides)

    assert [session.volume_reduction_pct for session in sessions] == [40, 40, 60, 0, 60, 0, 0]


def test_training_race_every_weekend_leaves_a_full_strength_session():
    rides = create_races(-1, 6, 13, priority="tertiary")

    sessions = create_template_sessions(trainDaysPerWeek=4, rides=rides)

    assert ("strength", 0) in [(item.kind, item.volume_reduction_pct) for item in sessions]


@pytest.mark.parametrize(
    ("sets", "reps", "reduction_pct", "expected"),
    [
        (3, 10, 0, (3, 10)),
        (5, 10, 40, (3, 10)),
        (5, 10, 60, (2, 10)),
        (3, 10, 40, (2, 9)),
        (1, 1, 60, (1, 1)),
    ],
)
def test_reduction_removes_sets_before_reps(sets, reps, reduction_pct, expected):
    exercise = create_exercise("push_up", "main", sets=sets, set_length=reps, rest_sec=60)

    reduced_exercise = reduce_volume(exercise, reduction_pct)

    assert (reduced_exercise.sets, reduced_exercise.reps) == expected


def test_reduction_shortens_a_single_timed_set():
    exercise = create_exercise("steady_run", "main", sets=1, set_length=2400, rest_sec=0)

    assert reduce_volume(exercise, 40).seconds == 1440


def test_model_volume_is_reduced_once():
    session_output = create_session_output(create_exercise_output(sets=5, reps=10))

    [exercise] = create_model_sessions(session_output, rides=create_races(5))[0].exercises

    assert (exercise.sets, exercise.reps) == (3, 10)


def test_model_strength_session_two_days_before_a_race_becomes_rest():
    sessions = create_model_sessions(
        create_session_output(), create_session_output(date=get_date(5)), rides=create_races(2)
    )

    assert get_kinds(sessions) == ["rest", "rest", "ride", "rest", "rest", "strength", "rest"]


def test_lifts_are_removed_from_a_cardio_session_two_days_before_a_race():
    session_output = create_session_output(
        create_exercise_output(exerciseId="squat_jump"),
        create_exercise_output(exerciseId="steady_run", sets=1, seconds=600),
        kind="cardio",
    )

    sessions = create_model_sessions(session_output, rides=create_races(2))

    assert get_main_exercise_ids(sessions[0]) == ["steady_run"]
