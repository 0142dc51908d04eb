import pytest

from tests.support.plans import (
    create_races,
    create_rides,
    create_template_sessions,
    create_weeks,
    get_date,
)
from tests.support.seasons import create_weekday_fields


def list_ride_sessions(weekdays="-----R-", **overrides):
    sessions = create_template_sessions(**create_weekday_fields(weekdays), **overrides)
    return [session.ride_session for session in sessions if session.ride_session]


def describe_main_blocks(session):
    return [(block.drill, block.repeat_count, block.duration_min) for block in session.blocks[1:-1]]


@pytest.mark.parametrize(
    ("recent_min", "race_day_min", "expected_min"),
    [
        pytest.param(None, 480, 90, id="no recent ride"),
        pytest.param(20, 480, 45, id="shortest"),
        pytest.param(150, 480, 165, id="ten percent more"),
        pytest.param(350, 600, 380, id="at most 30 minutes more"),
        pytest.param(175, 180, 180, id="up to the race day"),
        pytest.param(300, 280, 240, id="four hours for a longer day"),
        pytest.param(350, 480, 360, id="three quarters of a long day"),
        pytest.param(600, 720, 420, id="at most seven hours"),
        pytest.param(300, None, 240, id="no goal race"),
    ],
)
def test_long_ride_duration(recent_min, race_day_min, expected_min):
    goal_race = race_day_min and {"longestDayMin": race_day_min}

    [session] = list_ride_sessions(longestRecentRideMin=recent_min, goalRace=goal_race)

    assert (session.focus, session.duration_min) == ("long_ride", expected_min)


@pytest.mark.parametrize("rider", [{"skill": "novice"}, {"isMinor": True}])
def test_long_ride_stops_at_three_hours_for_novices_and_minors(rider):
    [session] = list_ride_sessions(
        **rider, longestRecentRideMin=240, goalRace={"longestDayMin": 480}
    )

    assert session.duration_min == 180


@pytest.mark.parametrize(
    ("overrides", "expected_min"),
    [
        pytest.param({"weeks": create_weeks("build", is_deload=True)}, 143, id="deload"),
        pytest.param({"weeks": create_weeks("peak")}, 165, id="peak"),
        pytest.param({"rides": create_races(12)}, 132, id="taper"),
        pytest.param(
            {"rides": create_races(12), "weeks": create_weeks("build", is_deload=True)},
            132,
            id="taper in a deload",
        ),
    ],
)
def test_long_ride_of_220_minutes_is_reduced(overrides, expected_min):
    [session] = list_ride_sessions(longestRecentRideMin=200, **overrides)

    assert session.duration_min == expected_min


@pytest.mark.parametrize(
    ("phase", "expected_blocks"),
    [
        ("base", [("steady", 1, 205)]),
        ("build", [("steady", 1, 82), ("race_pace", 3, 10), ("steady", 1, 83)]),
        ("peak", [("steady", 1, 52), ("race_pace", 2, 20), ("steady", 1, 53)]),
    ],
)
def test_phase_decides_the_efforts_of_the_long_ride(phase, expected_blocks):
    [session] = list_ride_sessions(longestRecentRideMin=200, weeks=create_weeks(phase))

    assert describe_main_blocks(session) == expected_blocks


@pytest.mark.parametrize(
    ("phase", "step", "expected_motos"),
    [
        ("base", 0, (3, 15)),
        ("base", 9, (3, 19)),
        ("build", 0, (3, 20)),
        ("build", 4, (3, 25)),
        ("build", 9, (3, 25)),
        ("peak", 0, (2, 25)),
    ],
)
def test_motos_build_towards_race_length_plus_five_minutes(phase, step, expected_motos):
    [session] = list_ride_sessions(
        discipline="motocross",
        goalRace={"longestDayMin": 55, "motoMin": 20},
        weeks=create_weeks(phase, step),
    )

    assert describe_main_blocks(session) == [("moto", *expected_motos)]


@pytest.mark.parametrize("goal_race", [None, {"longestDayMin": 180, "motoMin": 180}])
def test_skill_decides_the_moto_length_that_no_goal_race_gives(goal_race):
    [session] = list_ride_sessions(
        discipline="motocross", goalRace=goal_race, weeks=create_weeks("peak")
    )

    assert describe_main_blocks(session) == [("moto", 2, 20)]


@pytest.mark.parametrize(
    ("weekdays", "phase", "expected_focuses"),
    [
        ("--R--RR", "base", ["technique", "long_ride", "easy_ride"]),
        ("--R--RR", "build", ["sprints", "long_ride", "technique"]),
        ("--R--RR", "peak", ["sprints", "race_pace", "technique"]),
        ("-----RR", "build", ["long_ride", "technique"]),
        ("R-----R", "build", ["technique", "long_ride"]),
    ],
)
def test_rides_of_a_week_differ(weekdays, phase, expected_focuses):
    sessions = list_ride_sessions(weekdays, weeks=create_weeks(phase))

    assert [session.focus for session in sessions] == expected_focuses


def test_plan_that_starts_after_the_long_ride_does_not_repeat_it():
    sessions = list_ride_sessions("-----RR", startDate=get_date(6))

    assert [session.focus for session in sessions] == ["technique", "long_ride"]


@pytest.mark.parametrize(
    ("discipline", "expected_block"),
    [
        ("hard_enduro", ("hill_climbs", 4, 3)),
        ("enduro", ("special_test", 4, 5)),
        ("cross_country", ("race_pace", 4, 8)),
        ("motocross", ("sprint_laps", 4, 4)),
    ],
)
def test_discipline_decides_the_sprints(discipline, expected_block):
    session = list_ride_sessions("--R--R-", discipline=discipline)[0]

    assert describe_main_blocks(session) == [expected_block]


@pytest.mark.parametrize(
    ("discipline", "expected_focus"), [("enduro", "sprints"), ("motocross", "motos")]
)
def test_race_replaces_the_long_ride(discipline, expected_focus):
    [session] = list_ride_sessions(
        "--R----", discipline=discipline, rides=create_races(6, priority="tertiary")
    )

    assert session.focus == expected_focus


def test_ride_in_the_late_taper_is_a_shakedown():
    [session] = list_ride_sessions("---R---", rides=create_races(6))

    assert (session.focus, session.duration_min, session.intensity) == ("shakedown", 30, 2)


def test_ride_after_the_goal_race_in_its_week_is_easy():
    [session] = list_ride_sessions(
        rides=create_races(3, priority="primary"), weeks=create_weeks("race")
    )

    assert session.focus == "easy_ride"


def test_ride_planned_on_a_recovery_day_is_easy():
    [session] = list_ride_sessions("-------", rides=create_races(-1) + create_rides(0))

    assert session.focus == "easy_ride"


@pytest.mark.parametrize(
    ("ride_type", "expected_count"), [("training", 1), ("group", 0), ("race", 0)]
)
def test_only_a_training_ride_gets_a_suggestion(ride_type, expected_count):
    assert len(list_ride_sessions(rides=create_rides(5, ride_type=ride_type))) == expected_count
