import pytest

from roost.plans.volume import reduce_main_block
from roost.plans.workout import create_exercise
from tests.support.language_model import create_session_output
from tests.support.plans import (
    create_model_sessions,
    create_races,
    create_template_sessions,
    create_weeks,
    describe_block,
    get_kinds,
)

MONDAY_GYM = {"workoutWeekdays": [1], "equipment": ["dumbbell"]}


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
    ("sets", "share", "expected_sets"),
    [(3, 1, 3), (5, 0.6, 3), (5, 0.4, 2), (3, 0.6, 2), (1, 0.4, 1)],
)
def test_reduction_removes_sets_and_keeps_reps(sets, share, expected_sets):
    exercise = create_exercise("push_up", "main", sets=sets, set_length=10, rest_sec=60)

    [reduced_exercise] = reduce_main_block([exercise], share)

    assert (reduced_exercise.sets, reduced_exercise.reps) == (expected_sets, 10)


def test_reduction_shortens_steady_cardio():
    exercise = create_exercise("steady_run", "main", sets=1, set_length=2400, rest_sec=0)

    assert reduce_main_block([exercise], 0.6)[0].seconds == 1440


def test_reduction_drops_accessories_to_reach_the_nearest_total():
    exercises = [
        create_exercise(exercise_id, "main", sets=2, set_length=10, rest_sec=60)
        for exercise_id in ("glute_bridge", "push_up", "superman", "dead_bug", "calf_raise")
    ]

    reduced_ids = [exercise.exercise_id for exercise in reduce_main_block(exercises, 0.4)]

    assert reduced_ids == ["glute_bridge", "push_up", "superman", "dead_bug"]


def test_late_taper_is_fewer_sets_of_normal_work():
    session = create_template_sessions(
        **MONDAY_GYM, weeks=create_weeks("base", 3), rides=create_races(3)
    )[0]

    assert describe_block(session)[:3] == [
        ("romanian_deadlift", 2, 10),
        ("push_up", 2, 12),
        ("dumbbell_row", 2, 10),
    ]


@pytest.mark.parametrize("block", ["warm_up", "cool_down"])
def test_taper_keeps_the_drills(block):
    usual_session = create_template_sessions(**MONDAY_GYM)[0]

    tapered_session = create_template_sessions(**MONDAY_GYM, rides=create_races(3))[0]

    assert describe_block(tapered_session, block) == describe_block(usual_session, block)


def test_deload_and_taper_do_not_multiply():
    tapered_session, deloaded_and_tapered_session = (
        create_template_sessions(
            **MONDAY_GYM, rides=create_races(5), weeks=create_weeks("build", 3, is_deload=is_deload)
        )[0]
        for is_deload in (False, True)
    )

    assert deloaded_and_tapered_session == tapered_session


def test_model_volume_is_reduced_once():
    session = create_model_sessions(create_session_output(), **MONDAY_GYM, rides=create_races(5))[0]

    assert describe_block(session)[0] == ("push_up", 2, 10)
