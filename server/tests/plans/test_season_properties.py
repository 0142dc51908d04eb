"""The season's rules hold over sixteen weeks, for any rider."""

import operator
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roost.plans.catalog import EXERCISE_CATALOG
from roost.sync.records.season_types import LoadedArea, Phase
from tests.support.plans import (
    calculate_main_volume,
    create_races,
    create_template_sessions,
    create_weeks,
    describe_block,
    get_date,
    get_main_exercise_ids,
)
from tests.support.seasons import plan_season, riders, sample_literal, weekday_choices

LATE_TAPER_EVERY_WEEK = {"workoutWeekdays": [4, 5], "rides": create_races(*range(6, 112, 7))}

season_settings = settings(max_examples=30)
scheduled_riders = st.builds(operator.or_, riders, st.just({}) | weekday_choices)
injuries = st.lists(sample_literal(LoadedArea), max_size=2)


def list_windows(items, length):
    return [items[start : start + length] for start in range(len(items) - length + 1)]


def list_training_flags(weeks):
    return [session.kind != "rest" for week in weeks for session in week.sessions]


@season_settings
@given(scheduled_riders)
def test_season_never_has_four_consecutive_training_days(rider):
    assert max(map(sum, list_windows(list_training_flags(plan_season(**rider)), 4))) <= 3


@season_settings
@given(scheduled_riders)
def test_any_seven_days_of_a_season_have_two_rest_days(rider):
    assert max(map(sum, list_windows(list_training_flags(plan_season(**rider)), 7))) <= 5


@season_settings
@given(scheduled_riders, injuries)
def test_weekly_volume_grows_by_at_most_ten_percent_a_step(rider, injured_areas):
    weeks = [
        item for item in plan_season(**rider, injuredAreas=injured_areas) if not item.is_deload
    ]
    for week, next_week in pairwise(weeks):
        if week.phase == next_week.phase:
            volume = calculate_main_volume(*week.sessions)
            assert calculate_main_volume(*next_week.sessions) <= volume * 1.1


@season_settings
@given(scheduled_riders | riders.map(lambda rider: LATE_TAPER_EVERY_WEEK | rider))
def test_four_weeks_with_two_workouts_each_cover_the_whole_body(rider):
    for weeks in list_windows(plan_season(**rider), 4):
        if all(sum(bool(item.exercises) for item in week.sessions) >= 2 for week in weeks):
            categories = {
                EXERCISE_CATALOG[exercise_id].category
                for week in weeks
                for session in week.sessions
                for exercise_id in get_main_exercise_ids(session)
            }
            assert categories >= {"legs", "pull", "push", "grip", "core"}


@season_settings
@given(scheduled_riders, st.sampled_from([{"skill": "novice"}, {"isMinor": True}]))
def test_novices_and_minors_stay_at_eight_to_twelve_reps(rider, overrides):
    rep_counts = {
        exercise.reps
        for week in plan_season(**rider | overrides)
        for session in week.sessions
        for exercise in session.exercises
        if exercise.block == "main" and exercise.reps
    }

    assert rep_counts <= {8, 9, 10, 11, 12}


@season_settings
@given(riders)
def test_weekly_training_racer_keeps_a_strength_session_all_season(rider):
    races = create_races(*range(-1, 119, 7), priority="tertiary")
    for week in plan_season(**rider, rides=races):
        assert ("strength", False) in [(item.kind, item.taper) for item in week.sessions]


@given(riders, st.integers(0, 6), st.sampled_from([(5,), (6,), (5, 6)]), st.sampled_from([60, 300]))
def test_weekly_training_racer_keeps_a_strength_session_from_any_start(
    rider, start_offset, race_offsets, race_min
):
    offsets = [week_offset + offset for week_offset in (-7, 0, 7, 14) for offset in race_offsets]
    races = create_races(*offsets, priority="tertiary", plannedMin=race_min)

    sessions = create_template_sessions(**rider, startDate=get_date(start_offset), rides=races)

    has_free_day = rider["trainDaysPerWeek"] > len(race_offsets)
    assert (("strength", False) in [(item.kind, item.taper) for item in sessions]) == has_free_day


def calculate_week_volume(rider, weeks):
    return calculate_main_volume(*create_template_sessions(**rider, weeks=weeks))


@given(riders, st.sampled_from(["base", "build"]))
def test_volume_rises_and_then_levels_off(rider, phase):
    first, second, seventh, last = (
        calculate_week_volume(rider, create_weeks(phase, step)) for step in (0, 1, 6, 520)
    )

    assert first < second < seventh == last


@given(riders)
def test_peak_has_less_volume_than_the_start_of_build(rider):
    peak, build = (calculate_week_volume(rider, create_weeks(item)) for item in ("peak", "build"))

    assert peak < build


@given(riders, sample_literal(Phase), st.integers(0, 7))
def test_deload_takes_about_35_percent_from_every_workout(rider, phase, step):
    usual_week, deload_week = (
        create_template_sessions(**rider, weeks=create_weeks(phase, step, is_deload=is_deload))
        for is_deload in (False, True)
    )

    for usual, reduced in zip(usual_week, deload_week, strict=True):
        if usual.kind in ("strength", "cardio"):
            share = calculate_main_volume(reduced) / calculate_main_volume(usual)
            assert share == pytest.approx(0.65, abs=0.07)


@given(riders, sample_literal(Phase), st.integers(0, 7), st.sampled_from([(5, 0.6), (3, 0.4)]))
def test_taper_reaches_its_percentage_with_unchanged_reps(rider, phase, step, taper):
    race_offset, expected_share = taper
    usual, reduced = (
        create_template_sessions(
            **rider, workoutWeekdays=[1], weeks=create_weeks(phase, step), rides=rides
        )[0]
        for rides in ([], create_races(race_offset))
    )

    usual_lengths = {exercise_id: length for exercise_id, _, length in describe_block(usual)}
    volume = sum(sets * usual_lengths[item] for item, sets, _ in describe_block(reduced))
    assert volume == calculate_main_volume(reduced)
    assert volume / calculate_main_volume(usual) == pytest.approx(expected_share, abs=0.07)
