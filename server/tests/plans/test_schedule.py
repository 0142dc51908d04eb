import pytest

from tests.support.plans import (
    create_races,
    create_recorded_days,
    create_rides,
    create_template_sessions,
    get_date,
    get_kinds,
    get_workout_offsets,
)
from tests.support.seasons import create_weekday_fields


def test_plan_covers_seven_days_from_its_start():
    sessions = create_template_sessions()

    assert (len(sessions), sessions[0].date, sessions[-1].date) == (7, "2027-06-14", "2027-06-20")


def test_plan_extends_through_a_race_seven_days_ahead():
    last_session = create_template_sessions(rides=create_races(7))[-1]

    assert (last_session.date, last_session.kind) == ("2027-06-21", "ride")


@pytest.mark.parametrize(
    ("train_days", "expected_offsets"),
    [(2, [0, 3]), (3, [0, 2, 4]), (4, [0, 1, 3, 5]), (5, [0, 1, 3, 4, 6]), (6, [0, 1, 3, 4, 6])],
)
def test_workouts_are_spaced_over_the_week(train_days, expected_offsets):
    sessions = create_template_sessions(trainDaysPerWeek=train_days)

    assert get_workout_offsets(sessions) == expected_offsets


def test_rides_count_as_training_days():
    sessions = create_template_sessions(trainDaysPerWeek=3, rides=create_rides(3, 5))

    assert get_kinds(sessions) == ["strength", "rest", "rest", "ride", "rest", "ride", "rest"]


def test_two_rides_on_one_day_count_once():
    assert get_workout_offsets(create_template_sessions(rides=create_rides(4, 4))) == [0]


def test_rides_over_the_limits_are_all_kept():
    sessions = create_template_sessions(rides=create_rides(0, 1, 2, 3, 4, 5))

    assert get_kinds(sessions) == ["ride"] * 6 + ["rest"]


def test_three_previous_training_days_force_a_rest_day():
    sessions = create_template_sessions(
        trainDaysPerWeek=6, previousDays=create_recorded_days(-3, -2, -1)
    )

    assert sessions[0].kind == "rest"


def test_kept_day_gets_no_session():
    assert create_template_sessions(keptDays=create_recorded_days(0))[0].date == "2027-06-15"


@pytest.mark.parametrize(("kind", "expected_workout_count"), [("strength", 1), ("rest", 2)])
def test_kept_day_counts_only_when_the_rider_trained(kind, expected_workout_count):
    sessions = create_template_sessions(keptDays=create_recorded_days(0, kind=kind))

    assert len(get_workout_offsets(sessions)) == expected_workout_count


def test_day_after_a_race_is_recovery():
    session = create_template_sessions(trainDaysPerWeek=6, rides=create_races(-1))[0]

    assert (session.kind, session.rest_recommendation) == ("rest", "race_recovery")


@pytest.mark.parametrize(
    ("races", "expected_rest_day_count"),
    [
        pytest.param(create_races(-1, plannedMin=239), 1, id="under four hours"),
        pytest.param(create_races(-1, plannedMin=240), 2, id="four hours"),
        pytest.param(create_races(-1, -1, plannedMin=120), 2, id="four hours in two parts"),
        pytest.param(create_races(-1, -1, -1, -1, plannedMin=15), 1, id="moto day"),
        pytest.param(create_races(-3, -2, -1, plannedMin=420), 3, id="three days"),
        pytest.param(create_races(*range(-7, 0), plannedMin=420), 5, id="seven days"),
        pytest.param(create_races(*range(-9, -4)), 1, id="five days that ended five days ago"),
        pytest.param(create_races(-3, -1), 1, id="two separate days"),
    ],
)
def test_rest_days_after_racing(races, expected_rest_day_count):
    sessions = create_template_sessions(trainDaysPerWeek=6, rides=races)

    recommendations = [session.rest_recommendation for session in sessions]
    assert recommendations.count("race_recovery") == expected_rest_day_count


def test_ride_on_the_day_after_a_race_is_kept():
    sessions = create_template_sessions(rides=create_races(2) + create_rides(3))

    assert sessions[3].kind == "ride"


def test_rest_recommendations_follow_the_adjacent_days():
    sessions = create_template_sessions(trainDaysPerWeek=3, rides=create_rides(3) + create_races(6))

    assert [session.rest_recommendation for session in sessions] == [
        None,
        "easy_walk",
        "sleep_and_nutrition",
        None,
        "light_stretching",
        "race_preparation",
        None,
    ]


def test_end_date_shortens_the_plan():
    sessions = create_template_sessions(startDate=get_date(4), endDate=get_date(6))

    assert [session.date for session in sessions] == ["2027-06-18", "2027-06-19", "2027-06-20"]


def test_earlier_days_of_the_week_count_towards_the_available_days():
    sessions = create_template_sessions(
        startDate=get_date(4), previousDays=create_recorded_days(0, 2)
    )

    assert min(get_workout_offsets(sessions)) == 7


@pytest.mark.parametrize("start_offset", range(7))
def test_chosen_weekdays_hold_whatever_day_the_plan_starts(start_offset):
    sessions = create_template_sessions(startDate=get_date(start_offset), workoutWeekdays=[2, 4, 6])

    assert {offset % 7 for offset in get_workout_offsets(sessions)} == {1, 3, 5}


def test_week_without_workout_weekdays_has_only_rides():
    sessions = create_template_sessions(**create_weekday_fields("--R--R-"))

    assert get_kinds(sessions) == ["rest", "rest", "ride", "rest", "rest", "ride", "rest"]


@pytest.mark.parametrize(
    ("weekdays", "rides", "expected_reasons"),
    [
        ("W-RW-RR", [], {}),
        ("-WRWR--", [], {"2027-06-17": "consecutive_days"}),
        ("RWR-RWR", [], {"2027-06-19": "weekly_limit"}),
        ("W-W----", create_races(-1), {"2027-06-14": "race_recovery"}),
        ("R-W----", create_races(-1), {"2027-06-14": "race_recovery"}),
        ("W----R-", create_races(6), {"2027-06-19": "race_preparation"}),
    ],
)
def test_chosen_day_that_stays_free_names_the_rule(weekdays, rides, expected_reasons):
    sessions = create_template_sessions(**create_weekday_fields(weekdays), rides=rides)

    reasons = {session.date: session.rest_reason for session in sessions if session.rest_reason}
    assert reasons == expected_reasons


def test_rides_do_not_displace_the_only_workout():
    sessions = create_template_sessions(**create_weekday_fields("RRWRRRR"))

    assert sessions[2].kind == "strength"
