from typing import get_args

import pytest

from roost.sync.records.profile import Discipline
from roost.sync.records.season_types import LoadedArea
from tests.support.plans import (
    create_rides,
    create_template_sessions,
    describe_block,
    get_focuses,
    get_kinds,
    get_main_exercise_ids,
)
from tests.support.seasons import create_weekday_fields


def test_shoulder_injury_leaves_a_workout_without_presses_or_held_weights():
    session = create_template_sessions(
        workoutWeekdays=[1], equipment=["dumbbell", "bench"], injuredAreas=["shoulder"]
    )[0]

    assert get_main_exercise_ids(session) == [
        "step_up",
        "bulgarian_split_squat",
        "wall_sit",
        "dead_bug",
        "single_leg_deadlift",
        "towel_wring",
    ]


def test_session_that_an_injury_rules_out_is_replaced_by_one_of_its_kind():
    sessions = create_template_sessions(
        discipline="motocross", trainDaysPerWeek=3, injuredAreas=["shoulder"]
    )

    assert sorted(get_focuses(sessions)) == ["balance_and_core", "intervals", "legs_and_grip"]


def test_drills_that_an_injury_rules_out_are_replaced():
    session = create_template_sessions(workoutWeekdays=[1], injuredAreas=["knee"])[0]

    assert describe_block(session, "warm_up") == [
        ("brisk_walk", 1, 240),
        ("arm_circle", 1, 50),
        ("leg_swing", 1, 10),
    ]


@pytest.mark.parametrize("discipline", get_args(Discipline))
@pytest.mark.parametrize("area", get_args(LoadedArea))
def test_one_injury_leaves_a_novice_a_complete_strength_workout(discipline, area):
    session = create_template_sessions(
        discipline=discipline, skill="novice", workoutWeekdays=[1], injuredAreas=[area]
    )[0]

    blocks = {exercise.block for exercise in session.exercises}
    assert (session.kind, blocks) == ("strength", {"warm_up", "main", "cool_down"})


def test_day_stays_free_when_injuries_leave_too_few_exercises():
    session = create_template_sessions(workoutWeekdays=[1], injuredAreas=get_args(LoadedArea))[0]

    assert (session.kind, session.rest_reason) == ("rest", "injury")


def test_injured_rider_is_offered_only_easy_rides():
    sessions = create_template_sessions(**create_weekday_fields("--R--R-"), injuredAreas=["wrist"])

    assert {item.ride_session.focus for item in sessions if item.ride_session} == {"easy_ride"}


def test_head_injury_stops_all_training():
    sessions = create_template_sessions(**create_weekday_fields("W-RW-RR"), injuredAreas=["head"])

    assert {(item.kind, item.rest_reason) for item in sessions} == {("rest", "head_injury")}


def test_head_injury_gives_a_planned_ride_no_session():
    sessions = create_template_sessions(rides=create_rides(0), injuredAreas=["head"])

    assert (get_kinds(sessions)[0], sessions[0].ride_session) == ("ride", None)
