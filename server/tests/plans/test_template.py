from itertools import groupby, product
from typing import get_args

import pytest

from roost.plans.catalog import EXERCISE_CATALOG, filter_catalog
from roost.plans.dosage import Dosage
from roost.plans.schemas import PlanWeek
from roost.plans.template.exercises import add_drills, create_main_block, is_focus_possible
from roost.plans.workout import estimate_duration_seconds
from roost.sync.records.profile import Discipline, Equipment, Skill
from roost.sync.records.training import SessionFocus
from tests.support.plans import (
    create_recorded_days,
    create_rides,
    create_template_sessions,
    create_weeks,
    get_date,
    get_focuses,
    get_main_exercise_ids,
)

ALL_EQUIPMENT = list(get_args(Equipment))


@pytest.fixture(scope="module")
def all_workouts():
    """The exercises of every focus, for every kind of rider at the least and the most volume."""
    equipment_sets = [[], ALL_EQUIPMENT, *([item] for item in ALL_EQUIPMENT)]
    weeks = [*create_weeks("peak"), *create_weeks("build", 20, day_offset=7)]
    workouts = []
    for discipline, skill, equipment, week in product(
        get_args(Discipline), get_args(Skill), equipment_sets, map(PlanWeek.model_validate, weeks)
    ):
        allowed_ids = filter_catalog(skill, equipment, [])
        dosage = Dosage(discipline, skill, week)
        for focus in get_args(SessionFocus):
            main_block = create_main_block(focus, allowed_ids, dosage, week.start_date)
            workouts.append(add_drills(focus, allowed_ids, main_block))
    return workouts


@pytest.mark.parametrize("focus", get_args(SessionFocus))
def test_novice_can_do_every_session_without_equipment(focus):
    assert is_focus_possible(focus, filter_catalog("novice", [], []))


def test_every_workout_has_a_warm_up_a_main_block_and_a_cool_down(all_workouts):
    block_orders = {
        tuple(block for block, _ in groupby(item.block for item in workout))
        for workout in all_workouts
    }

    assert block_orders == {("warm_up", "main", "cool_down")}


def test_no_workout_repeats_an_exercise(all_workouts):
    for workout in all_workouts:
        assert len({exercise.exercise_id for exercise in workout}) == len(workout)


def test_every_workout_lasts_between_15_and_105_minutes(all_workouts):
    for workout in all_workouts:
        assert 15 <= estimate_duration_seconds(workout) / 60 <= 105


@pytest.mark.parametrize(
    ("discipline", "expected_focuses"),
    [
        ("hard_enduro", {"full_body", "intervals"}),
        ("enduro", {"full_body", "race_simulation"}),
        ("cross_country", {"full_body", "race_simulation"}),
        ("motocross", {"power", "intervals"}),
    ],
)
def test_discipline_decides_the_sessions_of_a_two_day_week(discipline, expected_focuses):
    assert set(get_focuses(create_template_sessions(discipline=discipline))) == expected_focuses


@pytest.mark.parametrize("discipline", get_args(Discipline))
def test_number_of_sets_rises_with_skill(discipline):
    weeks = [
        create_template_sessions(discipline=discipline, skill=skill, trainDaysPerWeek=4)
        for skill in get_args(Skill)
    ]

    novice, intermediate, expert, pro = (
        sum(exercise.sets for session in week for exercise in session.exercises) for week in weeks
    )

    assert novice < intermediate < expert < pro


@pytest.mark.parametrize(
    ("skill", "equipment", "expected_ids"),
    [
        ("novice", [], ["glute_bridge", "knee_push_up", "superman"]),
        ("novice", ALL_EQUIPMENT, ["romanian_deadlift", "dumbbell_floor_press", "dumbbell_row"]),
        ("expert", [], ["single_leg_deadlift", "push_up", "prone_pull_down"]),
        ("expert", ALL_EQUIPMENT, ["barbell_deadlift", "barbell_bench_press", "pull_up"]),
    ],
)
def test_primary_lifts_suit_skill_and_equipment(skill, equipment, expected_ids):
    session = create_template_sessions(skill=skill, equipment=equipment)[0]

    assert get_main_exercise_ids(session)[:3] == expected_ids


@pytest.mark.parametrize("equipment", ALL_EQUIPMENT)
def test_owned_equipment_is_used_within_two_weeks(equipment):
    used_equipment = {
        EXERCISE_CATALOG[exercise.exercise_id].equipment
        for offset in (0, 7)
        for session in create_template_sessions(
            startDate=get_date(offset), equipment=[equipment], trainDaysPerWeek=3
        )
        for exercise in session.exercises
    }

    assert used_equipment == {"none", equipment}


def test_next_week_changes_only_the_accessories():
    this_week, next_week = (
        get_main_exercise_ids(
            create_template_sessions(startDate=get_date(offset), equipment=ALL_EQUIPMENT)[0]
        )
        for offset in (0, 7)
    )

    is_unchanged = [first == second for first, second in zip(this_week, next_week, strict=True)]

    assert is_unchanged == [True, True, True, False, False, False]


def test_ride_replaces_the_steady_endurance_session():
    sessions = create_template_sessions(
        discipline="cross_country", trainDaysPerWeek=3, rides=create_rides(5)
    )

    assert set(get_focuses(sessions)) == {"full_body", "race_simulation"}


def test_lightest_session_precedes_a_ride():
    sessions = create_template_sessions(
        discipline="motocross", trainDaysPerWeek=5, rides=create_rides(5)
    )

    assert sessions[4].kind == "mobility"


def test_strength_does_not_follow_the_previous_plans_strength():
    sessions = create_template_sessions(
        trainDaysPerWeek=5, previousDays=create_recorded_days(-1, kind="strength")
    )

    assert sessions[0].kind == "cardio"
