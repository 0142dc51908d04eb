import pytest

from tests.support.plans import (
    create_races,
    create_recorded_days,
    create_rides,
    create_template_sessions,
    create_workout_summary,
    get_date,
    get_focuses,
    get_workout_offsets,
)

THREE_DAY_WEEK = {"discipline": "hard_enduro", "trainDaysPerWeek": 3}


@pytest.mark.parametrize("day_offset", range(7))
def test_workout_finished_today_leaves_the_remaining_workouts(day_offset):
    sessions = create_template_sessions(
        **THREE_DAY_WEEK,
        startDate=get_date(day_offset),
        keptDays=create_recorded_days(day_offset, kind="strength"),
        recentWorkouts=[create_workout_summary(day_offset)],
    )

    assert sorted(get_focuses(sessions)) == ["intervals", "legs_and_grip"]


def test_workout_finished_yesterday_returns_next_week():
    sessions = create_template_sessions(
        **THREE_DAY_WEEK, startDate=get_date(1), recentWorkouts=[create_workout_summary(0)]
    )

    assert [item.date for item in sessions if item.focus == "full_body"] == ["2027-06-21"]


def test_continuation_completes_the_week():
    sessions = create_template_sessions(
        **THREE_DAY_WEEK,
        startDate=get_date(4),
        endDate=get_date(6),
        recentWorkouts=[
            create_workout_summary(0),
            create_workout_summary(2, kind="cardio", focus="intervals"),
        ],
    )

    assert get_focuses(sessions) == ["legs_and_grip"]


def test_kept_workout_gets_no_session():
    sessions = create_template_sessions(keptWorkouts=[create_workout_summary(0)])

    assert sessions[0].date == "2027-06-15"


def test_kept_workout_is_not_planned_again():
    sessions = create_template_sessions(**THREE_DAY_WEEK, keptWorkouts=[create_workout_summary(3)])

    assert sorted(get_focuses(sessions)) == ["intervals", "legs_and_grip"]


def test_skipped_workout_can_be_restored_within_the_rest_rules():
    sessions = create_template_sessions(
        trainDaysPerWeek=6, keptWorkouts=[create_workout_summary(1)]
    )

    assert get_workout_offsets(sessions) == [0, 3, 4, 6]


@pytest.mark.parametrize("priority", ["primary", "secondary", "tertiary"])
def test_kept_strength_workout_does_not_stay_on_the_eve_of_a_new_race(priority):
    sessions = create_template_sessions(
        keptWorkouts=[create_workout_summary(0)], rides=create_races(1, priority=priority)
    )

    assert (sessions[0].date, sessions[0].kind) == ("2027-06-14", "rest")


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"rides": create_races(5)}, id="new taper"),
        pytest.param({"rides": create_races(-1)}, id="recovery day"),
        pytest.param({"rides": create_rides(0)}, id="ride day"),
        pytest.param({"previousDays": create_recorded_days(-3, -2, -1)}, id="fourth day"),
        pytest.param({"injuredAreas": ["wrist"]}, id="loads an injury"),
        pytest.param({"injuredAreas": ["head"]}, id="head injury"),
    ],
)
def test_kept_workout_that_breaks_a_rule_is_replaced(overrides):
    workout = create_workout_summary(0, exerciseIds=["push_up"])

    assert create_template_sessions(keptWorkouts=[workout], **overrides)[0].date == "2027-06-14"


def test_kept_workout_that_is_already_tapered_stays():
    workout = create_workout_summary(0, volumeReductionPct=40)

    sessions = create_template_sessions(keptWorkouts=[workout], rides=create_races(5))

    assert sessions[0].date == "2027-06-15"
